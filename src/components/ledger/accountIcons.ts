import type { AccountType } from '@/domain/model';

import type { IconName } from '../ui/Icon';

export const ACCOUNT_ICONS: Record<AccountType, IconName> = {
  '401k': 'briefcase',
  IRA: 'umbrella',
  Roth: 'sun',
  RRSP: 'briefcase',
  RRIF: 'umbrella',
  TFSA: 'sun',
  ISA: 'sun',
  Super: 'umbrella',
  Brokerage: 'trending-up',
  Cash: 'dollar-sign',
  Other: 'box',
};
