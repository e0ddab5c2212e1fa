import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import { SIZE, SPACE } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Surface } from '../Surface';
import { Text } from '../Text';
import { Spread } from './Spread';

interface TitleBarProps {
  title: string;
  exit?: { label: 'Back' | 'Close'; onPress: () => void };
  accessory?: ReactNode;
}

export function TitleBar({ title, exit, accessory }: TitleBarProps): ReactNode {
  const { isCramped } = useTheme();
  return (
    <Spread style={styles.bar}>
      <View style={[styles.lead, isCramped && styles.wrapping, exit && !isCramped && styles.filling]}>
        {exit && <IconButton {...exit} icon={exit.label === 'Back' ? 'chevron-left' : 'x'} />}
        <Surface narrowerBy={exit && !isCramped ? (accessory ? 2 : 1) * (SIZE.target + SPACE.md) : 0}>
          <Text variant={exit ? 'figure' : 'title'} heading={1} oneLine>
            {title}
          </Text>
        </Surface>
      </View>
      {accessory}
    </Spread>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  lead: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.md,
    minHeight: SIZE.target,
    maxWidth: '100%',
  },
  wrapping: { flexWrap: 'wrap' },
  filling: { flex: 1 },
});
