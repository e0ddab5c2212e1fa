import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Theme, useStyles, useTheme } from '@/providers/ThemeProvider';
import { SIZE, SPACE } from '@/theme/tokens';

import { Icon, type IconName, useIconSize } from './Icon';
import { IconSquare } from './IconSquare';
import { Surface } from './Surface';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'accessibilityHint'
> {
  title: string;
  detail?: string;
  /** A figure or setting, at the end of the line or under the title where that is too tight. */
  value?: string;
  largeValue?: boolean;
  icon?: IconName;
  danger?: boolean;
  highlighted?: boolean;
  onPress?: () => void;
  /** A pressable row has a chevron unless this names another icon, such as a padlock, or is null. */
  mark?: IconName | null;
  /** Drawn in the value's place. Screen readers hear only the words and the row's state. */
  accessory?: ReactNode;
}

// A longer detail runs under the value too, rather than down a narrow column beside it.
const SHORT_DETAIL = 20;

/** One line of a Group. */
export function Row({
  title,
  detail,
  value,
  largeValue,
  icon,
  danger,
  highlighted,
  onPress,
  mark,
  accessory,
  ...state
}: RowProps): ReactNode {
  const styles = useStyles(createStyles);
  const { isCramped } = useTheme();
  const iconSize = useIconSize();
  const shownIcon = isCramped ? undefined : icon;
  const shownMark = mark === undefined && onPress ? 'chevron-right' : mark;
  const label = [title, value, detail].filter(Boolean).join(', ');
  const narrowerBy =
    2 * SPACE.lg + (shownIcon ? SIZE.iconSquare + SPACE.md : 0) + (shownMark ? iconSize + SPACE.md : 0);

  const isDetailLong = detail !== undefined && detail.length > SHORT_DETAIL;
  const detailText = detail ? (
    <Text variant="caption" tone="secondary">
      {detail}
    </Text>
  ) : null;

  const content = (
    <Surface narrowerBy={narrowerBy}>
      {shownIcon && <IconSquare name={shownIcon} ground={danger ? 'danger' : 'brand'} />}
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="label" tone={danger ? 'danger' : 'text'}>
            {title}
          </Text>
          {!isDetailLong && detailText}
        </View>
        {value ? <Text variant={largeValue ? 'figure' : 'label'}>{value}</Text> : null}
        {accessory}
        {isDetailLong && <View style={styles.fullLine}>{detailText}</View>}
      </View>
      {shownMark && <Icon name={shownMark} tone={state['aria-checked'] ? 'emphasis' : 'secondary'} />}
    </Surface>
  );

  return onPress ? (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.row, highlighted && styles.highlighted]}
      {...state}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const createStyles = ({ palette, textScale }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      minHeight: SIZE.button,
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.md,
      backgroundColor: palette.tile.fill,
    },
    highlighted: { backgroundColor: palette.brand.fill },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACE.md,
    },
    fullLine: { width: '100%' },
    // The basis holds the longest everyday word; a value that leaves less goes to the next line.
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 124 * textScale },
  });
