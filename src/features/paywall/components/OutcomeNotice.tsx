import type { ComponentProps, ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { STORE_UNREACHABLE } from '@/services/billing/types';

import type { Outcome } from '../hooks/usePurchase';

const NOTICES: Record<Exclude<Outcome, 'purchased'>, ComponentProps<typeof Notice>> = {
  cancelled: { text: 'The purchase was cancelled. You have not been charged.' },
  pending: {
    ground: 'caution',
    icon: 'clock',
    text: 'Your payment is waiting for approval. Pro will start by itself, so there is no need to buy again.',
  },
  refused: {
    ground: 'danger',
    text: 'The store refused this purchase. Check the payment method in your store account, then try again.',
  },
  unverified: {
    ground: 'danger',
    text: 'The store could not confirm this purchase. If you were charged, tap Restore.',
  },
  unreachable: { ground: 'danger', text: STORE_UNREACHABLE },
};

export function OutcomeNotice({ outcome }: { outcome: Outcome | undefined }): ReactNode {
  return outcome && outcome !== 'purchased' && <Notice announced {...NOTICES[outcome]} />;
}
