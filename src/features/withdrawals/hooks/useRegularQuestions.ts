import { useAsk } from '@/components/ui/overlay/QuestionHost';
import { yearOf } from '@/domain/dates';
import type { CalendarDate, PaymentDetails } from '@/domain/model';
import { dueDateLike, entryLike, isSamePayment } from '@/domain/regulars/matching';
import { FREQUENCY_NAMES, type Occurrence } from '@/domain/regulars/schedule';
import type { WithdrawalDraft } from '@/domain/withdrawals/changes';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { paymentInWords } from '../wording';
import type { FormSubject } from './useFormSubject';

/** Each asks only when it applies, and resolves undefined if the user backs out. */
interface RegularQuestions {
  /** The due date that this entry settles, or null for none. */
  askIfRegular: (draft: WithdrawalDraft, subject: FormSubject) => Promise<Occurrence | null | undefined>;
  /** Whether an edit also applies to the regular withdrawal that the entry is one of. */
  askAboutLaterOnes: (draft: WithdrawalDraft, subject: FormSubject) => Promise<boolean | undefined>;
  /** Which of these due dates are still to be logged. */
  askIfLogged: (due: Occurrence[]) => Promise<Occurrence[] | undefined>;
}

export function useRegularQuestions(): RegularQuestions {
  const ask = useAsk();
  const ledger = useLedger();
  const format = useFormat();
  const thisYear = yearOf(useToday());
  const describe = (payment: PaymentDetails): string => paymentInWords(payment, ledger, format);
  const withTax = (payment: PaymentDetails): string =>
    `${describe(payment)}${payment.taxWithheld > 0 ? ` (${format.money(payment.taxWithheld)} tax)` : ''}`;
  const day = (date: CalendarDate): string => format.dateSeenFrom(thisYear, date);

  return {
    async askIfRegular(draft, { saved, occurrence }) {
      if (occurrence) return occurrence;
      const due = dueDateLike(ledger.regulars, draft);
      if (!due || (saved && dueDateLike([due.regular], saved))) return null;
      return ask({
        title: 'Is this your regular withdrawal?',
        text: `${withTax(due.regular)} is planned for ${day(due.date)}.`,
        answers: [
          { value: due, label: 'Yes, it is that one', detail: 'It counts once' },
          {
            value: null,
            label: 'No, it is an extra one',
            detail: 'The regular one stays planned',
            kind: 'tonal',
          },
        ],
      });
    },

    async askAboutLaterOnes(draft, { start, repeatsAs }) {
      const isAs = (other: PaymentDetails): boolean =>
        isSamePayment(draft, other) && draft.taxWithheld === other.taxWithheld;
      if (!repeatsAs || isAs(start) || isAs(repeatsAs)) return false;
      return ask({
        title: 'Change the later ones too?',
        text: `${withTax(repeatsAs)} repeats ${FREQUENCY_NAMES[repeatsAs.frequency].toLowerCase()}. Others that you have already logged stay as they are.`,
        answers: [
          { value: true, label: 'Change later ones too', kind: 'tonal' },
          { value: false, label: 'Only this one', kind: 'tonal' },
        ],
      });
    },

    async askIfLogged(due) {
      const entries = due.flatMap((occurrence) => entryLike(ledger, occurrence) ?? []);
      const [first] = entries;
      if (!first) return due;
      const them = entries.length > 1 ? 'those' : 'that one';
      const others = entries.length > 1 ? `, and ${entries.length - 1} more of these` : '';
      return ask({
        title: 'Already logged?',
        text: `Your records already have ${describe(first)} on ${day(first.date)}${others}.`,
        answers: [
          { value: due.filter((occurrence) => !entryLike(ledger, occurrence)), label: `Yes, skip ${them}` },
          { value: due, label: `No, log ${them} too`, kind: 'tonal' },
        ],
      });
    },
  };
}
