import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** A chart with its legend. A screen reader hears the summary in place of the scattered labels. */
export function Picture({ summary, children }: PropsWithChildren<{ summary: string }>): ReactNode {
  return (
    <View accessible role="img" aria-label={summary}>
      <View aria-hidden>{children}</View>
    </View>
  );
}
