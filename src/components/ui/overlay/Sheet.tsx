import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/providers/ThemeProvider';
import { CORNER, SIZE, SPACE } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { pageStyles } from '../layout/Page';
import { Surface } from '../Surface';
import { FocusedTitle } from './FocusedTitle';
import { Overlay, type OverlayProps } from './Overlay';

const SLIDE = { duration: 200 };

export function Sheet({ title, onClose, children }: PropsWithChildren<Required<OverlayProps>>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <BottomSheet
        // By default the sheet is one accessible element, which hides its rows from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        animationConfigs={SLIDE}
        topInset={top + SPACE.xxl}
        enablePanDownToClose
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View style={[pageStyles.column, styles.content, { paddingBottom: bottom + SPACE.lg }]}>
            <View style={styles.header}>
              <Surface narrowerBy={SIZE.target + SPACE.sm}>
                <FocusedTitle title={title} />
              </Surface>
              <IconButton label="Close" icon="x" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { palette } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: palette.page.fill }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: CORNER.hero, borderTopRightRadius: CORNER.hero, pointerEvents: 'none' },
  content: { gap: SPACE.md, paddingTop: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
});
