import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Theme, useStyles } from '@/providers/ThemeProvider';
import { CORNER } from '@/theme/tokens';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch: the platform's own is smaller than a thumb. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const toggle = (
    <View style={[styles.track, isOn && styles.trackOn, row.disabled && styles.disabled]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      mark={null}
      accessory={toggle}
    />
  );
}

const createStyles = ({ palette }: Theme) =>
  StyleSheet.create({
    track: {
      width: 52,
      // Yoga ignores the basis of a line's only flexible child, and the switch would then never wrap.
      flexShrink: 1,
      padding: 2,
      borderRadius: CORNER.pill,
      borderWidth: 2,
      borderColor: palette.outline,
      backgroundColor: palette.inset.fill,
    },
    trackOn: { alignItems: 'flex-end', borderColor: palette.solid.fill, backgroundColor: palette.solid.fill },
    thumb: { width: 24, height: 24, borderRadius: CORNER.pill, backgroundColor: palette.outline },
    thumbOn: { backgroundColor: palette.solid.text },
    disabled: { opacity: 0.4 },
  });
