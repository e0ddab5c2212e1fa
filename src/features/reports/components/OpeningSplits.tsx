import { type ReactNode, useState } from 'react';

import { OpeningSplitDialog } from '@/components/ledger/OpeningSplitDialog';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { requireAccount } from '@/domain/accounts';
import type { DateSpan } from '@/domain/dates';
import { splitsOf } from '@/domain/reports/report';
import type { OpeningQuestion } from '@/domain/withdrawals/openingTotals';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

/** A row for each opening total that the period splits. Answered ones stay, so that a mistake can be mended. */
export function OpeningSplits({ period }: { period: DateSpan }): ReactNode {
  const ledger = useLedger();
  const format = useFormat();
  const [asked, setAsked] = useState<OpeningQuestion>();
  const questions = splitsOf(ledger, period);
  if (questions.length === 0) return null;

  return (
    <>
      <Group>
        {questions.map((question) => {
          const { entry, since } = question;
          const answer = entry.opening?.takenSince[since];
          const part = `of ${format.money(entry.amount)} was taken on or after ${format.dayAndMonth(since)}`;
          return (
            <Row
              key={entry.id}
              title={requireAccount(ledger, entry.accountId).name}
              detail={answer === undefined ? `How much ${part}?` : `${format.money(answer)} ${part}`}
              icon={answer === undefined ? 'help-circle' : 'check'}
              onPress={() => setAsked(question)}
            />
          );
        })}
      </Group>
      {asked && <OpeningSplitDialog question={asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}
