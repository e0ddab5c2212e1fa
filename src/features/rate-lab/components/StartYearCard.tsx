import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { Money, Rate } from '@/domain/model';
import { FIRST_MARKET_YEAR, LAST_MARKET_YEAR, type Replay } from '@/domain/rateLab/replay';
import { useFormat } from '@/providers/FormatProvider';
import { useServices } from '@/providers/ServicesProvider';
import { SIZE, SPACE } from '@/theme/tokens';

import { periodOutcome } from '../wording';
import { BalanceChart } from './BalanceChart';
import { StartYearStrip, StripLegend } from './StartYearStrip';

export interface StartYearChoice {
  chosenYear: number | undefined;
  onChooseYear: (year: number) => void;
}

interface StartYearCardProps extends StartYearChoice {
  replays: (Replay & { rate: Rate })[];
  base: Money;
  years: number;
}

/** Every start year at a glance, and one of them in full. It opens on a hard one. */
export function StartYearCard({
  replays,
  base,
  years,
  chosenYear,
  onChooseYear,
}: StartYearCardProps): ReactNode {
  const format = useFormat();
  const { screenReader } = useServices();
  const lastYear = LAST_MARKET_YEAR - years + 1;
  const hardest = (replays.find(({ worst }) => !worst.lasted) ?? replays[0])?.worst;
  const year = Math.min(lastYear, chosenYear ?? hardest?.startYear ?? lastYear);

  const startingIn = (startYear: number) =>
    replays.flatMap(({ rate, periods, shortYears }) =>
      periods
        .filter((period) => period.startYear === startYear)
        .map((period) => ({
          rate,
          shortYears,
          title: format.percent(rate),
          outcome: periodOutcome(period, base, format),
          // What was too little for a full withdrawal is taken all the same.
          balances: period.lasted ? period.balances : [...period.balances.slice(0, -1), 0],
        })),
    );
  const spoken = (startYear: number): string =>
    [
      `Starting in ${startYear}.`,
      ...startingIn(startYear).map(({ title, outcome }) => `${title}: ${outcome}.`),
    ].join(' ');
  const choose = (startYear: number): void => {
    onChooseYear(startYear);
    screenReader.announce(spoken(startYear));
  };
  const series = startingIn(year);

  return (
    <Tile>
      <View style={styles.stepper}>
        <IconButton
          label="Previous start year"
          icon="chevron-left"
          repeats
          ground="inset"
          disabled={year === FIRST_MARKET_YEAR}
          onPress={() => choose(year - 1)}
        />
        <Surface narrowerBy={2 * (SIZE.target + SPACE.sm)}>
          <Text variant="section" heading={2} centred>{`Starting in ${year}`}</Text>
        </Surface>
        <IconButton
          label="Next start year"
          icon="chevron-right"
          repeats
          ground="inset"
          disabled={year === lastYear}
          onPress={() => choose(year + 1)}
        />
      </View>
      <View>
        {series.map(({ rate, title, outcome, shortYears }) => (
          <StartYearStrip
            key={rate}
            title={title}
            outcome={outcome}
            shortYears={shortYears}
            year={year}
            lastYear={lastYear}
            onChoose={choose}
          />
        ))}
        <StripLegend lastYear={lastYear} />
      </View>
      <View>
        <Text variant="label">Balance in today’s money</Text>
        <BalanceChart
          base={base}
          series={series}
          years={years}
          startYear={year}
          summary={`Chart of the balance. ${spoken(year)}`}
        />
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
});
