import type { CalendarDate, Money } from '@/domain/model';
import { paceOn } from '@/domain/pace';
import type { Format } from '@/providers/FormatProvider';

interface Standing {
  allowance: Money;
  withdrawn: Money;
  /** The part of what is withdrawn that is dated after today. */
  postdated: Money;
}

/** Today's pace in words. */
export function paceSentence(
  { allowance, withdrawn, postdated }: Standing,
  today: CalendarDate,
  format: Format,
): string {
  const { excess, backOnPaceOn } = paceOn(today, allowance, withdrawn);
  const isOver = withdrawn > allowance;
  const gap =
    excess === 0 ? 'exactly' : `${format.money(Math.abs(excess))} ${excess > 0 ? 'more' : 'less'} than`;
  return [
    postdated > 0
      ? `Your total is ${gap} an even pace, counting ${format.money(postdated)} logged for later dates.`
      : `You have taken ${gap} an even pace by today.`,
    backOnPaceOn &&
      `If you take nothing more, you are back on pace on ${format.dayAndMonth(backOnPaceOn)}${isOver ? ', though still over the allowance' : ''}.`,
    !backOnPaceOn && isOver && 'Even if you take nothing more, the year ends over the allowance.',
  ]
    .filter(Boolean)
    .join(' ');
}
