import type { ReactNode } from 'react';

import { CurrencyList } from '@/components/ledger/CurrencyList';
import { useSave } from '@/components/ledger/useSave';
import { Screen } from '@/components/ui/layout/Screen';
import { useCloseScreen } from '@/components/ui/layout/useCloseScreen';
import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { Text } from '@/components/ui/Text';
import { changeCurrency } from '@/domain/money/changeCurrency';
import { requireCurrency } from '@/domain/money/currencies';
import { useFormat } from '@/providers/FormatProvider';

export function CurrencyScreen(): ReactNode {
  const close = useCloseScreen();
  const format = useFormat();
  const ask = useAsk();
  const { save } = useSave();

  const choose = async (code: string): Promise<void> => {
    if (code === format.currency) return;
    const { name } = requireCurrency(code);
    const isConfirmed = await ask({
      title: `Change to ${name}?`,
      text: `Your figures stay the same and nothing is converted.\n500 ${format.currency} becomes 500 ${code}.`,
      answers: [{ value: true, label: 'Change currency' }],
    });
    const message = `The currency is now ${name}.`;
    if (isConfirmed && (await save(changeCurrency(code, format), { message }))) close();
  };

  return (
    <Screen title="Currency">
      <Text tone="secondary">Every amount is shown in this currency. Changing it converts nothing.</Text>
      <CurrencyList value={format.currency} onChange={choose} />
    </Screen>
  );
}
