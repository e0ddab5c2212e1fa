import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSave } from '@/components/ledger/useSave';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { yearOf } from '@/domain/dates';
import { dismissMinimums } from '@/domain/minimums/changes';
import { type MinimumNotice, minimumsAboveAllowance } from '@/domain/minimums/notices';
import type { Account } from '@/domain/model';
import { useAccess } from '@/providers/EntitlementProvider';
import { useFormat } from '@/providers/FormatProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

import { accountNames } from '../wording';
import { SplitNotice } from './SplitNotice';

const ABOVE_ALLOWANCE = 'Your required minimums are more than your allowance. That can happen.';

export function MinimumHomeNotice({ notice }: { notice: MinimumNotice }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const { hiddenAccounts } = useAccess();
  const format = useFormat();
  const today = useToday();
  const { save } = useSave();

  const addFigure = ({ id }: Account) => ({
    label: 'Add new figure',
    onPress: () => navigation.navigate('Minimum', { accountId: id }),
  });
  const hide = (ids: string[]) => ({
    label: 'Hide',
    onPress: () => save(dismissMinimums(ids), { message: 'Hidden from Home. The account still shows it.' }),
  });

  if (notice.kind === 'question') return <SplitNotice question={notice.question} />;
  if (notice.kind === 'newFigure') {
    return (
      <Notice
        icon="flag"
        text={`A new year has begun for ${notice.account.name}. Its required minimum needs a new figure.`}
        mainAction={addFigure(notice.account)}
        otherActions={[hide(notice.minimumIds)]}
      />
    );
  }

  const { remaining, deadline, minimums } = notice.progress;
  const stillToTake = `${format.money(remaining)} still to take from ${accountNames(notice.accounts, 'or')}`;
  const day = format.dateSeenFrom(yearOf(today), deadline);
  const shown = notice.accounts.find(({ id }) => hiddenAccounts.every((hidden) => hidden.id !== id));
  const openAccount = shown && (() => navigation.navigate('OneAccount', { id: shown.id }));

  if (notice.kind === 'overdue') {
    const [needingFigure] = notice.needingFigure;
    const request = needingFigure ? ' The new year needs a new figure too.' : '';
    return (
      <Notice
        ground="caution"
        text={`${stillToTake}. This required minimum was due by ${day}.${request}`}
        mainAction={
          needingFigure
            ? addFigure(needingFigure)
            : openAccount && { label: 'See account', onPress: openAccount }
        }
        otherActions={[hide(notice.minimumIds)]}
      />
    );
  }

  const kind = minimums.some(({ working }) => working) ? 'Required minimum, estimated' : 'Required minimum';
  return (
    <Group>
      <Row
        title={`${stillToTake} by ${day}`}
        detail={minimumsAboveAllowance(ledger, today) ? ABOVE_ALLOWANCE : kind}
        onPress={openAccount}
        highlighted
      />
    </Group>
  );
}
