import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER } from '@/theme/tokens';

import { Surface } from './Surface';

interface GroupProps {
  /** Makes the rows one choice, under this name. */
  radioLabel?: string;
}

const ROW_GAP = 2;

/** Rows in one rounded tile. The page shows through between them. */
export function Group({ radioLabel, children }: PropsWithChildren<GroupProps>): ReactNode {
  return (
    <View role={radioLabel ? 'radiogroup' : undefined} aria-label={radioLabel} style={styles.group}>
      <Surface ground="tile">{children}</Surface>
    </View>
  );
}

/** One row of a long list, drawn as part of a Group. */
export function GroupSlice({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  return (
    <View style={[styles.slice, isFirst ? styles.first : styles.later, isLast && styles.last]}>
      <Surface ground="tile">{children}</Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: CORNER.tile, overflow: 'hidden', gap: ROW_GAP },
  slice: { overflow: 'hidden' },
  first: { borderTopLeftRadius: CORNER.tile, borderTopRightRadius: CORNER.tile },
  later: { marginTop: ROW_GAP },
  last: { borderBottomLeftRadius: CORNER.tile, borderBottomRightRadius: CORNER.tile },
});
