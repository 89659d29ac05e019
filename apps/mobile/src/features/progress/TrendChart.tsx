import { useState, type ReactNode } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';

import { RECENT_WORKOUTS } from '../../queries/library/exerciseHistory';
import { Row, Stack, Text } from '../../ui';
import { formatShortDate } from '../../utils/format';
import { ChartDates, ChartFrame } from './ChartFrame';
import { compressGaps } from './compressGaps';
import type { Series } from './trendMetrics';

export function TrendChart({ series }: { series: Series }): ReactNode {
  const [tapped, setTapped] = useState<number | null>(null);
  const positions = compressGaps(series.points.map(({ startedAt }) => startedAt));
  const points = series.points.map((point, index) => ({
    ...point,
    time: new Date(positions[index] ?? 0),
    date: formatShortDate(point.day),
  }));
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;
  const chosen = points.find(({ startedAt }) => startedAt === tapped) ?? last;
  const values = points.map(({ value }) => value);

  return (
    <Stack gap="xs">
      <Stack aria-live="polite">
        <Text variant="label">{series.title}</Text>
        <Row gap="sm" align="baseline" wrap>
          <Text variant="heading" tone="accent">
            {chosen.text}
          </Text>
          <Text variant="caption">{chosen.date}</Text>
        </Row>
      </Stack>
      {first === last ? (
        <Text tone="muted">Log it once more to see the trend.</Text>
      ) : (
        <>
          <ChartFrame>
            {(frame) => (
              <LineChart
                {...frame}
                data={points}
                xKey="time"
                yKey="value"
                yDomain={{
                  min: Math.min(...values) * 0.95,
                  max: Math.max(...values, 1) * 1.02,
                  nice: true,
                }}
                formatYLabel={series.formatAxis}
                labelStrategy="hide"
                area
                showHorizontalGridLines
                showDots={points.length <= RECENT_WORKOUTS}
                selectedIndex={points.indexOf(chosen)}
                interaction={{
                  mode: 'tap',
                  onSelect: ({ raw }) => setTapped(raw?.startedAt ?? null),
                }}
                accessibilityLabel={`${series.title} chart, from ${first.text} on ${first.date} to ${last.text} on ${last.date}`}
              />
            )}
          </ChartFrame>
          <ChartDates firstDay={first.day} lastDay={last.day} />
        </>
      )}
    </Stack>
  );
}
