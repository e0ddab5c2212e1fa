import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<
  TouchableProps,
  'label' | 'onPress' | 'disabled' | 'repeats' | 'ground'
> {
  icon: IconName;
}

export function IconButton({ icon, ground = 'tile', ...touchable }: IconButtonProps): ReactNode {
  return (
    <Touchable {...touchable} ground={ground} style={[styles.button, touchable.disabled && styles.disabled]}>
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: CORNER.field },
  disabled: { opacity: 0.4 },
});
