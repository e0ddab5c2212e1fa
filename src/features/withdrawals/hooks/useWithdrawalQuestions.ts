import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { findAccount, requireAccount } from '@/domain/accounts';
import { spanInWords } from '@/domain/dateFormat';
import { isWithin, yearOf } from '@/domain/dates';
import type { CalendarDate, Money, PaymentDetails, Withdrawal } from '@/domain/model';
import type { BalanceAnswer } from '@/domain/withdrawals/balanceEffects';
import type { BalanceDoubt, WithdrawalDraft } from '@/domain/withdrawals/changes';
import {
  type OpeningPart,
  openingSpan,
  openingTotalAround,
  partsOfOpeningTotals,
} from '@/domain/withdrawals/openingTotals';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

/** Each asks only when it applies, and resolves undefined if the user backs out. */
interface WithdrawalQuestions {
  askIfSpending: <Entry extends PaymentDetails>(
    payment: Entry,
    earlier: PaymentDetails,
  ) => Promise<Entry | undefined>;
  askIfHidden: (dates: CalendarDate[], cancelLabel?: string) => Promise<true | undefined>;
  /** The parts to take out of opening totals. There is no draft when the entry is being deleted. */
  askIfInOpeningTotal: (draft?: WithdrawalDraft, saved?: Withdrawal) => Promise<OpeningPart[] | undefined>;
  askAboutBalances: (doubts: BalanceDoubt[], subject: 'new' | 'change') => Promise<BalanceAnswer | undefined>;
}

const BALANCE_WORDING = {
  new: {
    title: 'Is it already out of the balance?',
    hint: 'If this money had left by then, it is already taken out.',
    leave: 'Already taken out',
    change: 'Take it out now',
  },
  change: {
    title: 'Change the balance too?',
    hint: 'If what you typed was right, leave it.',
    leave: 'Leave the balance',
    change: 'Change the balance',
  },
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

    async askIfHidden(dates, cancelLabel) {
      const hidden = dates.filter((date) => !isWithin(date, access.dates));
      const [first] = hidden;
      if (!first) return true;
      const isOne = hidden.length === 1;
      return ask({
        title: isOne
          ? `${dates.length > 1 ? 'One' : 'This'} date is in ${yearOf(first)}`
          : `${hidden.length} dates are before this year`,
        text: isOne
          ? `That withdrawal counts in ${yearOf(first)}. It will be kept but hidden: you cannot see or change it without Pro.`
          : 'Each withdrawal counts in its own year. They will be kept but hidden: you cannot see or change them without Pro.',
        answers: [{ value: true, label: 'Save anyway' }],
        cancelLabel,
      });
    },

    async askIfInOpeningTotal(draft, saved) {
      const parts = partsOfOpeningTotals(ledger, saved, draft);
      const totals = parts.flatMap((part) => {
        const total = openingTotalAround(ledger, part);
        return total
          ? { total, name: requireAccount(ledger, total.accountId).name, after: total.amount - part.amount }
          : [];
      });
      if (totals.length === 0) return [];
      const standing = totals.map(
        ({ total, name }) =>
          `${name} has a total of ${format.money(total.amount)} taken from ${spanInWords(openingSpan(total), format.dayAndMonth)}.`,
      );
      const results = totals.map(
        ({ name, after }) =>
          `${totals.length > 1 ? `The total for ${name}` : 'That total'} goes to ${format.money(after)}`,
      );
      return ask({
        title: 'Is it part of what you had already taken?',
        text: standing.join(' '),
        answers: [
          { value: parts, label: 'Yes, it is part of that', detail: results.join('. ') },
          { value: [], label: 'No, it is extra', detail: 'The total stays as it is', kind: 'tonal' },
        ],
      });
    },

    async askAboutBalances(doubts, subject) {
      if (doubts.length === 0) return 'change';
      const { title, hint, leave, change } = BALANCE_WORDING[subject];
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
        text: `You typed the balance of ${typed.join(' and of ')}. ${hint}`,
        answers: [
          { value: 'leave', label: leave, detail: result((doubt) => doubt.ifLeft), kind: 'tonal' },
          { value: 'change', label: change, detail: result((doubt) => doubt.ifChanged), kind: 'tonal' },
        ],
      });
    },
  };
}
