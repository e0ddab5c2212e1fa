import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/layout/Screen';
import { Row } from '@/components/ui/Row';
import { useLedgerActions, useLedgerIfReady } from '@/providers/LedgerProvider';

import { BackupPreview } from '../components/BackupPreview';
import { PutBackSection } from '../components/PutBackSection';
import { useChosenBackup } from '../hooks/useChosenBackup';

export function RestoreBackupScreen(): ReactNode {
  const actions = useLedgerActions();
  const present = useLedgerIfReady();
  const { backup, choose, isReading } = useChosenBackup();
  // Dropped on leaving the screen, which every restore does.
  const { data: earlier } = useQuery({
    queryKey: ['replaced'],
    queryFn: () => actions.loadReplaced(),
    gcTime: 0,
  });

  if (backup) {
    return (
      <BackupPreview backup={backup} hasEarlierRecords={Boolean(earlier)}>
        <Button label="Choose another file" kind="tonal" busy={isReading} onPress={choose} />
      </BackupPreview>
    );
  }
  return (
    <Screen
      title="Restore from a backup"
      footer={<Button label="Choose a file" icon="folder" busy={isReading} onPress={choose} />}
    >
      <Group>
        <Row
          icon="file-text"
          title="Find your backup"
          detail="Look for “evendraw-backup” and the date it was made."
        />
        <Row
          icon="mail"
          title="Is it in an email?"
          detail="Open the email and save the attached file to this phone first."
        />
        <Row
          icon="eye"
          title="Look before you restore"
          detail="You will see what the file holds. Nothing changes until you agree."
        />
      </Group>
      {earlier && present && <PutBackSection earlier={earlier} present={present} />}
    </Screen>
  );
}
