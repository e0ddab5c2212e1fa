import { requireConsistent } from '@/db/format/crossChecks';
import { accessTo } from '@/domain/access';
import { homeNotice } from '@/domain/homeNotice';

import { figuresOn } from '../../test/ledgers';
import { SAMPLES } from './samples';

const due = (remaining) => ({ minimum: { kind: 'due', progress: { remaining } } });

const HOME = {
  'Free, first year': { left: 13_250_00, notice: undefined },
  'Pro, United States': { left: 4_400_00, notice: due(5_000_00) },
  'Free, Canada': { left: 14_840_00, notice: due(16_830_60) },
  'Pro, Australia': { left: 15_200_00, notice: { minimum: { kind: 'newFigure' } } },
};

test.each(SAMPLES)('$name opens on the Home that it is meant to show', ({ name, today, isPro, build }) => {
  const ledger = build();
  requireConsistent(ledger);
  const notice = homeNotice(ledger, accessTo(ledger, isPro, today), today);
  expect({ left: figuresOn(ledger, today).left, notice }).toMatchObject(HOME[name]);
});
