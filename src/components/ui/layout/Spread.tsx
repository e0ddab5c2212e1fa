import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/theme/tokens';

/** Things at either end of a line, which stack when they do not fit. */
export function Spread({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
});
