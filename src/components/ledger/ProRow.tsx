import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { useAccess } from '@/providers/EntitlementProvider';

import { Row, type RowProps } from '../ui/Row';

type ProRowProps = Pick<RowProps, 'title' | 'detail' | 'icon' | 'onPress'> &
  Required<ReactNavigation.RootParamList['Paywall']>;

/** A paid feature's row, or its children in the row's place. A free user gets a padlock that opens the Paywall. */
export function ProRow({ wanted, children, ...row }: PropsWithChildren<ProRowProps>): ReactNode {
  const navigation = useNavigation();
  const { isPro } = useAccess();
  if (isPro) return children ?? <Row {...row} />;
  return (
    <Row
      {...row}
      value="Pro"
      mark="lock"
      accessibilityHint="Shows the plans for Evendraw Pro"
      onPress={() => navigation.navigate('Paywall', { wanted })}
    />
  );
}
