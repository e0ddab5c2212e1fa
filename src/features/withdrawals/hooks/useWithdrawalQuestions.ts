import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { findAccount } from '@/domain/accounts';
import { isWithin, yearOf } from '@/domain/dates';
import type { CalendarDate, Money, PaymentDetails } from '@/domain/model';
import type { BalanceAnswer } from '@/domain/withdrawals/balanceEffects';
import type { BalanceDoubt } from '@/domain/withdrawals/changes';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

/** Each asks only when it applies, and resolves undefined if the user backs out. */
interface WithdrawalQuestions {
  askIfSpending: <Entry extends PaymentDetails>(
    payment: Entry,
    earlier: PaymentDetails,
  ) => Promise<Entry | undefined>;
  askIfHidden: (date: CalendarDate) => Promise<true | undefined>;
  askAboutBalances: (doubts: BalanceDoubt[], subject: 'new' | 'change') => Promise<BalanceAnswer | undefined>;
}

const BALANCE_WORDING = {
  new: { title: 'Is it already out of the balance?', leave: 'Already taken out', change: 'Take it out now' },
  change: { title: 'Change the balance too?', leave: 'Leave the balance', change: 'Change the balance' },
};

export function useWithdrawalQuestions(): WithdrawalQuestions {
  const ask = useAsk();
  const ledger = useLedger();
  const access = useAccess();
  const format = useFormat();

  return {
    async askIfSpending(payment, earlier) {
      const destination = findAccount(ledger, payment.movedToAccountId);
      if (destination?.type !== 'Cash' || destination.id === earlier.movedToAccountId) return payment;
      return ask({
        title: 'Is this money to spend?',
        text: `${destination.name} is a cash account. Money to spend counts against your allowance.`,
        answers: [
          {
            value: { ...payment, movedToAccountId: null },
            label: 'Yes, to spend',
            detail: 'An ordinary withdrawal',
          },
          {
            value: payment,
            label: 'No, still savings',
            detail: `Added to ${destination.name}`,
            kind: 'tonal',
          },
        ],
      });
    },

    async askIfHidden(date) {
      if (isWithin(date, access.dates)) return true;
      return ask({
        title: `This date is in ${yearOf(date)}`,
        text: `The withdrawal will be kept but hidden, because the free version shows only this year. It counts in ${yearOf(date)}.`,
        answers: [{ value: true, label: 'Save anyway' }],
      });
    },

    async askAboutBalances(doubts, subject) {
      if (doubts.length === 0) return 'change';
      const { title, leave, change } = BALANCE_WORDING[subject];
      const typed = doubts.map(
        ({ account }) => `${account.name} on ${format.fullDate(account.balanceTypedOn)}`,
      );
      const result = (balanceOf: (doubt: BalanceDoubt) => Money): string =>
        doubts
          .map((doubt) => {
            const verb = balanceOf(doubt) === doubt.account.balance ? 'stays at' : 'goes to';
            return `${doubt.account.name} ${verb} ${format.money(balanceOf(doubt))}`;
          })
          .join(', ');
      return ask({
        title,
        text: `You typed the balance of ${typed.join(' and of ')}. It may already allow for this.`,
        answers: [
          { value: 'leave', label: leave, detail: result((doubt) => doubt.ifLeft), kind: 'tonal' },
          { value: 'change', label: change, detail: result((doubt) => doubt.ifChanged), kind: 'tonal' },
        ],
      });
    },
  };
}
