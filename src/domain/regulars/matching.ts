import { type DateSpan, daysBetween, isWithin, plusDays } from '../dates';
import type { CalendarDate, Ledger, PaymentDetails, RegularWithdrawal, Withdrawal } from '../model';
import { openingTotalAround } from '../withdrawals/openingTotals';
import { withdrawalsIn } from '../withdrawals/totals';
import { nextDueDate, type Occurrence, repeatDate } from './schedule';

// An entry stores no link to a regular withdrawal, so the two are matched by payment and date.

type DatedPayment = PaymentDetails & { date: CalendarDate };

// Under half of two weeks, so that no entry is near two dates of one schedule.
const NEAR_DAYS = 6;
const MEAN_DAYS_APART = { twoWeeks: 14, month: 365.25 / 12, quarter: 365.25 / 4, year: 365.25 };

/** Whether this is plainly one of the regular's: the same payment, on its schedule. */
export function belongsTo(regular: RegularWithdrawal, entry: DatedPayment): boolean {
  const { startDate, frequency } = regular;
  const nearest = Math.round(daysBetween(startDate, entry.date) / MEAN_DAYS_APART[frequency]);
  return (
    isSamePayment(regular, entry) && isWithin(entry.date, around(repeatDate(startDate, frequency, nearest)))
  );
}

/** The next due date that this entry may stand for: from a few days early until the one after it. */
export function dueDateLike(regulars: RegularWithdrawal[], entry: DatedPayment): Occurrence | undefined {
  const distance = ({ date }: Occurrence): number => Math.abs(daysBetween(date, entry.date));
  return regulars
    .filter(({ accountId, amount }) => accountId === entry.accountId && amount === entry.amount)
    .filter(
      ({ startDate, frequency, settledCount }) =>
        entry.date < repeatDate(startDate, frequency, settledCount + 1),
    )
    .map((regular) => ({ regular, date: nextDueDate(regular) }))
    .filter(({ date }) => entry.date >= around(date).from)
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** A saved entry that may be this due date, logged by hand. */
export function entryLike(ledger: Ledger, { regular, date }: Occurrence): Withdrawal | undefined {
  return withdrawalsIn(ledger, around(date)).find((entry) => !entry.opening && isSamePayment(regular, entry));
}

/** How many of the next dates, in an unbroken run, an entry or an opening total already holds. */
export function datesAlreadyLogged(ledger: Ledger, regular: RegularWithdrawal): number {
  for (let count = 0; ; count++) {
    const date = repeatDate(regular.startDate, regular.frequency, regular.settledCount + count);
    if (!entryLike(ledger, { regular, date }) && !openingTotalAround(ledger, { ...regular, date }))
      return count;
  }
}

export function isSamePayment(a: PaymentDetails, b: PaymentDetails): boolean {
  return a.accountId === b.accountId && a.amount === b.amount && a.movedToAccountId === b.movedToAccountId;
}

function around(date: CalendarDate): DateSpan {
  return { from: plusDays(date, -NEAR_DAYS), to: plusDays(date, NEAR_DAYS) };
}
