import { type ReactNode, useState } from 'react';

import { OpeningSplitDialog } from '@/components/ledger/OpeningSplitDialog';
import { Notice } from '@/components/ui/Notice';
import { requireAccount } from '@/domain/accounts';
import type { OpeningQuestion } from '@/domain/withdrawals/openingTotals';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

/** Stands in for a minimum's progress until the user has said how much of an opening total falls in its period. */
export function SplitNotice({ question }: { question: OpeningQuestion }): ReactNode {
  const format = useFormat();
  const { name } = requireAccount(useLedger(), question.entry.accountId);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Notice
        icon="help-circle"
        text={`The minimum for ${name} needs one answer: how much have you taken since ${format.dayAndMonth(question.since)}?`}
        mainAction={{ label: 'Answer', onPress: () => setAsking(true) }}
      />
      {isAsking && <OpeningSplitDialog question={question} onClose={() => setAsking(false)} />}
    </>
  );
}
