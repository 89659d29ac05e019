import { MEASUREMENT_NAMES, getMeasurementScale, isFastLoss } from '@tokkun/rules';
import type { MeasurementKind } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { readBodyTrend } from '../../queries/body/readBody';
import type { BodySummary } from '../../queries/body/summary';
import { Card, Notice, Row, Segmented, Stack, Text } from '../../ui';
import { formatShortDate } from '../../utils/format';
import { Loaded, useRead, useUnit } from '../data';
import { BodyChart } from './BodyChart';
import { GoalCard } from './GoalCard';
import { MEASURING_TIPS, describeRate } from './wording';

const ALL_DAYS = 0;
const RANGES = [
  { value: 30, label: '1 mo', spokenLabel: '1 month' },
  { value: 91, label: '3 mo', spokenLabel: '3 months' },
  { value: 365, label: 'Year' },
  { value: ALL_DAYS, label: 'All' },
];

/** One measurement's trend, chart and goal. */
export function BodyTrendSection({ kind }: { kind: MeasurementKind }): ReactNode {
  const [dayCount, setDayCount] = useState(91);
  return (
    <Loaded read={useRead(readBodyTrend, kind, dayCount === ALL_DAYS ? null : dayCount)}>
      {(body) =>
        body ? (
          <>
            <Card gap="sm">
              <TrendHeadline summary={body} />
              {body.points.length > 1 && (
                <>
                  <BodyChart kind={body.kind} points={body.points} />
                  <Segmented
                    label="Range"
                    kind="choice"
                    options={RANGES}
                    value={dayCount}
                    onChange={setDayCount}
                  />
                  <Text variant="caption">Dots are your entries. The line is the trend.</Text>
                </>
              )}
              {body.rate && isFastLoss(body.kind, body.trend, body.rate) && (
                <Text>
                  That is over 1% of your weight a week. Slower is easier to keep up, and spares
                  muscle. If it goes on, or you didn’t plan it, talk to a doctor.
                </Text>
              )}
            </Card>
            <GoalCard body={body} />
          </>
        ) : (
          <Notice
            icon={kind === 'weight' ? 'scale-outline' : 'body-outline'}
            title="No entries yet"
            message={`${MEASURING_TIPS[kind]} It’s optional, and has no effect on the game.`}
          />
        )
      }
    </Loaded>
  );
}

export function TrendHeadline({ summary }: { summary: BodySummary }): ReactNode {
  const unit = useUnit();
  const { kind, trend, latest, rate } = summary;
  return (
    <Stack>
      <Text variant="label">{MEASUREMENT_NAMES[kind]} trend</Text>
      <Row gap="sm" align="baseline" wrap>
        <Text variant="heading" tone="accent">
          {getMeasurementScale(kind, unit).format(trend)}
        </Text>
        <Text variant="caption">{formatShortDate(latest.day)}</Text>
      </Row>
      <Text tone={rate ? 'text' : 'muted'}>
        {describeRate(summary, unit)}
        {rate && <Text tone="muted"> since {formatShortDate(rate.firstDay)}</Text>}
      </Text>
    </Stack>
  );
}
