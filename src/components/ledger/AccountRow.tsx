import type { ReactNode } from 'react';

import { accountTypeName } from '@/domain/accounts';
import type { Account } from '@/domain/model';
import { useFormat } from '@/providers/FormatProvider';

import { Row } from '../ui/Row';
import { ICON_FOR_TYPE } from './accountIcons';

interface AccountRowProps {
  account: Pick<Account, 'name' | 'type' | 'balance'>;
  onPress?: () => void;
}

export function AccountRow({ account, onPress }: AccountRowProps): ReactNode {
  const format = useFormat();
  return (
    <Row
      title={account.name}
      detail={accountTypeName(account.type)}
      value={format.money(account.balance)}
      icon={ICON_FOR_TYPE[account.type]}
      mark={null}
      onPress={onPress}
    />
  );
}
