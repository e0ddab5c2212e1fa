import type { ReactNode } from 'react';

import type { PaceStatus } from '@/domain/pace';

import { Pill } from '../ui/Pill';

const LOOKS = {
  Ahead: { icon: 'chevrons-right', ground: 'brand' },
  'On pace': { icon: 'check', ground: 'brand' },
  Behind: { icon: 'alert-triangle', ground: 'caution' },
} as const;

/** "Behind" is easily misread, so show `paceSentence` with it. */
export function PaceBadge({ status }: { status: PaceStatus }): ReactNode {
  return <Pill label={status} {...LOOKS[status]} />;
}
