import type { ReactNode } from 'react';

import { useChartType } from '@/components/chart/ChartText';
import { boxAround, placeLabels } from '@/components/chart/labels';
import { DotKey, Legend, LineKey } from '@/components/chart/Legend';
import { Dot, Tag, Trace } from '@/components/chart/marks';
import type { PlotArea } from '@/components/chart/Plot';
import { linearScale, type Point } from '@/components/chart/scales';
import { dayOf, monthOf, monthSpan, yearOf } from '@/domain/dates';
import type { CalendarDate, Money } from '@/domain/model';
import type { RunningTotal, YearProgress } from '@/domain/yearProgress';
import { useFormat } from '@/providers/FormatProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { useToday } from '@/providers/TodayProvider';
import { SPACE } from '@/theme/tokens';

import { usePacePens } from '../hooks/usePacePens';

// Where a figure may stand around its point, best first, as steps across and away from the even line.
const SIDES = [1, 0, -1].flatMap((away) => [-1, 1, 0].map((across) => ({ across, away })));

export function RunningTotalLines({
  progress,
  x,
  y,
  bounds,
}: PlotArea & { progress: YearProgress }): ReactNode {
  const { palette } = useTheme();
  const { lineHeight, widthOf } = useChartType();
  const format = useFormat();
  const pens = usePacePens();
  const isThisYear = yearOf(useToday()) === progress.year;
  const { allowance, months } = progress;

  const origin: Point = [x(0), y(0)];
  const pointOf = ({ date, total }: RunningTotal): Point => [x(monthsElapsed(date)), y(total)];
  const taken = [origin, ...progress.taken.map(pointOf)];
  const now = taken.at(-1) ?? origin;
  const expected = [now, ...progress.expected.map(pointOf)];
  const even: Point[] = allowance ? [origin, [x(months.length), y(allowance)]] : [];
  const evenHeightAt = linearScale([x(0), x(months.length)], [y(0), y(allowance ?? 0)]);
  const dropToAxis: Point[] = isThisYear ? [now, [now[0], y(0)]] : [];

  const figureAtEnd = (line: Point[], amount: Money | null | undefined) => {
    if (!amount) return [];
    const [endX, endY] = line.at(-1) ?? origin;
    const text = format.wholeMoney(amount);
    const width = widthOf(text);
    const outwards = line !== even && endY > evenHeightAt(endX) ? 1 : -1;
    const places = SIDES.map(({ across, away }) =>
      boxAround(
        [endX + across * (width / 2 + SPACE.sm), endY + away * outwards * (lineHeight / 2 + SPACE.sm)],
        width,
        lineHeight,
        bounds,
      ),
    );
    // A figure that would take most of the plot is left to the tiles below it.
    return width > bounds.width / 2 ? [] : [{ text, places, avoid: [taken, expected, even, dropToAxis] }];
  };
  // Near the end of another line, the allowance's figure could be read as that line's.
  const evenEndsAlone = progress.expected.length === 0 && now[0] < x(months.length * 0.75);
  const figures = placeLabels([
    ...figureAtEnd(taken, progress.taken.at(-1)?.total),
    ...figureAtEnd(expected, progress.expected.at(-1)?.total),
    ...figureAtEnd(even, evenEndsAlone ? allowance : null),
  ]);

  return (
    <>
      <Trace points={dropToAxis} pen={{ pattern: 'hairline', color: palette.outline }} />
      <Trace points={even} pen={pens.even} />
      <Trace points={expected} pen={pens.planned} />
      <Trace points={taken} pen={pens.taken} />
      {figures.map(({ text, box }, index) => (
        <Tag key={index} text={text} box={box} />
      ))}
      {isThisYear && <Dot at={now} />}
    </>
  );
}

export function RunningTotalLegend({ progress }: { progress: YearProgress }): ReactNode {
  const pens = usePacePens();
  const isThisYear = yearOf(useToday()) === progress.year;
  return (
    <Legend>
      {progress.taken.length > 0 && <LineKey label="Taken" pen={pens.taken} />}
      {progress.expected.length > 0 && <LineKey label="Planned" pen={pens.planned} />}
      {Boolean(progress.allowance) && <LineKey label="Even pace" pen={pens.even} />}
      {isThisYear && <DotKey label="Today" />}
    </Legend>
  );
}

/** Counted in months, so that the line stands over the bars. */
function monthsElapsed(date: CalendarDate): number {
  return monthOf(date) - 1 + dayOf(date) / dayOf(monthSpan(yearOf(date), monthOf(date)).to);
}
