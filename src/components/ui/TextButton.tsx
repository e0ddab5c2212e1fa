import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/tokens';

import { Icon, type IconName, useIconSize } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Pick<
  TouchableProps,
  'label' | 'onPress' | 'disabled' | 'accessibilityHint' | 'aria-expanded'
> {
  trailingIcon?: IconName;
}

/** A lesser action: words in the emphasis colour, with no fill. */
export function TextButton({ trailingIcon, ...touchable }: TextButtonProps): ReactNode {
  const iconSize = useIconSize();
  return (
    <Touchable {...touchable} narrowerBy={trailingIcon ? iconSize + SPACE.xs : 0} style={styles.button}>
      <Text variant="label" tone="emphasis">
        {touchable.label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} tone="emphasis" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
