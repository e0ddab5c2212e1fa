import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/layout/Page';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useServices } from '@/providers/ServicesProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { CORNER, SPACE } from '@/theme/tokens';

import { type Obstacle, useUnlock } from '../hooks/useUnlock';

const OBSTACLES: Record<Obstacle, string> = {
  scanFailed: 'Still locked. Tap Unlock to try again.',
  noPasscode:
    'This phone has no passcode now, so the lock cannot work. Once it has one, you can turn the lock on again in Settings.',
};

export function LockScreen(): ReactNode {
  const { backButton } = useServices();
  const { isCramped } = useTheme();
  const { unlock, isUnlocking, obstacle } = useUnlock();

  // Android's Back leaves the app, and the screens behind stay as they are.
  useEffect(() => backButton.capture(() => BackHandler.exitApp()), [backButton]);

  // A field behind the lock may have the keyboard, or take it later.
  useEffect(() => {
    Keyboard.dismiss();
    const listener = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => listener.remove();
  }, []);

  const button = (
    <Button
      label={obstacle === 'noPasscode' ? 'Turn off the lock' : 'Unlock'}
      icon="unlock"
      busy={isUnlocking}
      onPress={unlock}
    />
  );

  return (
    <View role="main" accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <Page footer={button}>
        <View tabIndex={0} style={styles.centre}>
          {!isCramped && (
            <Tile ground="hero" padding={SPACE.xxl} style={styles.badge}>
              <Icon name="lock" size={40} />
            </Tile>
          )}
          <Text variant="title" heading={1} centred>
            Evendraw is locked
          </Text>
          {obstacle !== 'noPasscode' && !isCramped && (
            <Text tone="secondary" centred>
              Use your face or passcode to open it.
            </Text>
          )}
        </View>
        {obstacle && <Notice announced ground="caution" text={OBSTACLES[obstacle]} />}
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.lg,
  },
  badge: { borderRadius: CORNER.hero, marginBottom: SPACE.md },
});
