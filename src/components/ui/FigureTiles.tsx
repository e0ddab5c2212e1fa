import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GroundName } from '@/theme/palettes';
import { CORNER, SPACE } from '@/theme/tokens';

import { Figure, type FigureProps, FigureText, spokenFigure } from './Figure';
import { Icon } from './Icon';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

interface FigureTilesProps {
  ground: GroundName;
  figures: (FigureProps & { onPress?: () => void })[];
}

/** Small figures two to a line, stacking when they need the width. */
export function FigureTiles({ ground, figures }: FigureTilesProps): ReactNode {
  return (
    <View style={styles.tiles}>
      {figures.map(({ onPress, ...figure }) =>
        onPress ? (
          <Touchable
            key={figure.label}
            label={spokenFigure(figure)}
            onPress={onPress}
            ground={ground}
            narrowerBy={2 * SPACE.md}
            style={styles.tile}
          >
            <FigureText variant="section" {...figure} />
            <View style={styles.chevron}>
              <Icon name="chevron-right" tone="secondary" size={18} />
            </View>
          </Touchable>
        ) : (
          <Tile key={figure.label} ground={ground} padding={SPACE.md} style={styles.tile}>
            <Figure variant="section" {...figure} />
          </Tile>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, minWidth: '47%', padding: SPACE.md, borderRadius: CORNER.field },
  chevron: { position: 'absolute', top: SPACE.md, right: SPACE.sm },
});
