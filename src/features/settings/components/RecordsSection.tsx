import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ProRow } from '@/components/ledger/ProRow';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';

import { Section } from './Section';

export function RecordsSection(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { lastBackupOn } = useLedger().plan;
  return (
    <Section title="Your records">
      <ProRow
        wanted="history"
        icon="clock"
        title="History"
        detail="Year by year"
        onPress={() => navigation.navigate('History')}
      />
      <ProRow
        wanted="reports"
        icon="file-text"
        title="Reports"
        detail="PDF and tax export"
        onPress={() => navigation.navigate('Reports')}
      />
      <Row
        icon="upload"
        title="Save a backup"
        detail={lastBackupOn ? `Last made ${format.fullDate(lastBackupOn)}` : 'None made yet'}
        onPress={() => navigation.navigate('Backup')}
      />
      <Row
        icon="download"
        title="Restore from a backup"
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </Section>
  );
}
