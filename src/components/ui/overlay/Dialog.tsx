import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Theme, useStyles, useTheme } from '@/providers/ThemeProvider';
import { CORNER, PAGE_MARGIN, SPACE } from '@/theme/tokens';

import { ScrollArea } from '../layout/ScrollArea';
import { Surface } from '../Surface';
import { FocusedTitle } from './FocusedTitle';
import { Overlay, type OverlayProps } from './Overlay';

const EDGE = 1;

const sideMargin = ({ isCramped }: Theme): number => (isCramped ? SPACE.xs : SPACE.lg);

export function Dialog({ title, onClose, children }: PropsWithChildren<OverlayProps>): ReactNode {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <View style={[styles.card, { marginTop: top + SPACE.sm, marginBottom: bottom + SPACE.sm }]}>
          <ScrollArea contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <Surface narrowerBy={2 * (sideMargin(theme) + EDGE)}>
              <FocusedTitle title={title} />
              {children}
            </Surface>
          </ScrollArea>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
    card: {
      flexShrink: 1,
      width: theme.width - 2 * sideMargin(theme),
      borderRadius: CORNER.hero,
      // In the dark, the scrim alone does not show where the dialog ends.
      borderWidth: EDGE,
      borderColor: theme.palette.outline,
      overflow: 'hidden',
      backgroundColor: theme.palette.page.fill,
    },
    content: { gap: SPACE.md, padding: PAGE_MARGIN, paddingTop: SPACE.xl },
  });
