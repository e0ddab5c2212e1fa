import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { useChartType } from '@/components/chart/ChartText';
import { DotKey, Legend, LegendKey, SWATCH } from '@/components/chart/Legend';
import { Dot, Trace } from '@/components/chart/marks';
import { Picture } from '@/components/chart/Picture';
import { linearScale, type Scale } from '@/components/chart/scales';
import { TimeAxis } from '@/components/chart/TimeAxis';
import { Spread } from '@/components/ui/layout/Spread';
import { useSurface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { FIRST_MARKET_YEAR, runsOf } from '@/domain/rateLab/replay';
import { SPACE } from '@/theme/tokens';

import { shortYearsSentence } from '../wording';

interface StartYearStripProps {
  title: string;
  /** How the chosen year turned out. */
  outcome: string;
  shortYears: number[];
  year: number;
  lastYear: number;
  onChoose: (year: number) => void;
}

const HEIGHT = 40;
// A year that ran short stands taller, so that it differs by more than its colour.
const SHORT_HEIGHT = 22;
const LASTED_HEIGHT = 6;

function useYearScale(lastYear: number): { x: Scale; yearAt: Scale } {
  const years = [FIRST_MARKET_YEAR - 0.5, lastYear + 0.5] as const;
  const across = [SPACE.sm, useSurface().lineWidth - SPACE.sm] as const;
  return { x: linearScale(years, across), yearAt: linearScale(across, years) };
}

/** One rate's start years. A tap anywhere on it chooses the year under the finger. */
export function StartYearStrip({
  title,
  outcome,
  shortYears,
  year,
  lastYear,
  onChoose,
}: StartYearStripProps): ReactNode {
  const { ground, lineWidth } = useSurface();
  const { x, yearAt } = useYearScale(lastYear);
  const band = (from: number, to: number, height: number): string =>
    `M${x(from - 0.5)} ${(SHORT_HEIGHT - height) / 2}H${x(to + 0.5)}v${height}H${x(from - 0.5)}Z`;
  const chooseTouched = ({ nativeEvent }: GestureResponderEvent): void =>
    onChoose(Math.max(FIRST_MARKET_YEAR, Math.min(lastYear, Math.round(yearAt(nativeEvent.locationX)))));

  return (
    <View onStartShouldSetResponder={() => true} onResponderRelease={chooseTouched} style={styles.strip}>
      <Picture summary={`${title} from ${year}: ${outcome}. ${shortYearsSentence(shortYears)}`}>
        <Spread style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone={shortYears.includes(year) ? 'danger' : 'secondary'}>
            {outcome}
          </Text>
        </Spread>
        <Svg width={lineWidth} height={HEIGHT}>
          <Path d={band(FIRST_MARKET_YEAR, lastYear, LASTED_HEIGHT)} fill={ground.emphasis} />
          <Trace
            points={[
              [x(year), SHORT_HEIGHT / 2],
              [x(year), HEIGHT - SPACE.sm],
            ]}
            pen={{ pattern: 'hairline', color: ground.text }}
          />
          {runsOf(shortYears).map(({ from, to }) => (
            <Path key={from} d={band(from, to, SHORT_HEIGHT)} fill={ground.danger} />
          ))}
          <Dot at={[x(year), HEIGHT - SPACE.sm]} />
        </Svg>
      </Picture>
    </View>
  );
}

export function StripLegend({ lastYear }: { lastYear: number }): ReactNode {
  const { ground, lineWidth } = useSurface();
  const { lineHeight } = useChartType();
  const { x } = useYearScale(lastYear);
  const labellings = [[1900, 1925, 1950], [1925], []].map((between) =>
    [FIRST_MARKET_YEAR, ...between, lastYear].map((at) => ({ at, text: String(at) })),
  );
  return (
    <View aria-hidden style={styles.legend}>
      <Svg width={lineWidth} height={lineHeight + SPACE.xs}>
        <TimeAxis labellings={labellings} x={x} top={0} />
      </Svg>
      <Legend>
        <LegendKey label="Lasted">
          <Rect
            y={(SWATCH - LASTED_HEIGHT) / 2}
            width={SWATCH}
            height={LASTED_HEIGHT}
            fill={ground.emphasis}
          />
        </LegendKey>
        <LegendKey label="Ran short" width={LASTED_HEIGHT}>
          <Rect width={LASTED_HEIGHT} height={SWATCH} fill={ground.danger} />
        </LegendKey>
        <DotKey label="Tap a year" />
      </Legend>
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch is measured from the view that it lands on, which must be the strip and none of its parts.
  strip: { pointerEvents: 'box-only', paddingBottom: SPACE.xs },
  words: { paddingBottom: SPACE.xs },
  legend: { gap: SPACE.xs },
});
