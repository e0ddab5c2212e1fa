import { useChangeAllowance } from '@/components/ledger/useChangeAllowance';
import { useYearPlan } from '@/components/ledger/useYearPlan';
import type { Account, Money } from '@/domain/model';
import { shiftBase } from '@/domain/yearPlan/changes';
import { shiftOffer } from '@/domain/yearPlan/shiftOffer';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

type Offer = (account: Pick<Account, 'name' | 'balance'>, event: 'added' | 'removed') => Promise<void>;

/** Offers to move this year's base by the balance of an account that came or went. */
export function useOfferBaseChange(): Offer {
  const { changeAllowance } = useChangeAllowance();
  const format = useFormat();
  const plan = useYearPlan();
  const ledger = useLedger();
  const today = useToday();

  return async ({ name, balance }, event) => {
    const base = shiftOffer(ledger, today, event === 'added' ? balance : -balance);
    if (base === undefined) return;

    const shareOf = (savings: Money): string => `${format.percent(plan.rate)} of ${format.money(savings)}`;
    const choice =
      event === 'added'
        ? `With ${name}, it would be ${shareOf(base)}. If that money is counted already, keep the allowance.`
        : `Without ${name}, it would be ${shareOf(base)}. If that money went to another account here, or was never counted, keep the allowance.`;
    await changeAllowance(shiftBase(base - plan.base), {
      title: 'Change your allowance too?',
      text: `It is now ${shareOf(plan.base)}. ${choice}`,
      to: { base },
      confirmLabel: 'Change allowance',
      cancelLabel: 'Keep allowance',
    });
  };
}
