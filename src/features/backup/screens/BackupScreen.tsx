import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

import { RecordsSummary } from '../components/RecordsSummary';
import { useSaveBackup } from '../hooks/useSaveBackup';

export function BackupScreen(): ReactNode {
  const format = useFormat();
  const ledger = useLedger();
  const { lastBackupOn } = ledger.plan;
  const { saveBackup, isBusy } = useSaveBackup();

  return (
    <Screen
      title="Save a backup"
      footer={<Button label="Save the file" icon="share" busy={isBusy} onPress={saveBackup} />}
    >
      <Tile ground="brand">
        <Figure label="Last backup" value={lastBackupOn ? format.fullDate(lastBackupOn) : 'None yet'} />
      </Tile>
      <RecordsSummary
        title="What the file holds"
        ledger={ledger}
        shown={['Years', 'Accounts', 'Withdrawals']}
      />
      <Text variant="caption" tone="secondary">
        Every record and setting is in it. Purchases stay with your app store account.
      </Text>
      <Group>
        <Row
          icon="upload-cloud"
          title="Where to keep it"
          detail="Save it to a cloud drive or email it to yourself, so that you still have it if this phone is lost."
        />
      </Group>
      <Notice ground="caution" icon="eye" text="It has no password. Anyone who has the file can read it." />
    </Screen>
  );
}
