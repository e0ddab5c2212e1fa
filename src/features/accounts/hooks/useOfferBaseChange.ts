import { useChangeAllowance } from '@/components/ledger/useChangeAllowance';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import type { Account, Money } from '@/domain/model';
import { shiftBase, shiftedBase } from '@/domain/yearPlan/changes';
import { isConfirmed } from '@/domain/yearPlan/rollover';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

type Offer = (account: Pick<Account, 'name' | 'balance'>, event: 'added' | 'removed') => Promise<void>;

/** Offers to move this year's base by the balance of an account that came or went. */
export function useOfferBaseChange(): Offer {
  const { changeAllowance } = useChangeAllowance();
  const format = useFormat();
  const plan = useYearPlan();
  // Once midnight has brought a new year, its own dialog counts the accounts as they then are.
  const hasPlan = isConfirmed(useLedger(), useToday());

  return async ({ name, balance }, event) => {
    const by = event === 'added' ? balance : -balance;
    const base = shiftedBase(plan.base, by);
    if (!hasPlan || base === plan.base) return;

    const shareOf = (savings: Money): string => `${format.percent(plan.rate)} of ${format.money(savings)}`;
    const choice =
      event === 'added'
        ? `With ${name}, it would be ${shareOf(base)}. If that money is counted already, keep the allowance.`
        : `Without ${name}, it would be ${shareOf(base)}. If that money went to another account here, keep the allowance.`;
    await changeAllowance(shiftBase(by), {
      title: 'Change your allowance too?',
      text: `It is now ${shareOf(plan.base)}. ${choice}`,
      to: { base },
      confirmLabel: 'Change allowance',
      cancelLabel: 'Keep allowance',
    });
  };
}
