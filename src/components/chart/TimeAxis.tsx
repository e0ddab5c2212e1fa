import type { ReactNode } from 'react';

import { SPACE } from '@/theme/tokens';

import { useSurface } from '../ui/Surface';
import { ChartText, useChartType } from './ChartText';
import { boxAround, overlap } from './labels';
import type { Scale } from './scales';

export interface TimeLabel {
  at: number;
  text: string;
  strong?: boolean;
}

interface TimeAxisProps {
  /** Ways to label the axis, fullest first. The first that fits is drawn. */
  labellings: TimeLabel[][];
  x: Scale;
  top: number;
}

export function TimeAxis({ labellings, x, top }: TimeAxisProps): ReactNode {
  const { lineHeight, widthOf } = useChartType();
  const line = { left: 0, top, width: useSurface().lineWidth, height: lineHeight };
  const fitting = labellings
    .map((labels) =>
      labels.map((label) => ({
        ...label,
        box: boxAround([x(label.at), top], widthOf(label.text) + SPACE.xs, lineHeight, line),
      })),
    )
    .find((labels) => labels.every((a) => labels.every((b) => a === b || !overlap(a.box, b.box))));

  return fitting?.map(({ at, box, ...label }) => (
    <ChartText key={at} {...label} at={[box.left + box.width / 2, top + lineHeight / 2]} />
  ));
}
