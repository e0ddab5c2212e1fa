import type { YearPlan } from '@/domain/model';
import { currentYearPlan } from '@/domain/yearPlan/rollover';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

export function useYearPlan(): YearPlan {
  return currentYearPlan(useLedger(), useToday());
}
