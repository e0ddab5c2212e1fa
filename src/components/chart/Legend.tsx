import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { SPACE } from '@/theme/tokens';

import { Surface } from '../ui/Surface';
import { Text } from '../ui/Text';
import { Dot, type Pen, Trace } from './marks';

/** The height of a key's drawing, and its width unless it shows a line. */
export const SWATCH = 16;
const LINE_SWATCH = 24;

export function Legend({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.legend}>{children}</View>;
}

/** Names a mark. Its children draw the mark as the chart does. */
export function LegendKey({
  label,
  width = SWATCH,
  children,
}: PropsWithChildren<{ label: string; width?: number }>): ReactNode {
  return (
    <View style={styles.key}>
      <View>
        <Svg width={width} height={SWATCH}>
          {children}
        </Svg>
      </View>
      <Surface narrowerBy={width + SPACE.xs}>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      </Surface>
    </View>
  );
}

export function LineKey({ label, pen }: { label: string; pen: Pen }): ReactNode {
  return (
    <LegendKey label={label} width={LINE_SWATCH}>
      <Trace points={[2, LINE_SWATCH - 3].map((x) => [x, SWATCH / 2])} pen={pen} />
    </LegendKey>
  );
}

export function DotKey({ label }: { label: string }): ReactNode {
  return (
    <LegendKey label={label}>
      <Dot at={[SWATCH / 2, SWATCH / 2]} />
    </LegendKey>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
});
