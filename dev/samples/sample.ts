import { applyChange, inOrder, type LedgerChange, type Moment } from '@/domain/change';
import { compareText, plusMonths } from '@/domain/dates';
import { saveEstimate } from '@/domain/minimums/changes';
import { ME } from '@/domain/minimums/owners';
import type { CalendarDate, Ledger, Money } from '@/domain/model';
import { draftOf, logOccurrence, startRegular } from '@/domain/regulars/changes';
import { occurrencesUntil } from '@/domain/regulars/schedule';
import { createLedger, type SetupAnswers } from '@/domain/setup';
import { saveWithdrawal, type WithdrawalDraft } from '@/domain/withdrawals/changes';

/** An invented household, as it stands on a given day. */
export interface Sample {
  name: string;
  today: CalendarDate;
  isPro: boolean;
  build: () => Ledger;
}

type DatedChange = [CalendarDate, LedgerChange];

/** Sets up and makes each change on its day, through the app's own rules. */
export function liveThrough(setUpOn: CalendarDate, answers: SetupAnswers, changes: DatedChange[]): Ledger {
  let idsMade = 0;
  const on = (today: CalendarDate): Moment => ({
    today,
    now: `${today}T00:00:00.000Z`,
    newId: () => `sample-${++idsMade}`,
  });
  const byDay = [...changes].sort(([a], [b]) => compareText(a, b));
  return byDay.reduce(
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

export function logged(entry: WithdrawalDraft): DatedChange {
  return [entry.date, saveWithdrawal(entry)];
}

/** A regular withdrawal that is logged on its day for this many months. */
export function monthly(first: WithdrawalDraft, months: number): DatedChange[] {
  const id = `monthly ${first.id}`;
  const logDue: LedgerChange = (ledger, moment) => {
    const due = occurrencesUntil(ledger.regulars, moment.today).filter(({ regular }) => regular.id === id);
    return inOrder(...due.map((each) => logOccurrence(each, draftOf(each, moment.newId()))))(ledger, moment);
  };
  return [
    logged(first),
    [first.date, startRegular(id, first, 'month')],
    ...Array.from({ length: months - 1 }, (_, index): DatedChange => [
      plusMonths(first.date, index + 1),
      logDue,
    ]),
  ];
}

/** The estimated minimum for the period that starts on that day. */
export function estimated(
  accountId: string,
  periodStart: CalendarDate,
  birthDate: CalendarDate,
  balance: Money,
): LedgerChange {
  const id = `${accountId} minimum ${periodStart}`;
  return saveEstimate({
    id,
    accountId,
    periodStart,
    birthDate,
    balance,
    owner: ME,
    startedOn: null,
    waitsUntilApril: false,
  });
}
