import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { SPACE } from '@/theme/tokens';

interface FieldsetProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Several controls that answer one question. */
export function Fieldset({ label, hint, error, children }: PropsWithChildren<FieldsetProps>): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.fieldset}>
      <Text variant="section" heading={2}>
        {label}
      </Text>
      {children}
      {(error ?? hint) ? (
        <Text variant="caption" tone={error ? 'danger' : 'secondary'}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fieldset: { gap: SPACE.xs, paddingTop: SPACE.xs },
});
