import type { LocalDate } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { readMuscleSets, type MuscleSets } from '../../queries/progress/overview';
import { Button, Card, ProgressBar, Row, Segmented, Stack, Text } from '../../ui';
import { formatCount, formatNumber } from '../../utils/format';
import { labelOf } from '../../utils/labels';
import { Loaded, useRead } from '../data';
import { MuscleMap } from '../library/MuscleMap';

/** About ten hard sets a week is a full dose for a muscle, and lights it fully. */
const FULL_WEEK_SETS = 10;
const SHOWN_AT_FIRST = 6;
const DAYS_PER_WEEK = 7;
const RANGES = [DAYS_PER_WEEK, 30].map((value) => ({ value, label: `Last ${value} days` }));

export function MusclesCard({ today }: { today: LocalDate }): ReactNode {
  const [dayCount, setDayCount] = useState(DAYS_PER_WEEK);
  return (
    <Card>
      <Text variant="label" role="heading">
        Sets by muscle
      </Text>
      <Segmented
        label="Period"
        kind="choice"
        options={RANGES}
        value={dayCount}
        onChange={setDayCount}
      />
      <Loaded read={useRead(readMuscleSets, today, dayCount)}>
        {(muscles) => <MuscleSetCounts muscles={muscles} dayCount={dayCount} />}
      </Loaded>
    </Card>
  );
}

function MuscleSetCounts({
  muscles,
  dayCount,
}: {
  muscles: MuscleSets[];
  dayCount: number;
}): ReactNode {
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? muscles : muscles.slice(0, SHOWN_AT_FIRST);
  const fullSetCount = (FULL_WEEK_SETS * dayCount) / DAYS_PER_WEEK;
  const longestBar = Math.max(fullSetCount, ...muscles.map(({ sets }) => sets));

  return (
    <>
      <MuscleMap
        levels={muscles.map(({ muscle, sets }) => ({ muscle, level: sets / fullSetCount }))}
      />
      {shown.map(({ muscle, sets }) => (
        <Row
          key={muscle}
          gap="sm"
          accessible
          role="group"
          aria-label={`${labelOf(muscle)}: ${formatCount(sets, 'set')}`}
        >
          <Text style={styles.name}>{labelOf(muscle)}</Text>
          <Stack grow>
            <ProgressBar fraction={sets / longestBar} height={6} />
          </Stack>
          <Text variant="strong" style={styles.count}>
            {formatNumber(sets)}
          </Text>
        </Row>
      ))}
      {shown.length < muscles.length && (
        <Button label="Show all muscles" variant="plain" small onPress={() => setShowAll(true)} />
      )}
      <Text variant="caption">
        {muscles.length === 0
          ? `No strength sets in the last ${dayCount} days. Muscles light up as you log them.`
          : 'Working strength sets. A muscle that only assists gets half a set.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  name: { width: '34%' },
  count: { minWidth: 34, textAlign: 'right' },
});
