import { requireAccount } from '@/domain/accounts';
import type { Ledger, PaymentDetails } from '@/domain/model';
import type { Format } from '@/providers/FormatProvider';

/** "IRA" or, for a move, "IRA to Roth". */
export function accountsOf({ accountId, movedToAccountId }: PaymentDetails, ledger: Ledger): string {
  const { name } = requireAccount(ledger, accountId);
  return movedToAccountId ? `${name} to ${requireAccount(ledger, movedToAccountId).name}` : name;
}

/** "$500.00 from IRA" or "$500.00 moved from IRA to Roth". */
export function paymentInWords(payment: PaymentDetails, ledger: Ledger, format: Format): string {
  return `${format.money(payment.amount)} ${payment.movedToAccountId ? 'moved from' : 'from'} ${accountsOf(payment, ledger)}`;
}
