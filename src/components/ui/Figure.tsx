import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TextTone } from '@/theme/palettes';

import { Text } from './Text';

export interface FigureProps {
  label: string;
  value: string;
  note?: string;
  variant?: 'headline' | 'title' | 'figure' | 'section';
  tone?: TextTone;
}

export function spokenFigure({ label, value, note }: FigureProps): string {
  return [label, value, note].filter(Boolean).join(', ');
}

/** A labelled amount. A screen reader hears it as one phrase: "Allowance, $20,000.00". */
export function Figure(props: FigureProps): ReactNode {
  return (
    <View accessible role="group" aria-label={spokenFigure(props)}>
      <FigureText {...props} />
    </View>
  );
}

export function FigureText({ label, value, note, variant = 'figure', tone }: FigureProps): ReactNode {
  return (
    <>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant={variant} tone={tone}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      ) : null}
    </>
  );
}
