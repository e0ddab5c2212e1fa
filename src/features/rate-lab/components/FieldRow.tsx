import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface, useSurface } from '@/components/ui/Surface';
import { useTheme } from '@/providers/ThemeProvider';
import { SPACE } from '@/theme/tokens';

/** Fields side by side. They stack when each would get less than `leastWidth`, measured in normal-size text. */
export function FieldRow({ leastWidth, children }: PropsWithChildren<{ leastWidth: number }>): ReactNode {
  const { textScale } = useTheme();
  const { lineWidth } = useSurface();
  const width = (lineWidth + SPACE.sm) / Children.count(children) - SPACE.sm;
  const fits = width >= leastWidth * textScale;
  return (
    <View style={fits ? styles.row : styles.stack}>
      <Surface narrowerBy={fits ? lineWidth - width : 0}>
        {Children.map(children, (field) => (
          <View style={fits && styles.cell}>{field}</View>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  stack: { gap: SPACE.md },
  cell: { flex: 1 },
});
