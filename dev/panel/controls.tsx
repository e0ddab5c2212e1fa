import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { darkPalette } from '@/theme/palettes';

// The panel stands outside the app's providers, so it cannot use the kit.

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={panelStyles.section}>
      <Text role="heading" aria-level={2} style={panelStyles.heading}>
        {title}
      </Text>
      <View style={panelStyles.controls}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  /** Makes it a switch. */
  isOn?: boolean;
}

export function PanelButton({ label, onPress, isOn }: PanelButtonProps): ReactNode {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      style={[panelStyles.control, isOn && panelStyles.on]}
    >
      <Text style={[panelStyles.text, isOn && panelStyles.onText]}>{label}</Text>
    </Pressable>
  );
}

const { page, inset, solid } = darkPalette;

export const panelStyles = StyleSheet.create({
  panel: { backgroundColor: page.fill },
  content: { gap: 20, paddingHorizontal: 20, paddingVertical: 56 },
  section: { gap: 8 },
  heading: { color: page.secondary, fontSize: 15, fontWeight: '600' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  control: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 12,
    backgroundColor: inset.fill,
  },
  text: { color: page.text, fontSize: 15 },
  on: { backgroundColor: solid.fill },
  onText: { color: solid.text },
});
