import type { ReactNode } from 'react';
import { G, Line, Svg } from 'react-native-svg';

import type { Money } from '@/domain/model';
import { useFormat } from '@/providers/FormatProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { SPACE } from '@/theme/tokens';

import { useSurface } from '../ui/Surface';
import { ChartText, useChartType } from './ChartText';
import type { Box } from './labels';
import { linearScale, roundTicks, type Scale } from './scales';
import { TimeAxis, type TimeLabel } from './TimeAxis';

export interface PlotArea {
  x: Scale;
  y: Scale;
  /** Where labels may stand. */
  bounds: Box;
}

interface PlotProps {
  height: number;
  /** Time runs from zero to here. */
  duration: number;
  labellings: TimeLabel[][];
  highest: Money;
  /** The highest amount of another plot, whose left edge this one shares. */
  alignedWith?: Money;
  children: (area: PlotArea) => ReactNode;
}

const MOST_TICKS = 4;

/** Money over time: the axes and grid, as wide as its line. */
export function Plot({
  height,
  duration,
  labellings,
  highest,
  alignedWith = 0,
  children,
}: PlotProps): ReactNode {
  const { palette } = useTheme();
  const { lineWidth: width } = useSurface();
  const { lineHeight, widthOf } = useChartType();
  const format = useFormat();

  const ticks = roundTicks(highest, MOST_TICKS);
  const tickWidths = [...ticks, ...roundTicks(alignedWith, MOST_TICKS)].map((tick) =>
    widthOf(format.shortNumber(tick)),
  );
  const left = Math.max(...tickWidths) + SPACE.sm;
  const right = width - SPACE.sm;
  const floor = lineHeight + Math.max(height, (MOST_TICKS + 1) * lineHeight);
  const x = linearScale([0, duration], [left, right]);
  const y = linearScale([0, highest], [floor, lineHeight]);

  return (
    <Svg width={width} height={floor + SPACE.md + lineHeight}>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={left}
            x2={right}
            y1={y(tick)}
            y2={y(tick)}
            stroke={tick === 0 ? palette.outline : palette.inset.fill}
          />
          <ChartText
            text={format.shortNumber(tick)}
            at={[left - SPACE.sm, Math.min(y(tick), floor - SPACE.xs)]}
            anchor="end"
          />
        </G>
      ))}
      <TimeAxis labellings={labellings} x={x} top={floor + SPACE.sm} />
      {children({ x, y, bounds: { left, top: 0, width: width - left, height: floor } })}
    </Svg>
  );
}
