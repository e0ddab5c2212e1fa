import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SIZE, SPACE } from '@/theme/tokens';

import { Icon, useIconSize } from './Icon';
import { useRaisedGround } from './Surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipsProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  large?: boolean;
}

/** One choice among a few short options, side by side. */
export function Chips<Value>({ label, options, value, onChange, large }: ChipsProps<Value>): ReactNode {
  const restingGround = useRaisedGround();
  const iconSize = useIconSize();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            label={option.title}
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            ground={checked ? 'solid' : restingGround}
            narrowerBy={2 * SPACE.md + iconSize + SPACE.xs}
            style={[styles.chip, large && styles.large]}
          >
            {checked && <Icon name="check" />}
            <Text variant={large ? 'figure' : 'label'} centred>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    flexGrow: 1,
    minWidth: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.field,
  },
  large: { minHeight: SIZE.button + SPACE.md, borderRadius: CORNER.tile },
});
