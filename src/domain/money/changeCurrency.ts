import { fractionOf } from '../arithmetic';
import { type LedgerChange, Refusal, withPlan } from '../change';
import type { Ledger, Money, PaymentDetails, RequiredMinimum, Withdrawal, YearPlan } from '../model';
import { allowanceFor } from '../yearPlan/yearPlans';
import { minorUnitsPer, requireCurrency } from './currencies';
import { createMoneyFormat, type MoneyFormat } from './moneyFormat';

interface Rescale {
  /** For what the user typed, which is kept exactly or not changed at all. */
  entered: (amount: Money, what: string) => Money;
  derived: (amount: Money) => Money;
}

/**
 * Keeps the figures and converts nothing: USD 500,000.00 becomes JPY 500,000.
 * A refusal writes its amount with `format`, which is the one in use before the change.
 */
export function changeCurrency(code: string, format?: MoneyFormat): LedgerChange {
  return (ledger) => {
    const { currency } = ledger.plan;
    if (code === currency) return ledger;

    const renamed = withPlan(ledger, { currency: code });
    const [from, to] = [minorUnitsPer(currency), minorUnitsPer(code)];
    if (from === to) return renamed;

    const derived = (amount: Money) => fractionOf(amount, to, from);
    const entered = (amount: Money, what: string) => {
      if (to > from || amount % (from / to) === 0) return derived(amount);
      const { name, digits } = requireCurrency(code);
      const written = (format ?? createMoneyFormat('en', currency)).money(amount);
      throw new Refusal(
        `The ${name} has ${digits === 0 ? 'no' : 'only two'} decimals, so ${written} (${what}) would be rounded. Change that amount first.`,
      );
    };
    return rescaleLedger(renamed, { entered, derived });
  };
}

function rescaleLedger(ledger: Ledger, rescale: Rescale): Ledger {
  const { customBase } = ledger.plan;
  return {
    ...withPlan(ledger, {
      customBase: customBase === null ? null : rescale.entered(customBase, 'the custom amount in your plan'),
    }),
    accounts: ledger.accounts.map((account) => ({
      ...account,
      balance: rescale.entered(account.balance, `the balance of ${account.name}`),
    })),
    yearPlans: ledger.yearPlans.map((yearPlan) => rescaleYearPlan(yearPlan, rescale)),
    withdrawals: mapValues(ledger.withdrawals, (entries, year) =>
      entries.map((entry) => rescaleWithdrawal(entry, `a withdrawal in ${year}`, rescale)),
    ),
    regulars: ledger.regulars.map((regular) => rescalePayment(regular, 'a regular withdrawal', rescale)),
    minimums: ledger.minimums.map((minimum) => rescaleMinimum(minimum, rescale)),
  };
}

function rescaleYearPlan(yearPlan: YearPlan, { entered, derived }: Rescale): YearPlan {
  // A total above zero stays above zero, because no plan can rest on nothing.
  const total = (amount: Money) => Math.max(derived(amount), Math.sign(amount));
  const base =
    yearPlan.baseSource === 'custom'
      ? entered(yearPlan.base, `the custom amount for ${yearPlan.year}`)
      : total(yearPlan.base);
  return {
    ...yearPlan,
    base,
    allowance: allowanceFor(base, yearPlan.rate),
    startOfYearTotal: total(yearPlan.startOfYearTotal),
  };
}

function rescalePayment<Kind extends PaymentDetails>(
  payment: Kind,
  what: string,
  { entered }: Rescale,
): Kind {
  return {
    ...payment,
    amount: entered(payment.amount, what),
    taxWithheld: entered(payment.taxWithheld, `the tax on ${what}`),
  };
}

function rescaleWithdrawal(entry: Withdrawal, what: string, rescale: Rescale): Withdrawal {
  return {
    ...rescalePayment(entry, what, rescale),
    opening: entry.opening && {
      takenSince: mapValues(entry.opening.takenSince, (part) => rescale.entered(part, `part of ${what}`)),
    },
  };
}

function rescaleMinimum(minimum: RequiredMinimum, { entered, derived }: Rescale): RequiredMinimum {
  const { amount, working } = minimum;
  if (working === null) return { ...minimum, amount: entered(amount, 'a required minimum') };
  const balance = entered(working.balance, 'the balance behind a required minimum');
  return { ...minimum, amount: derived(amount), working: { ...working, balance } };
}

function mapValues<Value>(
  record: Record<string, Value>,
  change: (value: Value, key: string) => Value,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value, key)]));
}
