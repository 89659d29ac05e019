import type { Exercise } from '@tokkun/contract';
import { useState, type ReactNode } from 'react';

import {
  readExerciseTrend,
  RECENT_WORKOUTS,
  type TrendRange,
} from '../../queries/library/exerciseHistory';
import { Card, Segmented } from '../../ui';
import { Loaded, useRead, useUnit } from '../data';
import { TrendChart } from './TrendChart';
import { buildSeries } from './trendMetrics';

const RANGES = [
  { value: 'recent', label: `Last ${RECENT_WORKOUTS}` },
  { value: 'all', label: 'All time' },
] as const;

export function TrendCard({ exercise }: { exercise: Exercise }): ReactNode {
  const unit = useUnit();
  const [range, setRange] = useState<TrendRange | null>(null);
  const [tab, setTab] = useState<string | null>(null);

  return (
    <Loaded read={useRead(readExerciseTrend, exercise.id, range ?? 'recent')}>
      {(trend) => {
        const charts = buildSeries(trend, exercise, unit);
        const series = charts.find((chart) => chart.tab === tab) ?? charts[0];
        if (!series) return null;
        return (
          <Card>
            {charts.length > 1 && (
              <Segmented
                label="Chart"
                options={charts.map((chart) => ({ value: chart.tab, label: chart.tab }))}
                value={series.tab}
                onChange={setTab}
              />
            )}
            <TrendChart series={series} />
            {(range !== null || trend.length >= RECENT_WORKOUTS) && (
              <Segmented
                label="Range"
                kind="choice"
                options={RANGES}
                value={range ?? 'recent'}
                onChange={setRange}
              />
            )}
          </Card>
        );
      }}
    </Loaded>
  );
}
