import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import type { GroundName } from '@/theme/palettes';
import { CORNER } from '@/theme/tokens';

import { useRaisedGround, useSurface } from './Surface';

interface MeterProps {
  /** From 0 to 1. */
  share: number;
  /** Where a tick stands, from 0 to 1. */
  tickAt?: number;
  track?: GroundName;
  color?: string;
}

const toPercent = (share: number): DimensionValue => `${Math.min(1, Math.max(0, share || 0)) * 100}%`;

/** A bar that pictures figures given in words beside it, so screen readers skip it. */
export function Meter({ share, tickAt, track, color }: MeterProps): ReactNode {
  const { palette } = useTheme();
  const { ground } = useSurface();
  const raised = useRaisedGround();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette[track ?? raised].fill }]}>
      <View style={[styles.bar, { width: toPercent(share), backgroundColor: color ?? ground.emphasis }]} />
      {tickAt !== undefined && (
        <View style={[styles.tick, { left: toPercent(tickAt), backgroundColor: ground.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: CORNER.pill },
  tick: { position: 'absolute', top: -4, width: 3, height: 20, marginLeft: -1.5, borderRadius: CORNER.pill },
});
