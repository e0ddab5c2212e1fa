import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import type { GroundName } from '@/theme/palettes';
import { CORNER, SIZE, SPACE } from '@/theme/tokens';

import { Icon, type IconName, useIconSize } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const GROUNDS = {
  primary: 'solid',
  accent: 'accent',
  tonal: 'brand',
  danger: 'danger',
  quiet: 'inset',
} satisfies Record<string, GroundName>;

export type ButtonKind = keyof typeof GROUNDS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  /** A second line that says what the button will do. */
  detail?: string;
  busy?: boolean;
  /** Disables the button, and is shown next to it. */
  disabledReason?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  detail,
  busy = false,
  disabledReason,
}: ButtonProps): ReactNode {
  const { palette, isCramped } = useTheme();
  const iconSize = useIconSize();
  const ground = disabledReason ? 'inset' : GROUNDS[kind];
  const tone = disabledReason ? 'secondary' : kind === 'quiet' ? 'text' : 'emphasis';
  const shownIcon = isCramped || busy ? undefined : icon;
  return (
    <View style={styles.block}>
      {disabledReason ? (
        <Text variant="caption" tone="secondary" centred>
          {disabledReason}
        </Text>
      ) : null}
      <Touchable
        label={detail ? `${label}, ${detail}` : label}
        accessibilityHint={disabledReason}
        onPress={onPress}
        disabled={busy || Boolean(disabledReason)}
        aria-busy={busy}
        ground={ground}
        narrowerBy={2 * SPACE.md + (shownIcon ? iconSize + SPACE.sm : 0)}
        style={styles.button}
      >
        <View style={styles.line}>
          {busy && <ActivityIndicator color={palette[ground][tone]} aria-hidden />}
          {shownIcon && <Icon name={shownIcon} tone={tone} />}
          <Text variant="section" tone={tone} centred oneLine>
            {label}
          </Text>
        </View>
        {detail ? (
          <Text variant="caption" centred>
            {detail}
          </Text>
        ) : null}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.sm, maxWidth: '100%' },
  button: {
    minHeight: SIZE.button,
    borderRadius: CORNER.tile,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
