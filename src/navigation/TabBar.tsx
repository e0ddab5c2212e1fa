import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Theme, useStyles, useTheme } from '@/providers/ThemeProvider';
import { CORNER, SIZE, SPACE } from '@/theme/tokens';
import { widthInEms } from '@/theme/typography';

import type { TabRoutes } from './routes';

const TABS: { name: keyof TabRoutes; icon: IconName }[] = [
  { name: 'Home', icon: 'home' },
  { name: 'Accounts', icon: 'credit-card' },
  { name: 'Pace', icon: 'bar-chart-2' },
  { name: 'Rate Lab', icon: 'sliders' },
  { name: 'Settings', icon: 'settings' },
];

const LABELS_IN_EMS = widthInEms(TABS.map((tab) => tab.name).join(''));
const NARROW_PHONE = 360;
// VoiceOver has no trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles(createStyles);
  const roomForLabels = useTheme().width - 2 * SPACE.md - TABS.length * SPACE.sm;

  return (
    <View role="tablist" style={[styles.bar, { marginBottom: Math.max(insets.bottom, SPACE.sm) }]}>
      {TABS.map(({ name, icon }) => {
        const isActive = state.routes[state.index]?.name === name;
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            label={name}
            aria-selected={isActive}
            ground={isActive ? 'activeTab' : 'tabBar'}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} size={22} />
            <Text variant="tab" maxSize={roomForLabels / LABELS_IN_EMS}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

// The bar floats in look only: it has its own room, so nothing is ever out of reach behind it.
const createStyles = ({ palette, width }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignSelf: 'center',
      width: width - 2 * (width < NARROW_PHONE ? SPACE.xs : SPACE.sm),
      padding: SPACE.xs,
      borderRadius: CORNER.hero,
      backgroundColor: palette.tabBar.fill,
    },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      minHeight: SIZE.button + SPACE.xs,
      borderRadius: CORNER.tile,
    },
  });
