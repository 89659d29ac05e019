import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import type { WeekXp } from '../../db/xpRepo';
import { space } from '../../theme/tokens';
import { Card, Stack, Text } from '../../ui';
import { formatCount, formatDate, formatNumber } from '../../utils/format';
import { ChartFrame } from './ChartFrame';

/** Keeps the axis sensible before there is much to draw. */
const LOWEST_CEILING = 200;

export function WeeklyXpCard({ weeks }: { weeks: WeekXp[] }): ReactNode {
  const thisWeek = weeks.length - 1;
  const [chosen, setChosen] = useState(thisWeek);
  const bars = weeks.map((week) => ({ ...week, label: formatDate(week.weekStart, 'D MMM') }));
  const most = Math.max(...weeks.map(({ xp }) => xp));
  const week = bars[chosen];
  if (!week) return null;

  const sources = compact([
    formatCount(week.sessions, 'workout'),
    week.rewardXp > 0 && `${formatNumber(week.rewardXp)} XP from rewards`,
  ]);
  return (
    <Card gap="xs" style={styles.card}>
      <Stack aria-live="polite">
        <Text variant="label" role="heading">
          Weekly XP · {chosen === thisWeek ? 'this week' : `from ${week.label}`}
        </Text>
        <Text variant="heading" tone="accent">
          {formatNumber(week.xp)} XP
        </Text>
        <Text variant="caption">
          {most > 0 ? sources.join(' · ') : 'Your next workout starts this chart.'}
        </Text>
      </Stack>
      <ChartFrame>
        {(frame) => (
          <BarChart
            {...frame}
            data={bars}
            xKey="label"
            yKey="xp"
            yDomain={{ min: 0, max: Math.max(most, LOWEST_CEILING), nice: true }}
            yTickCount={3}
            formatYLabel={formatNumber}
            barRadius={4}

            selectedBar={most > 0 ? { dataIndex: chosen, seriesKey: 'xp' } : undefined}
            selectionAnimation={false}
            interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => setChosen(dataIndex) }}
            accessibilityLabel={`XP by week. ${bars.map(({ label, xp }) => `${label}: ${xp}`).join(', ')}`}
          />
        )}
      </ChartFrame>
    </Card>
  );
}

// The chart keeps its own margin under the dates.
const styles = StyleSheet.create({ card: { paddingBottom: space.xs } });
