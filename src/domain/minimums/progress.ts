import { findAccount } from '../accounts';
import { sumOf } from '../arithmetic';
import { plusDays, plusMonths, yearFrom } from '../dates';
import type { AccountType, CalendarDate, Ledger, Money, PaymentDetails } from '../model';
import { entriesInPeriod, type OpeningQuestion } from '../withdrawals/openingTotals';
import { countedAmount } from '../withdrawals/totals';
import { includesAccount, lastDayOf, type MinimumPool, minimumPools } from './pools';

export interface MinimumProgress extends MinimumPool {
  /** May be more than is required. */
  taken: Money;
  /** The part of `taken` that made up for a shortfall, after the period had ended. */
  takenLate: Money;
  /** The part of `taken` that reached another of the user's accounts. */
  moved: Money;
  /** Taken in this period, but counted towards an earlier minimum. */
  paidToEarlier: Money;
  remaining: Money;
  status: 'met' | 'due' | 'overdue';
  /** Opening totals that the period splits. They are left out of `taken` until the user has answered. */
  questions: OpeningQuestion[];
}

/** What one entry puts towards a minimum. */
interface Contribution {
  id: string;
  accountId: string;
  date: CalendarDate;
  amount: Money;
  moved: Money;
}

interface Tally {
  contributions: Contribution[];
  questions: OpeningQuestion[];
}

/** For this long after its deadline, a missed minimum is shown and is paid first. */
export const MONTHS_TO_MAKE_UP = 12;

// Making up one shortfall can cause the next. The chain ends here, so decades of records are never reread.
const MONTHS_LOOKED_BACK = 60;

// Money moved to one of these has left the retirement system. "Other" may be a pension, so it is not here.
const OUTSIDE_RETIREMENT_PLANS: AccountType[] = ['Brokerage', 'Cash', 'TFSA', 'ISA'];

/** All that left the account, tax included. Of a rollover or a Roth conversion, only the tax. */
function amountTowardsMinimum(ledger: Ledger, payment: PaymentDetails): Money {
  const destination = findAccount(ledger, payment.movedToAccountId);
  const isRollover = destination !== undefined && !OUTSIDE_RETIREMENT_PLANS.includes(destination.type);
  return isRollover ? payment.taxWithheld : payment.amount;
}

export function progressOf(ledger: Ledger, pool: MinimumPool, today: CalendarDate): MinimumProgress {
  let earlier: Tally = { contributions: [], questions: [] };
  for (const each of poolsBefore(ledger, pool, today)) {
    const open = since(earlier, each.periodStart);
    const { contributions, questions } = tally(ledger, each, open, today);
    earlier = {
      contributions: [...open.contributions, ...contributions],
      questions: [...new Set([...open.questions, ...questions])],
    };
  }
  const claims = since(earlier, pool.periodStart);
  const { contributions, questions } = tally(ledger, pool, claims, today);

  const taken = total(contributions);
  const remaining = Math.max(0, pool.required - taken);
  const unmet = today > pool.deadline ? 'overdue' : 'due';
  const lastDay = lastDayOf(pool);
  return {
    ...pool,
    taken,
    takenLate: total(contributions.filter(({ date }) => date > lastDay)),
    moved: sumOf(contributions, ({ moved }) => moved),
    paidToEarlier: total(claims.contributions.filter(({ accountId }) => includesAccount(pool, accountId))),
    remaining,
    status: remaining === 0 ? 'met' : unmet,
    questions,
  };
}

/** `earlier` is what minimums that waited or were missed have already taken from this period's entries. */
function tally(ledger: Ledger, pool: MinimumPool, earlier: Tally, today: CalendarDate): Tally {
  // What left Super before its pension began was not a pension payment.
  const startedOn = pool.minimums[0]?.working?.startedOn ?? pool.periodStart;
  const onTime = { from: startedOn > pool.periodStart ? startedOn : pool.periodStart, to: lastDayOf(pool) };
  const late = { from: plusDays(onTime.to, 1), to: plusMonths(pool.deadline, MONTHS_TO_MAKE_UP) };
  const periodEnd = yearFrom(pool.periodStart).to;
  const accountIds = new Set(pool.accounts.map(({ id }) => id));

  const claimed = new Map<string, Money>();
  for (const { id, amount } of earlier.contributions) claimed.set(id, (claimed.get(id) ?? 0) + amount);

  const questions = earlier.questions.filter(({ entry }) => accountIds.has(entry.accountId));
  const contributions: Contribution[] = [];
  let owed = pool.required;
  for (const span of [onTime, late]) {
    const period = entriesInPeriod(ledger, span, accountIds);
    const isAsked = (id: string): boolean => questions.some(({ entry }) => entry.id === id);
    questions.push(...period.questions.filter((each) => !isAsked(each.entry.id)));

    for (const entry of period.entries) {
      const { id, date, accountId } = entry;
      if (date > today || isAsked(id)) continue;

      const towards = amountTowardsMinimum(ledger, entry);
      const available = Math.max(0, towards - (claimed.get(id) ?? 0));
      // Past its own year a minimum takes only what it is owed. The rest belongs to the next one.
      const amount = date > periodEnd ? Math.min(available, owed) : available;
      owed = Math.max(0, owed - amount);
      const moved = Math.min(amount, towards - countedAmount(entry));
      if (amount > 0) contributions.push({ id, accountId, date, amount, moved });
    }
    if (owed === 0) break;
  }
  return { contributions, questions };
}

/** The earlier minimums of this pool's accounts, and of any that were pooled with those. Earliest first. */
function poolsBefore(ledger: Ledger, pool: MinimumPool, today: CalendarDate): MinimumPool[] {
  const oldest = plusMonths(today, -MONTHS_LOOKED_BACK);
  const linked = new Set(pool.accounts.map(({ id }) => id));
  const pools: MinimumPool[] = [];
  for (const each of minimumPools(ledger).reverse()) {
    const isEarlier = each.periodStart < pool.periodStart && each.deadline >= oldest;
    if (!isEarlier || !each.accounts.some(({ id }) => linked.has(id))) continue;
    each.accounts.forEach(({ id }) => linked.add(id));
    pools.unshift(each);
  }
  return pools;
}

function since({ contributions, questions }: Tally, day: CalendarDate): Tally {
  return {
    contributions: contributions.filter(({ date }) => date >= day),
    questions: questions.filter(({ entry }) => entry.date >= day),
  };
}

function total(contributions: Contribution[]): Money {
  return sumOf(contributions, ({ amount }) => amount);
}
