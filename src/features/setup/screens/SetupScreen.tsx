import { type ReactNode, useState } from 'react';

import { defaultCurrency } from '@/domain/money/currencies';
import { FormatProvider } from '@/providers/FormatProvider';
import { useServices } from '@/providers/ServicesProvider';

import { SetupSteps } from '../components/SetupSteps';

export function SetupScreen(): ReactNode {
  const { locale } = useServices();
  const [currency, setCurrency] = useState(defaultCurrency(locale.currencyCode));
  return (
    <FormatProvider currency={currency}>
      <SetupSteps currency={currency} onChangeCurrency={setCurrency} />
    </FormatProvider>
  );
}
