import { MEASUREMENT_NAMES, getMeasurementScale } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';

import type { BodyTrend } from '../../queries/body/readBody';
import { colors } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { formatNumber, formatShortDate } from '../../utils/format';
import { useUnit } from '../data';
import { ChartDates, ChartFrame } from '../progress/ChartFrame';

/** Room above and below the values, so that a small wobble does not fill the chart. */
const MARGIN_SHARE = 0.01;

export function BodyChart({ kind, points }: Pick<BodyTrend, 'kind' | 'points'>): ReactNode {
  const { accent } = usePalette();
  const { toDisplayed, format } = getMeasurementScale(kind, useUnit());
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;
  const data = points.map(({ day, value, trend }) => ({
    time: new Date(day),
    value: toDisplayed(value),
    trend: toDisplayed(trend),
  }));
  const values = data.flatMap(({ value, trend }) => [value, trend]);
  const [from, to] = [first, last].map(
    ({ day, trend }) => `${format(trend)} on ${formatShortDate(day)}`,
  );

  return (
    <>
      <ChartFrame>
        {(frame) => (
          <LineChart
            {...frame}
            data={data}
            xKey="time"
            series={[
              {
                yKey: 'value',
                color: colors.muted,
                strokeOpacity: 0,
                dot: { radius: points.length > 40 ? 2 : 3.5, fill: colors.muted, strokeWidth: 0 },
              },
              { yKey: 'trend', color: accent, strokeWidth: 3, dot: false },
            ]}
            yDomain={{
              min: Math.min(...values) * (1 - MARGIN_SHARE),
              max: Math.max(...values) * (1 + MARGIN_SHARE),
              nice: true,
            }}
            formatYLabel={formatNumber}
            labelStrategy="hide"
            legend={false}
            showHorizontalGridLines
            accessibilityLabel={`${MEASUREMENT_NAMES[kind]} trend chart, from ${from} to ${to}`}
          />
        )}
      </ChartFrame>
      <ChartDates firstDay={first.day} lastDay={last.day} />
    </>
  );
}
