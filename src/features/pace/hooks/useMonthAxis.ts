import type { TimeLabel } from '@/components/chart/TimeAxis';
import { isWithin } from '@/domain/dates';
import type { MonthProgress } from '@/domain/yearProgress';
import { useFormat } from '@/providers/FormatProvider';
import { useToday } from '@/providers/TodayProvider';

/** A year's axis, in months: every short name if there is room, then initials, then fewer names. */
export function useMonthAxis(months: MonthProgress[]): { duration: number; labellings: TimeLabel[][] } {
  const format = useFormat();
  const today = useToday();
  const labels = (letters: number, every: number): TimeLabel[] =>
    months
      .filter((_, index) => index % every === 0)
      .map(({ month, span }) => ({
        at: month - 0.5,
        text: format.monthName(month).slice(0, letters),
        strong: isWithin(today, span),
      }));
  return { duration: months.length, labellings: [labels(3, 1), labels(1, 1), labels(3, 3), labels(3, 4)] };
}
