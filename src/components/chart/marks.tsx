import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';

import { useSurface } from '../ui/Surface';
import { ChartText } from './ChartText';
import type { Box } from './labels';
import { linePath, type Point } from './scales';

const PATTERNS = {
  hairline: { strokeWidth: 1 },
  solid: { strokeWidth: 3 },
  dashed: { strokeWidth: 2, strokeDasharray: '6 6' },
  dotted: { strokeWidth: 3.5, strokeDasharray: '0.5 6.5' },
};

/** Lines differ in pattern as well as colour. */
export interface Pen {
  pattern: keyof typeof PATTERNS;
  color: string;
}

export function Trace({ points, pen }: { points: Point[]; pen: Pen }): ReactNode {
  if (points.length < 2) return null;
  return (
    <Path
      d={linePath(points)}
      fill="none"
      stroke={pen.color}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...PATTERNS[pen.pattern]}
    />
  );
}

/** Marks the one moment that a chart is about. */
export function Dot({ at: [x, y] }: { at: Point }): ReactNode {
  const { accent, tile } = useTheme().palette;
  return <Circle cx={x} cy={y} r={6} fill={accent.fill} stroke={tile.emphasis} strokeWidth={2.5} />;
}

/** A label inside a plot. Given a colour, it is outlined in it. */
export function Tag({ text, box, color }: { text: string; box: Box; color?: string }): ReactNode {
  const { ground } = useSurface();
  const { left, top, width, height } = box;
  return (
    <>
      <Rect
        x={left}
        y={top}
        width={width}
        height={height}
        rx={height / 2}
        fill={ground.fill}
        stroke={color}
      />
      <ChartText text={text} at={[left + width / 2, top + height / 2]} color={color} strong />
    </>
  );
}
