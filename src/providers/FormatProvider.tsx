import type { PropsWithChildren, ReactNode } from 'react';

import { createDateFormat, type DateFormat } from '@/domain/dateFormat';
import { defaultCurrency } from '@/domain/money/currencies';
import { createMoneyFormat, type MoneyFormat } from '@/domain/money/moneyFormat';

import { useLedgerIfReady } from './LedgerProvider';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';

/** How this user's amounts and dates are written. */
export type Format = MoneyFormat & DateFormat;

const [FormatContext, useFormat] = createRequiredContext<Format>('The format');
export { useFormat };

/** Uses the plan's currency, unless it is given one, as in Setup. */
export function FormatProvider({ currency, children }: PropsWithChildren<{ currency?: string }>): ReactNode {
  const { locale } = useServices();
  const planCurrency = useLedgerIfReady()?.plan.currency;
  return (
    <FormatIn currency={currency ?? planCurrency ?? defaultCurrency(locale.currencyCode)}>
      {children}
    </FormatIn>
  );
}

function FormatIn({ currency, children }: PropsWithChildren<{ currency: string }>): ReactNode {
  const { locale } = useServices();
  const format = {
    ...createMoneyFormat(locale.languageTag, currency),
    ...createDateFormat(locale.regionCode),
  };
  return <FormatContext value={format}>{children}</FormatContext>;
}
