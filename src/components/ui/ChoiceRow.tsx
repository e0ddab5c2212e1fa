import type { ReactNode } from 'react';

import { Row, type RowProps } from './Row';

interface ChoiceRowProps extends Pick<RowProps, 'title' | 'detail' | 'value' | 'icon'> {
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

const MARKS = {
  radio: { on: 'check-circle', off: 'circle' },
  checkbox: { on: 'check-square', off: 'square' },
} as const;

export function ChoiceRow({ checked, ...row }: ChoiceRowProps): ReactNode {
  return (
    <Row
      {...row}
      aria-checked={checked}
      mark={MARKS[row.role][checked ? 'on' : 'off']}
      highlighted={checked}
    />
  );
}
