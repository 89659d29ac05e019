import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MuscleSets } from '../../queries/progress/overview';
import { Button, Card, ProgressBar, Row, Stack, Text } from '../../ui';
import { formatCount, formatNumber } from '../../utils/format';
import { labelOf } from '../../utils/labels';
import { MuscleMap } from '../library/MuscleMap';

/** About ten hard sets a week is a full dose for a muscle, and lights it fully. */
const FULL_WEEK_SETS = 10;
const SHOWN_AT_FIRST = 6;

export function WeekMusclesCard({ muscles }: { muscles: MuscleSets[] }): ReactNode {
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? muscles : muscles.slice(0, SHOWN_AT_FIRST);
  const longestBar = Math.max(FULL_WEEK_SETS, ...muscles.map(({ sets }) => sets));

  return (
    <Card>
      <Text variant="label" role="heading">
        Sets by muscle · this week
      </Text>
      <MuscleMap
        levels={muscles.map(({ muscle, sets }) => ({ muscle, level: sets / FULL_WEEK_SETS }))}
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
          ? 'Muscles light up here as you log strength sets this week.'
          : 'Working strength sets. A muscle that only assists gets half a set.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { width: '34%' },
  count: { minWidth: 34, textAlign: 'right' },
});
