import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { accountTypeName } from '@/domain/accounts';
import { useLedger } from '@/providers/LedgerProvider';

export function ArchivedAccounts(): ReactNode {
  const navigation = useNavigation();
  const archived = useLedger().accounts.filter((account) => account.archived);
  if (archived.length === 0) return null;

  return (
    <>
      <SectionTitle title="Archived" />
      <Group>
        {archived.map(({ id, name, type }) => (
          <Row
            key={id}
            title={name}
            detail={accountTypeName(type)}
            icon="archive"
            accessibilityHint="Opens it to look at or restore"
            onPress={() => navigation.navigate('OneAccount', { id })}
          />
        ))}
      </Group>
    </>
  );
}
