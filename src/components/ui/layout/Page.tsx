import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/providers/ThemeProvider';
import { PAGE_MARGIN, SIZE, SPACE } from '@/theme/tokens';

import { ScrollArea } from './ScrollArea';

export interface PageFrameProps {
  header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar keeps clear of the home bar itself. */
  aboveTabBar?: boolean;
}

/** A full screen that keeps clear of the status bar, the home bar and the keyboard. */
export function PageFrame({
  header,
  footer,
  aboveTabBar,
  children,
}: PropsWithChildren<PageFrameProps>): ReactNode {
  const { palette } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const edges = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: aboveTabBar ? 0 : bottom,
  };
  return (
    <View style={[pageStyles.fill, edges, { backgroundColor: palette.page.fill }]}>
      {/* Android draws edge to edge, so its window no longer shrinks for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={pageStyles.fill}>
        {header ? <View style={pageStyles.column}>{header}</View> : null}
        {children}
        {footer ? <View style={[pageStyles.column, pageStyles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A scrolling page. With very large text the header scrolls too, to leave room for the content. */
export function Page({ header, children, ...frame }: PropsWithChildren<PageFrameProps>): ReactNode {
  const { isCramped } = useTheme();
  return (
    <PageFrame {...frame} header={!isCramped && header}>
      <ScrollArea contentContainerStyle={[pageStyles.column, pageStyles.content]}>
        {isCramped && header}
        <View style={pageStyles.stack}>{children}</View>
      </ScrollArea>
    </PageFrame>
  );
}

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZE.column, alignSelf: 'center', paddingHorizontal: PAGE_MARGIN },
  content: { flexGrow: 1, paddingBottom: SPACE.xxl },
  stack: { flexGrow: 1, gap: SPACE.md },
  footer: { gap: SPACE.sm, paddingVertical: SPACE.sm },
});
