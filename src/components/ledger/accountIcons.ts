import type { AccountType } from '@/domain/model';

import type { IconName } from '../ui/Icon';

export const ICON_FOR_TYPE: Record<AccountType, IconName> = {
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
