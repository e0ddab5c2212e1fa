import { findAccount } from '../accounts';
import { sumOf } from '../arithmetic';
import { yearFrom } from '../dates';
import type { AccountType, CalendarDate, Ledger, Money, Payment } from '../model';
import { entriesInPeriod, type OpeningQuestion } from '../withdrawals/openingTotals';
import { includesAccount, lastDayOf, type MinimumPool, minimumPools } from './pools';

export interface MinimumProgress extends MinimumPool {
  /** May be more than is required. */
  taken: Money;
  remaining: Money;
  status: 'met' | 'due' | 'overdue';
  /** Opening totals that the period splits. They are left out of `taken` until the user has answered. */
  questions: OpeningQuestion[];
}

/** What one entry puts towards a minimum. */
interface Contribution {
  id: string;
  date: CalendarDate;
  amount: Money;
}

interface Tally {
  contributions: Contribution[];
  questions: OpeningQuestion[];
}

// Money moved to one of these has left the retirement system. "Other" may be a pension, so it is not here.
const OUTSIDE_RETIREMENT_PLANS: AccountType[] = ['Brokerage', 'Cash', 'TFSA', 'ISA'];

/** All that left the account, tax included. Of a rollover or a Roth conversion, only the tax. */
export function amountTowardsMinimum(ledger: Ledger, payment: Payment): Money {
  const destination = findAccount(ledger, payment.movedToAccountId);
  const isRollover = destination !== undefined && !OUTSIDE_RETIREMENT_PLANS.includes(destination.type);
  return isRollover ? payment.taxWithheld : payment.amount;
}

export function progressOf(ledger: Ledger, pool: MinimumPool, today: CalendarDate): MinimumProgress {
  const { contributions, questions } = tally(ledger, pool, today);
  const taken = sumOf(contributions, ({ amount }) => amount);
  const remaining = Math.max(0, pool.required - taken);
  const unmet = today > pool.deadline ? 'overdue' : 'due';
  return { ...pool, taken, remaining, status: remaining === 0 ? 'met' : unmet, questions };
}

function tally(ledger: Ledger, pool: MinimumPool, today: CalendarDate): Tally {
  // What left Super before its pension began was not a pension payment.
  const startedOn = pool.minimums[0]?.working?.startedOn ?? pool.periodStart;
  const from = startedOn > pool.periodStart ? startedOn : pool.periodStart;
  const period = entriesInPeriod(ledger, { from, to: lastDayOf(pool) });
  const earlier = overlappingTally(ledger, pool, today);
  const questions = [...earlier.questions, ...period.questions].filter(({ entry }) =>
    includesAccount(pool, entry.accountId),
  );
  const periodEnd = yearFrom(pool.periodStart).to;

  const contributions: Contribution[] = [];
  let owed = pool.required;
  for (const entry of period.entries) {
    const { id, date, accountId } = entry;
    const isUnsplit = questions.some((question) => question.entry.id === id);
    if (date > today || isUnsplit || !includesAccount(pool, accountId)) continue;

    const claimed = sumOf(earlier.contributions, (claim) => (claim.id === id ? claim.amount : 0));
    const available = Math.max(0, amountTowardsMinimum(ledger, entry) - claimed);
    // Past its own year a minimum takes only what it is owed. The rest belongs to the next one.
    const amount = date > periodEnd ? Math.min(available, owed) : available;
    owed = Math.max(0, owed - amount);
    contributions.push({ id, date, amount });
  }
  return { contributions, questions };
}

/** What an earlier minimum, waiting into this period, has taken from this period's entries. */
function overlappingTally(ledger: Ledger, pool: MinimumPool, today: CalendarDate): Tally {
  const { periodStart } = pool;
  const tallies = minimumPools(ledger)
    .filter((earlier) => earlier.periodStart < periodStart && earlier.deadline >= periodStart)
    .filter((earlier) => earlier.accounts.some(({ id }) => includesAccount(pool, id)))
    .map((earlier) => tally(ledger, earlier, today));
  return {
    contributions: tallies.flatMap((each) => each.contributions).filter(({ date }) => date >= periodStart),
    questions: tallies.flatMap((each) => each.questions).filter(({ entry }) => entry.date >= periodStart),
  };
}
