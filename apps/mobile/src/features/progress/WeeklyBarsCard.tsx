import type { LocalDate } from '@tokkun/rules';
import findLastIndex from 'lodash/findLastIndex';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { space } from '../../theme/tokens';
import { Card, Stack, Text } from '../../ui';
import { formatDate, formatNumber } from '../../utils/format';
import { ChartFrame } from './ChartFrame';

/** Counted back from the newest bar. The library counts from the oldest, and leaves that one bare. */
const LABEL_INTERVAL = 3;
/** Light enough to stay visible when the library dims the unselected bars. */
const SHORTFALL_COLOR = '#5B6577';

interface WeekBar {
  weekStart: LocalDate;
  value: number;
  /** The bar continues in grey up to this. */
  target?: number;
  headline: string;
  caption: string;
}

interface WeeklyBarsCardProps {
  title: string;
  /** Names the values for screen readers. */
  valueName: string;
  /** Oldest first, and ending with this week. */
  weeks: WeekBar[];
  /** Keeps the axis sensible before there is much to draw. */
  minAxisMax: number;
}

/** Opens on the newest week that has a value, so that a Monday does not open on zero. */
export function WeeklyBarsCard({
  title,
  valueName,
  weeks,
  minAxisMax,
}: WeeklyBarsCardProps): ReactNode {
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const lastIndex = weeks.length - 1;
  const lastActiveIndex = findLastIndex(weeks, ({ value }) => value > 0);
  const index = tappedIndex ?? (lastActiveIndex < 0 ? lastIndex : lastActiveIndex);
  const week = weeks[index];
  if (!week) return null;

  const bars = weeks.map(({ weekStart, value, target = 0 }) => ({
    label: formatDate(weekStart, 'D MMM'),
    value,
    shortfall: Math.max(0, target - value),
  }));
  const weekName = ['this week', 'last week'][lastIndex - index] ?? `from ${bars[index]?.label}`;
  const axisMax = Math.max(minAxisMax, ...bars.map(({ value, shortfall }) => value + shortfall));
  return (
    <Card role="group" aria-label={title} gap="xs" style={styles.card}>
      <Stack aria-live="polite">
        <Text variant="label" role="heading">
          {title} · {weekName}
        </Text>
        <Text variant="heading" tone="accent">
          {week.headline}
        </Text>
        <Text variant="caption">{week.caption}</Text>
      </Stack>
      <ChartFrame>
        {(frame) => (
          <BarChart
            {...frame}
            data={bars}
            xKey="label"
            mode="stacked"
            series={[{ yKey: 'value' }, { yKey: 'shortfall', color: SHORTFALL_COLOR }]}
            legend={false}
            yDomain={{ min: 0, max: axisMax, nice: true }}
            yTickCount={3}
            formatYLabel={(value) => (Number.isInteger(value) ? formatNumber(value) : '')}
            labelStrategy="show"
            formatXLabel={(label, barIndex) =>
              (lastIndex - barIndex) % LABEL_INTERVAL === 0 ? String(label) : ''
            }
            barRadius={4}
            selectedBar={week.value > 0 ? { dataIndex: index, seriesKey: 'value' } : undefined}
            selectionAnimation={false}
            interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => setTappedIndex(dataIndex) }}
            accessibilityLabel={`${valueName} by week. ${bars.map(({ label, value }) => `${label}: ${value}`).join(', ')}`}
          />
        )}
      </ChartFrame>
    </Card>
  );
}

// The chart keeps its own margin under the dates.
const styles = StyleSheet.create({ card: { paddingBottom: space.xs } });
