import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** While `when` holds, what is inside is out of reach of touch, keyboards and screen readers. */
export function Inert({ when, ...rest }: ViewProps & { when: boolean }): ReactNode {
  // A view that is sometimes flattened would remount the native screens inside it.
  return (
    <View
      collapsable={false}
      aria-hidden={when}
      {...{ inert: when }}
      {...rest}
      style={[rest.style, when && { pointerEvents: 'none' }]}
    />
  );
}
