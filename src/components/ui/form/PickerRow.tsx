import { type ReactNode, useState } from 'react';

import { ChoiceRow } from '../ChoiceRow';
import { Group } from '../Group';
import type { IconName } from '../Icon';
import { Sheet } from '../overlay/Sheet';
import { Row } from '../Row';

export interface PickerOption<Value> {
  value: Value;
  title: string;
  detail?: string;
  icon?: IconName;
}

interface PickerRowProps<Value> {
  label: string;
  icon: IconName;
  options: PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the present choice and opens the others in a sheet. */
export function PickerRow<Value extends string | number | null>({
  label,
  icon,
  options,
  value,
  onChange,
}: PickerRowProps<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const choose = (choice: Value): void => {
    setOpen(false);
    onChange(choice);
  };
  return (
    <>
      <Row
        title={label}
        icon={icon}
        detail={[chosen?.title, chosen?.detail].filter(Boolean).join(' · ')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Group radioLabel={label}>
            {options.map(({ value: choice, ...option }) => (
              <ChoiceRow
                key={String(choice)}
                role="radio"
                {...option}
                checked={choice === value}
                onPress={() => choose(choice)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
