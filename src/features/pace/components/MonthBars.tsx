import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

import type { Box } from '@/components/chart/labels';
import { Legend, LegendKey, LineKey, SWATCH } from '@/components/chart/Legend';
import { Trace } from '@/components/chart/marks';
import type { PlotArea } from '@/components/chart/Plot';
import { sumOf } from '@/domain/arithmetic';
import type { Money } from '@/domain/model';
import type { MonthProgress, YearProgress } from '@/domain/yearProgress';
import { useFormat } from '@/providers/FormatProvider';
import { useTheme } from '@/providers/ThemeProvider';

import { usePacePens } from '../hooks/usePacePens';
import { openingTitle } from '../wording';

// From the foot of a bar to its top.
const PARTS = ['opening', 'taken', 'planned'] as const;
type Part = (typeof PARTS)[number];

const BAR_SHARE = 0.62;
const LEAST_HEIGHT = 2;

function partsOf({ openingShare, total, postdated, planned }: MonthProgress): Record<Part, Money> {
  return { opening: openingShare, taken: total - postdated, planned: postdated + planned };
}

const stacked = (month: MonthProgress, parts: readonly Part[]): Money =>
  sumOf(parts, (part) => partsOf(month)[part]);
const evenMonth = ({ allowance, months }: YearProgress): number => (allowance ?? 0) / months.length;

export function tallestBar(progress: YearProgress): number {
  return Math.max(evenMonth(progress), ...progress.months.map((month) => stacked(month, PARTS)));
}

export function MonthBars({ progress, x, y }: PlotArea & { progress: YearProgress }): ReactNode {
  const { palette } = useTheme();
  const pens = usePacePens();
  const { months, allowance } = progress;
  const width = x(BAR_SHARE) - x(0);

  const bar = (month: MonthProgress): ReactNode => {
    const left = x(month.month - 0.5) - width / 2;
    const parts = PARTS.filter((part) => partsOf(month)[part] > 0);
    if (parts.length === 0) {
      return (
        <Rect x={left} y={y(0) - LEAST_HEIGHT} width={width} height={LEAST_HEIGHT} fill={palette.outline} />
      );
    }
    return parts.map((part, index) => {
      const height = Math.max(LEAST_HEIGHT, y(0) - y(partsOf(month)[part]));
      const top = y(stacked(month, parts.slice(0, index))) - height;
      return <Block key={part} part={part} box={{ left, top, width, height }} />;
    });
  };

  return (
    <>
      {Boolean(allowance) && (
        <Trace points={[0, months.length].map((at) => [x(at), y(evenMonth(progress))])} pen={pens.even} />
      )}
      {months.map((month) => (
        <G key={month.month}>{bar(month)}</G>
      ))}
    </>
  );
}

export function MonthBarsLegend({ progress }: { progress: YearProgress }): ReactNode {
  const format = useFormat();
  const pens = usePacePens();
  const opening = progress.openings.at(-1);
  const labels = {
    opening: opening ? `${openingTitle(opening, format)}, spread evenly` : '',
    taken: 'Taken',
    planned: 'Planned',
  };
  return (
    <Legend>
      {PARTS.filter((part) => progress.months.some((month) => partsOf(month)[part] > 0)).map((part) => (
        <LegendKey key={part} label={labels[part]}>
          <Block part={part} box={{ left: 2, top: 1, width: SWATCH - 4, height: SWATCH - 2 }} />
        </LegendKey>
      ))}
      {Boolean(progress.allowance) && <LineKey label="Even pace" pen={pens.even} />}
    </Legend>
  );
}

/** Pale, solid or hollow, so that the parts differ without their colour. */
function Block({ part, box: { left, top, ...size } }: { part: Part; box: Box }): ReactNode {
  const { tile, outline } = useTheme().palette;
  const paint = {
    opening: { fill: outline, fillOpacity: 0.45, stroke: outline },
    taken: { fill: tile.emphasis, stroke: tile.emphasis },
    planned: { fill: tile.fill, stroke: tile.emphasis },
  }[part];
  return <Rect x={left} y={top} {...size} rx={3} strokeWidth={1.5} {...paint} />;
}
