import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import type { GroundName } from '@/theme/palettes';
import { CORNER, SPACE } from '@/theme/tokens';

import { Icon, type IconName, useIconSize } from './Icon';
import { Surface } from './Surface';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: IconName;
  ground?: GroundName;
}

/** A short status. */
export function Pill({ label, icon, ground = 'brand' }: PillProps): ReactNode {
  const { palette } = useTheme();
  const iconSize = useIconSize() - SPACE.xs;
  return (
    <View style={[styles.pill, { backgroundColor: palette[ground].fill }]}>
      <Surface ground={ground} narrowerBy={2 * SPACE.md + iconSize + SPACE.xs}>
        {icon && <Icon name={icon} tone="emphasis" size={iconSize} />}
        <Text variant="label" tone="emphasis">
          {label}
        </Text>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.hero,
  },
});
