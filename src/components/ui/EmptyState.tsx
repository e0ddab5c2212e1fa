import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/tokens';

import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Tile } from './Tile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
}

export function EmptyState({ icon, title, text }: EmptyStateProps): ReactNode {
  return (
    <Tile padding={SPACE.xl} style={styles.tile}>
      <IconSquare name={icon} />
      <Text variant="label" centred>
        {title}
      </Text>
      <Text variant="caption" tone="secondary" centred>
        {text}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACE.sm },
});
