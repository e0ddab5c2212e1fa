import { createDateFormat } from '../src/domain/dateFormat';
import { type DateSpan, plusDays, yearSpan } from '../src/domain/dates';
import type { Ledger } from '../src/domain/model';
import { createMoneyFormat } from '../src/domain/money/moneyFormat';
import { buildReport, type Report, splitsOf } from '../src/domain/reports/report';
import type { WithdrawalDraft } from '../src/domain/withdrawals/changes';
import { splitOpeningTotal } from '../src/domain/withdrawals/openingTotals';
import { changed, ledgerWith, withdrawal } from './ledgers';

export const US_FORMAT = { ...createMoneyFormat('en-US', 'USD'), ...createDateFormat('US') };

/** Set up on 16 August 2027 with 12,000.00 already taken; then a taxed withdrawal, a taxed move and a plain one. */
export const taxAndMoves = changed(
  ledgerWith({
    today: '2027-08-16',
    accounts: [
      { id: 'ira', name: 'Rollover IRA', type: 'IRA', balance: 600_000_00, alreadyTaken: 12_000_00 },
      { name: 'Joint', type: 'Brokerage', balance: 200_000_00 },
    ],
  }),
  '2027-12-31',
  withdrawal({ date: '2027-09-01', accountId: 'ira', amount: 1_500_00, taxWithheld: 300_00 }),
  withdrawal({
    date: '2027-10-05',
    accountId: 'ira',
    amount: 5_000_00,
    taxWithheld: 1_000_00,
    movedToAccountId: 'joint',
  }),
  withdrawal({ date: '2027-12-31', accountId: 'joint', amount: 250_50, note: 'Gifts' }),
);

/** Adds withdrawals spread evenly over 2027, of 50.00 from "Savings" unless `fields` says otherwise. */
export function withSpread(
  ledger: Ledger,
  count: number,
  fields = (_index: number): Partial<WithdrawalDraft> => ({}),
): Ledger {
  const entries = Array.from({ length: count }, (_, index) =>
    withdrawal({
      amount: 50_00,
      date: plusDays('2027-01-10', Math.floor((index * 355) / count)),
      ...fields(index),
    }),
  );
  return changed(ledger, '2027-12-31', ...entries);
}

/** Gives the same answer about every opening total that the period splits. */
export function withSplits(ledger: Ledger, period: DateSpan, takenSince: number): Ledger {
  const answers = splitsOf(ledger, period).map(({ entry, since }) =>
    splitOpeningTotal(entry.id, since, takenSince),
  );
  return changed(ledger, '2027-12-31', ...answers);
}

export function reportOn(ledger: Ledger, period = yearSpan(2027), today = '2028-08-01'): Report {
  const report = buildReport(ledger, period, today);
  if (!report) throw new Error('An opening total has yet to be divided.');
  return report;
}
