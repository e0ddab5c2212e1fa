import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import {
  type AccessibilityProps,
  Pressable,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import type { GroundName } from '@/theme/palettes';
import { SIZE } from '@/theme/tokens';

import { useDoubleTapGuard } from './DoubleTapGuard';
import { rememberOpener } from './overlay/opener';
import { Surface } from './Surface';

export interface TouchableProps extends Pick<
  AccessibilityProps,
  'role' | 'accessibilityHint' | 'aria-checked' | 'aria-selected' | 'aria-expanded' | 'aria-busy'
> {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** It is meant to be tapped quickly again and again. */
  repeats?: boolean;
  ground?: GroundName;
  narrowerBy?: number;
  style?: StyleProp<ViewStyle>;
}

/** What every control is made of: a label, a thumb-sized target and a pressed state. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  repeats,
  ground,
  narrowerBy,
  style,
  children,
  ...rest
}: PropsWithChildren<TouchableProps>): ReactNode {
  const { palette } = useTheme();
  const guardAgainstDoubleTap = useDoubleTapGuard();
  const view = useRef<View>(null);
  const fill = ground && { backgroundColor: palette[ground].fill };
  return (
    <Pressable
      ref={view}
      role={role}
      aria-label={label}
      onPress={(tap) => {
        if (!repeats) guardAgainstDoubleTap(tap);
        rememberOpener(view);
        onPress();
      }}
      style={({ pressed }) => [styles.target, fill, style, pressed && styles.pressed]}
      {...rest}
    >
      <Surface ground={ground} narrowerBy={narrowerBy}>
        {children}
      </Surface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
