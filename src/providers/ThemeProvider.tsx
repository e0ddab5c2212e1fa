import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useState, useSyncExternalStore } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import { darkPalette, lightPalette, type Palette } from '@/theme/palettes';
import { SIZE } from '@/theme/tokens';
import { combinedTextScale } from '@/theme/typography';

import { useLedgerIfReady } from './LedgerProvider';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';

export interface Theme {
  palette: Palette;
  /** The phone's text size and the app's own, combined. */
  textScale: number;
  /** The width of the app's column, margins included. */
  width: number;
  /** The text is so large for this screen that rows stack and decoration gives way. */
  isCramped: boolean;
}

// The narrowest screen, measured in normal-size text, that has room for icons beside words.
const ROOMY_WIDTH = 260;

const [ThemeContext, useTheme] = createRequiredContext<Theme>('The theme');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { systemText } = useServices();
  const systemScale = useSyncExternalStore(systemText.onChange, systemText.scale);
  const appScale = useLedgerIfReady()?.plan.textScale ?? 1;
  return <ThemedRoot textScale={combinedTextScale(systemScale, appScale)}>{children}</ThemedRoot>;
}

// Apart from the ledger, so that a save does not make a new theme and restyle every screen.
function ThemedRoot({ textScale, children }: PropsWithChildren<{ textScale: number }>): ReactNode {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const window = useWindowDimensions();
  const [rootWidth, setRootWidth] = useState(window.width);
  const width = Math.min(rootWidth, SIZE.column);
  const theme = { palette, textScale, width, isCramped: width / textScale < ROOMY_WIDTH };

  return (
    <View
      style={{ flex: 1, backgroundColor: palette.page.fill }}
      onLayout={(event) => setRootWidth(event.nativeEvent.layout.width)}
    >
      <StatusBar style="auto" />
      <ThemeContext value={theme}>{children}</ThemeContext>
    </View>
  );
}

/** Runs the style factory at the foot of a file. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  return createStyles(useTheme());
}
