import { useSave } from '@/components/ledger/useSave';
import { sumOf } from '@/domain/arithmetic';
import { inOrder } from '@/domain/change';
import { countOf } from '@/domain/plural';
import { draftOf, logOccurrence, skipOccurrence } from '@/domain/regulars/changes';
import type { Occurrence } from '@/domain/regulars/schedule';
import { balancesInDoubtForBatch } from '@/domain/withdrawals/batch';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

import { useRegularQuestions } from './useRegularQuestions';
import { useWithdrawalQuestions } from './useWithdrawalQuestions';

interface Settler {
  /** Logs these due dates, except the ones to skip, as one change. */
  settle: (due: Occurrence[], isSkipped: (occurrence: Occurrence) => boolean) => Promise<boolean>;
  isSaving: boolean;
}

export function useSettleDue(): Settler {
  const { save, isSaving } = useSave();
  const { askIfHidden, askAboutBalances } = useWithdrawalQuestions();
  const { askIfLogged } = useRegularQuestions();
  const { newId } = useServices();
  const ledger = useLedger();
  const format = useFormat();
  const today = useToday();

  const settle: Settler['settle'] = async (due, isSkipped) => {
    const toLog = await askIfLogged(due.filter((occurrence) => !isSkipped(occurrence)));
    if (!toLog) return false;
    const steps = due.map((occurrence) => ({
      occurrence,
      draft: toLog.includes(occurrence) ? draftOf(occurrence, newId()) : undefined,
    }));
    const drafts = steps.flatMap(({ draft }) => draft ?? []);
    if (!(await askIfHidden(drafts.map(({ date }) => date)))) return false;
    const answer = await askAboutBalances(balancesInDoubtForBatch(ledger, today, drafts), 'new');
    if (!answer) return false;

    const skippedCount = due.length - drafts.length;
    const message = [
      drafts.length > 0 &&
        `Logged ${countOf(drafts.length, 'withdrawal')}: ${format.money(sumOf(drafts, (draft) => draft.amount))}.`,
      skippedCount > 0 && `Skipped ${countOf(skippedCount, 'withdrawal')}.`,
    ];
    const changes = steps.map(({ occurrence, draft }) =>
      draft ? logOccurrence(occurrence, draft, answer) : skipOccurrence(occurrence),
    );
    return save(inOrder(...changes), { message: message.filter(Boolean).join(' '), undoable: true });
  };

  return { settle, isSaving };
}
