import type { Ledger } from '@/domain/model';
import { createMoneyFormat } from '@/domain/money/moneyFormat';
import { contentsOf } from '@/domain/restore';
import { useFormat } from '@/providers/FormatProvider';
import { useServices } from '@/providers/ServicesProvider';

export const FACTS = ['Years', 'Accounts', 'Total balance', 'Withdrawals', 'Latest withdrawal'] as const;
export type Fact = (typeof FACTS)[number];

/** What a set of records holds, in its own currency, which may not be the app's. */
export function useFacts(ledger: Ledger): Record<Fact, string> {
  const { locale } = useServices();
  const format = useFormat();
  const { firstYear, lastYear, accounts, balance, withdrawals, latestWithdrawalOn } = contentsOf(ledger);
  return {
    Years: firstYear === lastYear ? String(firstYear) : `${firstYear} to ${lastYear}`,
    Accounts: String(accounts),
    'Total balance': createMoneyFormat(locale.languageTag, ledger.plan.currency).money(balance),
    Withdrawals: String(withdrawals),
    'Latest withdrawal': latestWithdrawalOn ? format.fullDate(latestWithdrawalOn) : 'None',
  };
}
