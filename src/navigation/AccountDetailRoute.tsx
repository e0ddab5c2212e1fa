import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AccountDetailScreen } from '@/features/accounts/screens/AccountDetailScreen';
import { MinimumSection } from '@/features/minimums/components/MinimumSection';

import type { StackRoutes } from './routes';

export function AccountDetailRoute({ route }: StaticScreenProps<StackRoutes['AccountDetail']>): ReactNode {
  const { id } = route.params;
  return <AccountDetailScreen id={id} minimumSection={<MinimumSection accountId={id} />} />;
}
