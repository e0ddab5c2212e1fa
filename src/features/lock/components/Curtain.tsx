import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '@/providers/ThemeProvider';

/** iOS keeps an open share sheet or file picker above the app's own views. This is drawn above those too. */
export function Curtain({ children }: PropsWithChildren): ReactNode {
  const { palette } = useTheme();
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay>
      <View collapsable={false} style={[StyleSheet.absoluteFill, { backgroundColor: palette.page.fill }]}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
