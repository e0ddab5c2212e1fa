import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const WORDING = {
  history: { title: 'Other years are kept but hidden', text: 'Evendraw Pro shows every year.' },
  accounts: { title: 'Kept but hidden', text: 'Evendraw Pro shows every account.' },
  reports: { title: 'Reports are part of Evendraw Pro', text: 'All your records are kept.' },
  plan: { title: 'Part of Evendraw Pro', text: 'Work out your allowance from an amount that you choose.' },
};

/** Stands in for a paid screen's content when Pro ends while it is on show. */
export function NeedsPro({ wanted }: { wanted: keyof typeof WORDING }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState icon="lock" {...WORDING[wanted]} />
      <Button label="See Evendraw Pro" onPress={() => navigation.navigate('Paywall', { wanted })} />
    </>
  );
}
