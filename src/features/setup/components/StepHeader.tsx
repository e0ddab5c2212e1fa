import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TitleBar } from '@/components/ui/layout/TitleBar';
import { type Theme, useStyles } from '@/providers/ThemeProvider';
import { CORNER, SPACE } from '@/theme/tokens';

interface StepHeaderProps {
  step: number;
  count: number;
  onBack: () => void;
}

export function StepHeader({ step, count, onBack }: StepHeaderProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <>
      <TitleBar
        title={`Step ${step + 1} of ${count}`}
        exit={step > 0 ? { label: 'Back', onPress: onBack } : undefined}
      />
      <View aria-hidden style={styles.bar}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={[styles.segment, index > step && styles.ahead]} />
        ))}
      </View>
    </>
  );
}

const createStyles = ({ palette }: Theme) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: SPACE.xs, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
    segment: { flex: 1, height: SPACE.sm, borderRadius: CORNER.pill, backgroundColor: palette.solid.fill },
    ahead: { backgroundColor: palette.outline, opacity: 0.3 },
  });
