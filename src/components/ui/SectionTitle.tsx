import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/theme/tokens';

import { Spread } from './layout/Spread';
import { Text } from './Text';

/** A heading, with an optional action or total at the end of its line. */
export function SectionTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Spread style={styles.line}>
      <Text variant="section" heading={2}>
        {title}
      </Text>
      {children}
    </Spread>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: SIZE.target - SPACE.xs, alignContent: 'center', marginBottom: -SPACE.sm },
});
