import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import { SPACE } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Spread } from '../layout/Spread';
import { SmallButton } from '../SmallButton';
import { Text } from '../Text';
import { Tile } from '../Tile';
import { type Message, useShowMessage } from './MessageProvider';

// It is pinned, so past this size it would leave no room for the screen.
const LARGEST_TEXT = 22;

/** It takes its own room at the foot of the screen, so it covers nothing. */
export function MessageBar({ message: { text, action } }: { message: Message }): ReactNode {
  const { isCramped } = useTheme();
  const showMessage = useShowMessage();
  return (
    <Tile ground="inset" padding={SPACE.sm} style={styles.bar}>
      <Text variant="caption" maxSize={LARGEST_TEXT} style={[styles.text, isCramped && styles.fullLine]}>
        {text}
      </Text>
      <Spread style={styles.actions}>
        {action && <SmallButton {...action} maxTextSize={LARGEST_TEXT} />}
        <IconButton label="Dismiss message" icon="x" ground="inset" onPress={() => showMessage(undefined)} />
      </Spread>
    </Tile>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
  text: { flexGrow: 1, flexShrink: 0, flexBasis: 190, paddingLeft: SPACE.sm },
  fullLine: { flexBasis: '100%' },
  actions: { columnGap: 0 },
});
