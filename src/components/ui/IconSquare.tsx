import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GroundName } from '@/theme/palettes';
import { CORNER, SIZE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

export function IconSquare({ name, ground = 'brand' }: { name: IconName; ground?: GroundName }): ReactNode {
  return (
    <Tile ground={ground} padding={0} style={styles.square}>
      <Icon name={name} tone="emphasis" size={22} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  square: {
    width: SIZE.iconSquare,
    height: SIZE.iconSquare,
    borderRadius: CORNER.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
