import { type ReactNode, type Ref, useId, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { type Theme, useStyles, useTheme } from '@/providers/ThemeProvider';
import { CORNER, SIZE, SPACE } from '@/theme/tokens';
import { typeStyle, widestWordInEms, widthInEms } from '@/theme/typography';

import { Spread } from '../layout/Spread';
import { Surface, useSurface } from '../Surface';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

type InputOptions = Pick<
  TextInputProps,
  'placeholder' | 'inputMode' | 'autoFocus' | 'autoCapitalize' | 'autoCorrect' | 'multiline'
>;

export interface TextFieldProps extends InputOptions {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  optional?: boolean;
  /** At the end of the label's line, such as a character count. */
  aside?: string;
  prefix?: string;
  suffix?: string;
  /** A thumb-sized key at the end of the box. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  /** For the one figure that a form is about. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

// A phone's multiline field grows by itself; a browser's has to be told.
const GROWS_WITH_TEXT: object = { fieldSizing: 'content' };

// TalkBack drops a field's own label once it holds text.
const READS_VISIBLE_LABEL = Platform.OS === 'android';

const BORDER = 2;
const BOX_INSET = SPACE.md + BORDER;

export function TextField({
  label,
  optional,
  aside,
  prefix = '',
  suffix = '',
  accessory,
  hint,
  error,
  large,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles(createStyles);
  const { palette, textScale } = useTheme();
  const { lineWidth } = useSurface();
  const labelId = useId();
  const [isFocused, setFocused] = useState(false);
  useAnnouncement(error && `${label}: ${error}`);

  const variant = large ? 'headline' : 'body';
  const room = lineWidth - 2 * BOX_INSET - SPACE.sm - (accessory ? SIZE.target : 0);
  const shown = prefix + (input.value || input.placeholder || '') + suffix;
  const maxSize = room / (input.multiline ? widestWordInEms(shown) : widthInEms(shown));
  const affix = (text: string): ReactNode =>
    text !== '' && (
      <Text variant={variant} tone="secondary" maxSize={maxSize} style={styles.affix} aria-hidden>
        {text}
      </Text>
    );
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      <Spread aria-hidden={!READS_VISIBLE_LABEL}>
        <Text variant="label" id={labelId}>
          {optional ? `${label} (optional)` : label}
        </Text>
        {aside ? (
          <Text variant="caption" tone="secondary">
            {aside}
          </Text>
        ) : null}
      </Spread>
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <Surface ground="tile">
          {affix(prefix)}
          <TextInput
            aria-label={label}
            aria-labelledby={READS_VISIBLE_LABEL ? labelId : undefined}
            accessibilityHint={[optional && 'Optional', note].filter(Boolean).join('. ')}
            allowFontScaling={false}
            autoComplete="off"
            // Without a return key, iOS gives its number pad no way to be put away.
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            placeholderTextColor={palette.tile.secondary}
            cursorColor={palette.tile.emphasis}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
            // A line height would push the text off centre on iOS.
            style={[
              styles.input,
              typeStyle(variant, textScale, maxSize),
              { lineHeight: undefined },
              input.multiline && GROWS_WITH_TEXT,
            ]}
            {...input}
          />
          {affix(suffix)}
          {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
        </Surface>
      </View>
      {note ? (
        <Text variant="caption" tone={error ? 'danger' : 'secondary'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = ({ palette }: Theme) =>
  StyleSheet.create({
    field: { gap: SPACE.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      paddingHorizontal: BOX_INSET - 1,
      paddingVertical: 1,
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: CORNER.field,
      backgroundColor: palette.tile.fill,
    },
    focused: {
      borderWidth: BORDER,
      paddingHorizontal: SPACE.md,
      paddingVertical: 0,
      borderColor: palette.tile.emphasis,
    },
    invalid: {
      borderWidth: BORDER,
      paddingHorizontal: SPACE.md,
      paddingVertical: 0,
      borderColor: palette.tile.danger,
    },
    affix: { flexShrink: 0 },
    accessory: { marginLeft: SPACE.xs, marginRight: BORDER - SPACE.md },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZE.button - 2 * BORDER,
      paddingHorizontal: 0,
      paddingVertical: SPACE.sm,
      color: palette.tile.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  });
