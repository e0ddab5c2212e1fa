import type { ReactNode } from 'react';

import { Picture } from '@/components/chart/Picture';
import { Plot } from '@/components/chart/Plot';
import { PaceBadge } from '@/components/ledger/PaceBadge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { yearOf } from '@/domain/dates';
import { paceOn } from '@/domain/pace';
import type { YearProgress } from '@/domain/yearProgress';
import { useFormat } from '@/providers/FormatProvider';
import { useToday } from '@/providers/TodayProvider';

import { useMonthAxis } from '../hooks/useMonthAxis';
import { barsSummary, forecastSentence, runningTotalSummary, standingSentence } from '../wording';
import { MonthBars, MonthBarsLegend, tallestBar } from './MonthBars';
import { RunningTotalLegend, RunningTotalLines } from './RunningTotalLines';

const LINES_HEIGHT = 170;
const BARS_HEIGHT = 110;

/** The bars have a scale of their own: on the year's, a usual month would be a twelfth as tall. */
export function PaceCard({ progress }: { progress: YearProgress }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const axis = useMonthAxis(progress.months);
  const { year, allowance, withdrawn, planned } = progress;
  const highestTotal = Math.max(allowance ?? 0, withdrawn + planned);
  const highestMonth = tallestBar(progress);
  const forecast = forecastSentence(progress, format);

  return (
    <Tile>
      {year === yearOf(today) && allowance !== null && (
        <PaceBadge status={paceOn(today, allowance, withdrawn).status} />
      )}
      <Text>{standingSentence(progress, today, format)}</Text>
      <Picture summary={runningTotalSummary(progress, format)}>
        <Text variant="label">Running total</Text>
        <Plot {...axis} height={LINES_HEIGHT} highest={highestTotal} alignedWith={highestMonth}>
          {(area) => <RunningTotalLines progress={progress} {...area} />}
        </Plot>
        <RunningTotalLegend progress={progress} />
      </Picture>
      {Boolean(allowance) && (
        <Text variant="caption" tone="secondary">
          An even pace spreads the allowance equally over every day of the year.
        </Text>
      )}
      {forecast !== null && (
        <Notice
          ground={withdrawn + planned > (allowance ?? 0) ? 'caution' : 'brand'}
          icon="repeat"
          text={forecast}
        />
      )}
      {withdrawn + planned === 0 && year === yearOf(today) && (
        <Notice text="The charts fill in as you log withdrawals from Home." />
      )}
      <Picture summary={barsSummary(progress, format)}>
        <Text variant="label">Each month</Text>
        <Plot {...axis} height={BARS_HEIGHT} highest={highestMonth} alignedWith={highestTotal}>
          {(area) => <MonthBars progress={progress} {...area} />}
        </Plot>
        <MonthBarsLegend progress={progress} />
      </Picture>
    </Tile>
  );
}
