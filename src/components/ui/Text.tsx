import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';
import type { TextTone } from '@/theme/palettes';
import {
  SMALLEST_FITTED_SIZE,
  type TextVariant,
  typeStyle,
  widestWordInEms,
  widthInEms,
} from '@/theme/typography';

import { useSurface } from './Surface';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  centred?: boolean;
  heading?: 1 | 2;
  /** The size at which it stops growing. */
  maxSize?: number;
  /** A short phrase that shrinks a little, where it would have wrapped. */
  oneLine?: boolean;
  ref?: Ref<NativeText>;
}

const MOST_SHRINKAGE = 0.6;

/** Pass one string: an amount or word too wide for the line then shrinks, where it would have been split. */
export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  heading,
  maxSize,
  oneLine,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const { textScale } = useTheme();
  const { ground, lineWidth } = useSurface();
  const wanted = typeStyle(variant, textScale, maxSize);
  const text = typeof children === 'string' ? children : '';
  const shrinksWhole = oneLine || !text.includes(' ');
  const type = shrinksWhole
    ? typeStyle(variant, textScale, fittedSize(text, wanted.fontSize, lineWidth))
    : wanted;
  return (
    <NativeText
      // The theme has already applied the phone's text size.
      allowFontScaling={false}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[type, { color: ground[tone], textAlign: centred ? 'center' : 'left', flexShrink: 1 }, style]}
      {...rest}
    >
      {shrinksWhole ? children : withWideWordsShrunk(text, type.fontSize, lineWidth)}
    </NativeText>
  );
}

/** The size that keeps a phrase on one line or, if that is too small, keeps each of its words whole. */
function fittedSize(text: string, fontSize: number, lineWidth: number): number {
  const onOneLine = lineWidth / widthInEms(text);
  return Math.min(
    fontSize,
    onOneLine >= fontSize * MOST_SHRINKAGE ? onOneLine : lineWidth / widestWordInEms(text),
  );
}

function withWideWordsShrunk(text: string, fontSize: number, lineWidth: number): ReactNode {
  const emsPerLine = lineWidth / fontSize;
  const isTooWide = (word: string): boolean => word.length > emsPerLine && widthInEms(word) > emsPerLine;
  const words = text.split(/([ \n])/);
  if (fontSize <= SMALLEST_FITTED_SIZE || !words.some(isTooWide)) return text;

  return words.map((word, index) => {
    if (!isTooWide(word)) return word;
    const fitted = Math.max(SMALLEST_FITTED_SIZE, Math.floor(lineWidth / widthInEms(word)));
    return (
      <NativeText key={index} allowFontScaling={false} style={{ fontSize: fitted }}>
        {word}
      </NativeText>
    );
  });
}
