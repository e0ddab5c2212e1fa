import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { countOf } from '@/domain/plural';

interface UnloggedNoticeProps {
  count: number;
  year: number;
  onReview: () => void;
}

export function UnloggedNotice({ count, year, onReview }: UnloggedNoticeProps): ReactNode {
  return (
    <Notice
      ground="caution"
      icon="repeat"
      text={`You have ${countOf(count, 'regular withdrawal')} from before ${year} still to log, so this year’s allowance may be too high.`}
      mainAction={{ label: 'Review', onPress: onReview }}
    />
  );
}
