import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import { SPACE } from '@/theme/tokens';

import { Icon, type IconName, useIconSize } from './Icon';
import { SmallButton } from './SmallButton';
import { Surface } from './Surface';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { Tile } from './Tile';
import { useAnnouncement } from './useAnnouncement';

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  text: string;
  ground?: 'brand' | 'caution' | 'danger';
  icon?: IconName;
  /** Speaks the text when it appears, for the result of something the user just did. */
  announced?: boolean;
  mainAction?: NoticeAction;
  otherActions?: NoticeAction[];
}

export function Notice({
  text,
  ground = 'brand',
  icon,
  announced,
  mainAction,
  otherActions,
}: NoticeProps): ReactNode {
  const { isCramped } = useTheme();
  const iconSize = useIconSize();
  useAnnouncement(announced ? text : undefined);
  return (
    <Tile ground={ground}>
      <View style={styles.line}>
        {!isCramped && <Icon name={icon ?? (ground === 'brand' ? 'info' : 'alert-circle')} tone="emphasis" />}
        <Surface narrowerBy={isCramped ? 0 : iconSize + SPACE.md}>
          <Text>{text}</Text>
        </Surface>
      </View>
      {(mainAction ?? otherActions) && (
        <View style={styles.actions}>
          {otherActions?.map((action) => (
            <TextButton key={action.label} {...action} />
          ))}
          {mainAction && <SmallButton {...mainAction} />}
        </View>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.xxl,
    marginVertical: -SPACE.xs,
  },
});
