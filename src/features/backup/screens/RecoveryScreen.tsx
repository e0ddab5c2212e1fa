import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { StoredLedger } from '@/db/types';
import { useFormat } from '@/providers/FormatProvider';
import { useStoredLedger } from '@/providers/LedgerProvider';

import { SalvageReport } from '../components/SalvageReport';
import { StartAgainRow } from '../components/StartAgainRow';
import { useRecovery } from '../hooks/useRecovery';

function whatHappened(stored: StoredLedger): string {
  if (stored.status === 'newer') {
    return 'A newer version of Evendraw saved your records. They are untouched. Update the app to open them.';
  }
  if (stored.status !== 'damaged') {
    return 'Your phone did not let Evendraw read your records. Nothing has been deleted. Try again, or restart the phone.';
  }
  return stored.salvage.ledger
    ? 'Some of your records are damaged. Evendraw has changed nothing.'
    : 'Your records are too damaged to open. Evendraw has changed nothing. A backup can bring them back.';
}

export function RecoveryScreen(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const stored = useStoredLedger();
  const { tryAgain, shareCopy, openIntact, isBusy } = useRecovery();
  const salvage = stored.status === 'damaged' ? stored.salvage : undefined;
  const intact = salvage?.ledger && { ...salvage, ledger: salvage.ledger };
  const lastBackupOn = intact?.ledger.plan.lastBackupOn;

  return (
    <Screen kind="tab" title="Recovery">
      <Notice icon="life-buoy" text={whatHappened(stored)} />
      {intact && <SalvageReport {...intact} />}
      <Button
        label="Try again"
        icon="refresh-cw"
        kind={salvage ? 'tonal' : 'primary'}
        busy={isBusy}
        onPress={tryAgain}
      />
      <SectionTitle title="What else you can do" />
      <Group>
        <Row
          icon="share"
          title="Share a copy"
          detail={`Keeps the ${salvage ? 'damaged' : 'stored'} records as they are. Anyone who has the file can read it.`}
          onPress={shareCopy}
        />
        {intact && (
          <Row
            icon="book-open"
            title="Open what is intact"
            detail="Carry on with the records that can still be read."
            onPress={() => openIntact(intact)}
          />
        )}
        {/* A restore sets the present data aside, which it cannot do without reading it. */}
        {stored.status !== 'unreadable' && (
          <Row
            icon="download"
            title="Restore from a backup"
            detail={
              lastBackupOn
                ? `You saved one on ${format.fullDate(lastBackupOn)}.`
                : 'Use a file that you saved earlier.'
            }
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        )}
      </Group>
      <SectionTitle title="If nothing else works" />
      <Group>
        <StartAgainRow />
      </Group>
    </Screen>
  );
}
