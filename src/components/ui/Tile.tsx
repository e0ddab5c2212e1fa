import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import type { GroundName } from '@/theme/palettes';
import { CORNER, SPACE } from '@/theme/tokens';

import { Surface } from './Surface';

interface TileProps extends ViewProps {
  ground?: GroundName;
  padding?: number;
}

export function Tile({
  ground = 'tile',
  padding = SPACE.lg,
  style,
  children,
  ...rest
}: TileProps): ReactNode {
  const { palette } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: palette[ground].fill, padding }, style]} {...rest}>
      <Surface ground={ground} narrowerBy={2 * padding}>
        {children}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: CORNER.tile, gap: SPACE.md, maxWidth: '100%' },
});
