import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSave } from '@/components/ledger/useSave';
import { type PickerOption, PickerRow } from '@/components/ui/form/PickerRow';
import { Row } from '@/components/ui/Row';
import type { TextScale } from '@/domain/model';
import { requireCurrency } from '@/domain/money/currencies';
import { setPreferences } from '@/domain/preferences';
import { useLedger } from '@/providers/LedgerProvider';

import { Section } from './Section';

const TEXT_SIZES: PickerOption<TextScale>[] = [
  { value: 1, title: 'Normal' },
  { value: 1.2, title: 'Large' },
  { value: 1.4, title: 'Largest' },
];

export function DisplaySection(): ReactNode {
  const navigation = useNavigation();
  const { currency, textScale } = useLedger().plan;
  const { save } = useSave();
  return (
    <Section title="Display">
      <PickerRow
        icon="type"
        label="Text size"
        options={TEXT_SIZES}
        value={textScale}
        onChange={(scale) => save(setPreferences({ textScale: scale }))}
      />
      <Row
        icon="globe"
        title="Currency"
        detail={`${requireCurrency(currency).name} (${currency})`}
        onPress={() => navigation.navigate('Currency')}
      />
    </Section>
  );
}
