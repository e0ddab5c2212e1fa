import type { ReactNode } from 'react';

import { homeNotice } from '@/domain/homeNotice';
import { BackupNotice } from '@/features/backup/components/BackupNotice';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { MinimumHomeNotice } from '@/features/minimums/components/MinimumHomeNotice';
import { DueNotice } from '@/features/withdrawals/components/DueNotice';
import { NewYearNotice } from '@/features/year-plan/components/NewYearNotice';
import { useAccess } from '@/providers/EntitlementProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useToday } from '@/providers/TodayProvider';

export function HomeRoute(): ReactNode {
  return <HomeScreen notice={<CurrentNotice />} />;
}

function CurrentNotice(): ReactNode {
  const notice = homeNotice(useLedger(), useAccess(), useToday());
  switch (notice?.about) {
    case 'newYear':
      return <NewYearNotice balancesOn={notice.balancesOn} />;
    case 'regulars':
      return <DueNotice due={notice.due} />;
    case 'minimum':
      return <MinimumHomeNotice notice={notice.minimum} />;
    case 'backup':
      return <BackupNotice />;
    default:
      return null;
  }
}
