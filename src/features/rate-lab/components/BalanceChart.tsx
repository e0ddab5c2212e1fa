import type { ReactNode } from 'react';

import { useChartType } from '@/components/chart/ChartText';
import { boxAround, placeLabels } from '@/components/chart/labels';
import { Legend, LineKey } from '@/components/chart/Legend';
import { type Pen, Tag, Trace } from '@/components/chart/marks';
import { Picture } from '@/components/chart/Picture';
import { Plot, type PlotArea } from '@/components/chart/Plot';
import { type Point, roundTicks } from '@/components/chart/scales';
import { Text } from '@/components/ui/Text';
import type { Money, Rate } from '@/domain/model';
import { useFormat } from '@/providers/FormatProvider';
import { useTheme } from '@/providers/ThemeProvider';
import type { Palette } from '@/theme/palettes';
import { SPACE } from '@/theme/tokens';

interface Balances {
  base: Money;
  /** Year by year, as multiples of the base. */
  series: { rate: Rate; balances: number[] }[];
}

interface BalanceChartProps extends Balances {
  years: number;
  /** Without it, the axis counts years from now. */
  startYear?: number;
  summary: string;
}

const HEIGHT = 190;
const TICK_COUNTS = [6, 3, 2];
// Lines start together and may end together on zero, so a label looks for room between the two.
const LABEL_ALONG = 0.7;

export function BalanceChart({ base, series, years, startYear = 0, summary }: BalanceChartProps): ReactNode {
  const { palette } = useTheme();
  const format = useFormat();
  const highest = base * Math.max(...series.flatMap(({ balances }) => balances));
  const labellings = TICK_COUNTS.map((most) =>
    roundTicks(years, most).map((at) => ({ at, text: String(startYear + at) })),
  );
  return (
    <Picture summary={summary}>
      <Plot height={HEIGHT} duration={years} labellings={labellings} highest={highest}>
        {(area) => <BalanceLines base={base} series={series} {...area} />}
      </Plot>
      {startYear === 0 && (
        <Text variant="caption" tone="secondary" centred>
          Years from now
        </Text>
      )}
      {/* Where lines run together, a label alone cannot say which is which. */}
      <Legend>
        {series.map(({ rate }, index) => (
          <LineKey key={rate} label={format.percent(rate)} pen={penFor(index, palette)} />
        ))}
      </Legend>
    </Picture>
  );
}

function BalanceLines({ base, series, x, y, bounds }: Balances & PlotArea): ReactNode {
  const { palette } = useTheme();
  const { lineHeight, widthOf } = useChartType();
  const format = useFormat();
  const lines = series.map(({ rate, balances }, index) => ({
    text: format.percent(rate),
    pen: penFor(index, palette),
    points: balances.map((balance, year): Point => [x(year), y(balance * base)]),
  }));
  const tags = placeLabels(
    lines.map(({ text, pen, points }) => {
      const best = x((points.length - 1) * LABEL_ALONG);
      const places = [...points]
        .sort(([a], [b]) => Math.abs(a - best) - Math.abs(b - best))
        .map((point) => boxAround(point, widthOf(text) + SPACE.md, lineHeight + SPACE.xs, bounds));
      const avoid = lines.filter((other) => other.text !== text).map((other) => other.points);
      return { text, color: pen.color, places, avoid, isEssential: true };
    }),
  );

  return (
    <>
      {lines.map(({ text, ...line }) => (
        <Trace key={text} {...line} />
      ))}
      {tags.map(({ text, box, color }) => (
        <Tag key={text} text={text} box={box} color={color} />
      ))}
    </>
  );
}

function penFor(index: number, { tile, caution }: Palette): Pen {
  if (index === 0) return { pattern: 'solid', color: tile.emphasis };
  return index === 1
    ? { pattern: 'dashed', color: tile.text }
    : { pattern: 'dotted', color: caution.emphasis };
}
