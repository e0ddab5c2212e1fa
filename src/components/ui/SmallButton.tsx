import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, SPACE } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface SmallButtonProps extends Pick<TouchableProps, 'label' | 'onPress'> {
  maxTextSize?: number;
}

/** The main action of a notice or message, only as wide as its label. */
export function SmallButton({ label, onPress, maxTextSize }: SmallButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} ground="solid" narrowerBy={2 * SPACE.lg} style={styles.button}>
      <Text variant="label" centred maxSize={maxTextSize}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: CORNER.field },
});
