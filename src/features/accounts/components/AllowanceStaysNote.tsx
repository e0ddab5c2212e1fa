import type { ReactNode } from 'react';

import { useYearPlan } from '@/components/ledger/useYearPlan';
import { Notice } from '@/components/ui/Notice';
import { isConfirmed } from '@/domain/yearPlan/rollover';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

/** Left out at the start of a year, when balances are typed in order to set the allowance. */
export function AllowanceStaysNote(): ReactNode {
  const hasPlan = isConfirmed(useLedger(), useToday());
  const { unreviewedBalancesOn } = useYearPlan();
  if (!hasPlan || unreviewedBalancesOn) return null;
  return (
    <Notice text="A new balance leaves this year’s allowance as it is. To change that, tap Allowance on Home." />
  );
}
