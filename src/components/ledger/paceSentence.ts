import type { Pace } from '@/domain/pace';
import type { Format } from '@/providers/FormatProvider';

/** Today's pace in words. */
export function paceSentence(
  { status, excess, backOnPaceOn }: Pace,
  isOver: boolean,
  format: Format,
): string {
  if (excess === 0) return 'You are exactly on an even pace today.';
  const gap = `You have taken ${format.money(Math.abs(excess))} ${excess > 0 ? 'more' : 'less'} than an even pace by today.`;
  if (status !== 'Behind') return gap;
  if (!backOnPaceOn) return `${gap} Even if you take nothing more, the year ends over the allowance.`;
  const caveat = isOver ? ', though still over the allowance' : '';
  return `${gap} If you take nothing more, you are back on pace on ${format.dayAndMonth(backOnPaceOn)}${caveat}.`;
}
