import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import { SPACE } from '@/theme/tokens';

import { MessageBar } from '../messages/MessageBar';
import { useCurrentMessage } from '../messages/MessageProvider';
import { Page, PageFrame, type PageFrameProps, pageStyles } from './Page';
import { TitleBar } from './TitleBar';

interface ScreenProps {
  title: string;
  /** A tab has no way out, a page has Back, and a form has Close and is never crowded by a message. */
  kind?: 'tab' | 'page' | 'form';
  accessory?: ReactNode;
  footer?: ReactNode;
}

/** A Page inside the navigator. */
export function Screen({ children, ...screen }: PropsWithChildren<ScreenProps>): ReactNode {
  return <Page {...useScreenFrame(screen)}>{children}</Page>;
}

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'initialNumToRender'
>;

const ROWS_ON_A_PHONE = 8;

/** A Screen for a list of any length. Its children stand above the list. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  initialNumToRender = ROWS_ON_A_PHONE,
  children,
  ...screen
}: PropsWithChildren<ScreenProps & ListProps<Item>>): ReactNode {
  const { isCramped } = useTheme();
  const { header, ...frame } = useScreenFrame(screen);
  return (
    <PageFrame {...frame} header={!isCramped && header}>
      <FlatList
        data={data}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        initialNumToRender={initialNumToRender}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.column, pageStyles.content]}
        ListHeaderComponent={
          <>
            {isCramped && header}
            <View style={styles.aboveList}>{children}</View>
          </>
        }
      />
    </PageFrame>
  );
}

function useScreenFrame({ title, kind = 'page', accessory, footer }: ScreenProps): PageFrameProps {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const message = useCurrentMessage();
  const messageBar = message && isFocused && kind !== 'form' && <MessageBar message={message} />;
  const exit = { label: kind === 'form' ? 'Close' : 'Back', onPress: () => navigation.goBack() } as const;
  return {
    aboveTabBar: kind === 'tab',
    header: <TitleBar title={title} exit={kind === 'tab' ? undefined : exit} accessory={accessory} />,
    footer: (messageBar || footer) && (
      <>
        {messageBar}
        {footer}
      </>
    ),
  };
}

const styles = StyleSheet.create({
  aboveList: { gap: SPACE.md, paddingBottom: SPACE.md },
});
