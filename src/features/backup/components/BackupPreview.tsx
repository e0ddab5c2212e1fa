import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Figure, spokenFigure } from '@/components/ui/Figure';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { Tile } from '@/components/ui/Tile';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Backup } from '@/db/backup';
import type { StoredLedger } from '@/db/types';
import { countOf } from '@/domain/plural';
import { asBackedUpOn, exceedsFreeLimits, withdrawalsLeftOut } from '@/domain/restore';
import { useEntitlement } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedgerIfReady, useStoredLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { useReplaceRecords } from '../hooks/useReplaceRecords';
import { RecordsComparison } from './RecordsComparison';
import { RecordsSummary } from './RecordsSummary';

const REPLACES: Record<StoredLedger['status'], string> = {
  ready: 'It replaces all the records on this phone. You can put them back afterwards.',
  empty: 'This phone has no records yet, so nothing is replaced.',
  damaged: 'It replaces the damaged records on this phone, and any that are intact.',
  newer: 'It replaces the records that a newer version of Evendraw saved on this phone.',
  unreadable: 'It replaces the records that this phone could not read.',
};

interface BackupPreviewProps {
  backup: Backup;
  /** An earlier restore set records aside, and only one set is kept. */
  hasEarlierRecords: boolean;
}

export function BackupPreview({
  backup: { ledger, madeOn },
  hasEarlierRecords,
  children,
}: PropsWithChildren<BackupPreviewProps>): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { isPro } = useEntitlement();
  const { status } = useStoredLedger();
  const present = useLedgerIfReady();
  const { replaceWith, isReplacing } = useReplaceRecords();
  const made = { label: 'Backup made on', value: format.fullDate(madeOn), note: REPLACES[status] };
  const leftOut = present ? withdrawalsLeftOut(present, ledger) : 0;
  useAnnouncement(spokenFigure(made));

  const restore = (): void =>
    replaceWith(asBackedUpOn(ledger, madeOn), {
      title: 'Restore this backup?',
      text: `${REPLACES[status]}${hasEarlierRecords ? ' The records from before your last restore will be deleted.' : ''}`,
      label: status === 'empty' ? 'Restore' : 'Replace my records',
      done: 'Backup restored.',
    });

  return (
    <Screen
      title="Restore from a backup"
      footer={<Button label="Restore this backup" busy={isReplacing} onPress={restore} />}
    >
      <Tile ground="brand">
        <Figure {...made} />
      </Tile>
      {leftOut > 0 && (
        <Notice
          ground="caution"
          text={`This phone has ${countOf(leftOut, 'withdrawal')} that the backup does not.`}
        />
      )}
      {present ? (
        <RecordsComparison incomingTitle="In the backup" incoming={ledger} present={present} />
      ) : (
        <RecordsSummary title="In the backup" ledger={ledger} />
      )}
      {!isPro && exceedsFreeLimits(ledger, today) && (
        <Notice text="Everything is restored and kept. Without Evendraw Pro, you see this year and up to two accounts." />
      )}
      {children}
    </Screen>
  );
}
