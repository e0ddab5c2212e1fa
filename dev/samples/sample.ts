import { applyChange, type LedgerChange, type Moment } from '@/domain/change';
import type { CalendarDate, Ledger } from '@/domain/model';
import { createLedger, type SetupAnswers } from '@/domain/setup';
import type { WithdrawalDraft } from '@/domain/withdrawals/changes';

/** An invented household, as it stands on a given day. */
export interface Sample {
  name: string;
  today: CalendarDate;
  isPro: boolean;
  build: () => Ledger;
}

export type DatedChange = [CalendarDate, LedgerChange];

/** Sets up and makes each change on its day, through the app's own rules. */
export function liveThrough(setUpOn: CalendarDate, answers: SetupAnswers, changes: DatedChange[]): Ledger {
  let idsMade = 0;
  const on = (today: CalendarDate): Moment => ({
    today,
    now: `${today}T00:00:00.000Z`,
    newId: () => `sample-${++idsMade}`,
  });
  return changes.reduce(
    (ledger, [day, change]) => applyChange(ledger, change, on(day)),
    createLedger(answers, on(setUpOn)),
  );
}

export function draft(
  date: CalendarDate,
  accountId: string,
  amount: number,
  more?: Partial<WithdrawalDraft>,
): WithdrawalDraft {
  return {
    id: `${accountId} ${date}`,
    date,
    accountId,
    amount,
    taxWithheld: 0,
    movedToAccountId: null,
    note: null,
    ...more,
  };
}
