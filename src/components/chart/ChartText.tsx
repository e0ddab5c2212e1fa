import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';
import { FONT, type TypeStyle, typeStyle, widthInEms } from '@/theme/typography';

import { useSurface } from '../ui/Surface';
import type { Point } from './scales';

// Larger labels would leave no room to draw. Every chart's figures are also given in text that grows in full.
const MOST_GROWTH = 1.5;
const BASELINE_BELOW_MIDDLE = 0.35;

export function useChartType(): TypeStyle & { widthOf: (text: string) => number } {
  const type = typeStyle('tab', Math.min(useTheme().textScale, MOST_GROWTH));
  return { ...type, widthOf: (text) => widthInEms(text) * type.fontSize };
}

interface ChartTextProps {
  text: string;
  /** The anchor, halfway up the line of text. */
  at: Point;
  anchor?: 'middle' | 'end';
  strong?: boolean;
  color?: string;
}

export function ChartText({ text, at: [x, y], anchor = 'middle', strong, color }: ChartTextProps): ReactNode {
  const { ground } = useSurface();
  const { fontSize } = useChartType();
  return (
    <SvgText
      x={x}
      y={y + fontSize * BASELINE_BELOW_MIDDLE}
      textAnchor={anchor}
      fontSize={fontSize}
      fontFamily={strong ? FONT.semibold : FONT.regular}
      fill={color ?? (strong ? ground.text : ground.secondary)}
    >
      {text}
    </SvgText>
  );
}
