import type { PropsWithChildren, ReactNode } from 'react';

import type { Services } from '@/services/types';

import { EntitlementProvider } from './EntitlementProvider';
import { FormatProvider } from './FormatProvider';
import { LedgerProvider } from './LedgerProvider';
import { LocalQueryProvider } from './LocalQueryProvider';
import { ServicesProvider } from './ServicesProvider';
import { ThemeProvider } from './ThemeProvider';
import { TodayProvider } from './TodayProvider';

/** Draws nothing until the ledger and the cached entitlement have been read. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <ServicesProvider value={services}>
      <LocalQueryProvider>
        <TodayProvider>
          <EntitlementProvider>
            <LedgerProvider>
              <FormatProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </FormatProvider>
            </LedgerProvider>
          </EntitlementProvider>
        </TodayProvider>
      </LocalQueryProvider>
    </ServicesProvider>
  );
}
