import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSave } from '@/components/ledger/useSave';
import { Notice } from '@/components/ui/Notice';
import { dismissBackupSuggestion } from '@/domain/preferences';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

/** Home's suggestion to save a backup. */
export function BackupNotice(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { lastBackupOn } = useLedger().plan;
  const { save } = useSave();
  const atRisk = lastBackupOn ? `changes since ${format.fullDate(lastBackupOn)}` : 'records';
  return (
    <Notice
      icon="save"
      text={`If you lose this phone, you could lose your ${atRisk}.`}
      mainAction={{ label: 'Save a backup', onPress: () => navigation.navigate('Backup') }}
      otherActions={[{ label: 'Not now', onPress: () => save(dismissBackupSuggestion) }]}
    />
  );
}
