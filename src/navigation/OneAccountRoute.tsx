import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OneAccountScreen } from '@/features/accounts/screens/OneAccountScreen';
import { MinimumSection } from '@/features/minimums/components/MinimumSection';

import type { StackRoutes } from './routes';

export function OneAccountRoute({ route }: StaticScreenProps<StackRoutes['OneAccount']>): ReactNode {
  const { id } = route.params;
  return <OneAccountScreen id={id} minimumSection={<MinimumSection accountId={id} />} />;
}
