import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/form/TextField';
import { useFormat } from '@/providers/FormatProvider';
import { type Theme, useStyles } from '@/providers/ThemeProvider';
import { SPACE } from '@/theme/tokens';

import type { MinimumForm } from '../hooks/useMinimumForm';
import { Fieldset } from './Fieldset';

const LABELS = { day: 'Day', month: 'Month', year: 'Year' };
const YEAR_DIGITS = 4;

/** Typed in three boxes, since a calendar would be seventy years of paging. */
export function BirthDateField({ form: { control, birthDate, balance } }: { form: MinimumForm }): ReactNode {
  const styles = useStyles(createStyles);
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isTouched },
    formState: { isSubmitted },
  } = useController({ control, name: 'birthDate' });
  const parts = format.monthFirst ? (['month', 'day', 'year'] as const) : (['day', 'month', 'year'] as const);
  const isFilledIn = value.day !== '' && value.month !== '' && value.year.length >= YEAR_DIGITS;
  const hasMovedOn = isTouched && balance !== undefined;
  const message = isSubmitted || isFilledIn || hasMovedOn ? error?.message : undefined;

  return (
    <Fieldset label="Birth date" hint={birthDate && `That is ${format.fullDate(birthDate)}`} error={message}>
      <View style={styles.boxes}>
        {parts.map((part, index) => (
          <View key={part} style={styles.box}>
            <TextField
              ref={index === 0 ? ref : undefined}
              label={LABELS[part]}
              inputMode="numeric"
              value={value[part]}
              // Each box is outlined, and the one message stands under all three.
              error={message && ''}
              onBlur={part === 'year' ? onBlur : undefined}
              onChangeText={(text) => onChange({ ...value, [part]: text })}
            />
          </View>
        ))}
      </View>
    </Fieldset>
  );
}

const createStyles = ({ textScale }: Theme) =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    box: { flexGrow: 1, flexShrink: 1, flexBasis: 80 * textScale },
  });
