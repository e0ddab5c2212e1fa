import { type ReactNode, useState } from 'react';

import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { Text } from '@/components/ui/Text';

import { PastResults } from '../components/PastResults';
import { PastFields, SharedFields, SteadyFields } from '../components/ScenarioFields';
import { SteadyResults } from '../components/SteadyResults';
import { useScenario } from '../hooks/useScenario';

const VIEWS = [
  { value: 'steady', title: 'Steady growth' },
  { value: 'past', title: 'In the past' },
] as const;

export function RateLabScreen(): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('steady');
  const [startYear, setStartYear] = useState<number>();
  const { form, rates, steady, past } = useScenario();
  const results =
    view === 'steady'
      ? steady && <SteadyResults rates={rates} {...steady} />
      : past && <PastResults rates={rates} {...past} chosenYear={startYear} onChooseYear={setStartYear} />;

  return (
    <Screen kind="tab" title="Rate Lab">
      <Chips label="Kind of estimate" options={VIEWS} value={view} onChange={setView} />
      <SharedFields form={form} />
      {view === 'steady' ? <SteadyFields form={form} /> : <PastFields form={form} />}
      {results && rates.length > 0 ? (
        results
      ) : (
        <EmptyState
          icon="sliders"
          title="No estimate yet"
          text={
            results
              ? 'Enter a rate above to see how long your savings might last.'
              : 'Check the marked field above.'
          }
        />
      )}
      <Text variant="caption" tone="secondary">
        Estimates only. This is not financial advice.
      </Text>
    </Screen>
  );
}
