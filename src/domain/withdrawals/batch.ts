import { sumOf } from '../arithmetic';
import type { CalendarDate, Ledger } from '../model';
import { sidesOf } from './balanceEffects';
import { type BalanceDoubt, balancesInDoubt, type WithdrawalDraft } from './changes';

/** The balances to ask about for new entries logged together. Those dated after the balance was typed come off it either way. */
export function balancesInDoubtForBatch(
  ledger: Ledger,
  today: CalendarDate,
  drafts: WithdrawalDraft[],
): BalanceDoubt[] {
  const sides = drafts.flatMap((draft) =>
    sidesOf({ ...draft, debited: true, credited: true, opening: null }),
  );
  const doubts = drafts.flatMap((draft) => balancesInDoubt(ledger, today, draft.id, draft));
  return ledger.accounts.flatMap((account) => {
    const own = doubts.filter((doubt) => doubt.account === account);
    if (own.length === 0) return [];
    const ifChanged =
      account.balance + sumOf(sides, (side) => (side.accountId === account.id ? side.change : 0));
    return { account, ifChanged, ifLeft: ifChanged - sumOf(own, (doubt) => doubt.ifChanged - doubt.ifLeft) };
  });
}
