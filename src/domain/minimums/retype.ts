import type { Account, AccountType, Ledger, RequiredMinimum } from '../model';
import { lawFor, periodStartFor } from './periods';

/**
 * The ledger's minimums once the account has this type. An estimate from another table is lost, and so is the
 * earlier of two figures that now fall in one period.
 */
export function minimumsAfterRetyping(
  ledger: Ledger,
  account: Account,
  type: AccountType,
): Record<'kept' | 'lost', RequiredMinimum[]> {
  if (lawFor(type) === lawFor(account.type)) return { kept: ledger.minimums, lost: [] };

  const startOf = ({ deadline }: RequiredMinimum): string => periodStartFor(type, deadline);
  const own = ledger.minimums.filter(({ accountId }) => accountId === account.id);
  const figures = own.filter(({ working }) => working === null);
  const lost = own.filter(
    (minimum) =>
      minimum.working !== null ||
      figures.some((other) => other.deadline > minimum.deadline && startOf(other) === startOf(minimum)),
  );
  const kept = ledger.minimums
    .filter((minimum) => !lost.includes(minimum))
    .map((minimum) => (own.includes(minimum) ? { ...minimum, periodStart: startOf(minimum) } : minimum));
  return { kept, lost };
}
