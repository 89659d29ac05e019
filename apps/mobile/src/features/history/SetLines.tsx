import { formatSet, setNumbers, type SessionExercise } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, layout, radius } from '../../theme/tokens';
import { Row, Stack, Text } from '../../ui';
import { useUnit } from '../data';
import { SET_TAG_LABELS } from '../logger/setTags';
import { PaceText } from '../progress/PaceText';

interface SetLinesProps {
  exercise: Pick<SessionExercise, 'exerciseId' | 'sets' | 'logging' | 'note'>;
}

/** The sets and the note of one exercise in a finished workout. */
export function SetLines({
  exercise: { exerciseId, sets, logging, note },
}: SetLinesProps): ReactNode {
  const unit = useUnit();
  const numbers = setNumbers(sets);
  return (
    <Stack gap="xs">
      {sets.map((set, index) => (
        <Row key={set.id} gap="md">
          <Text tone={set.warmUp ? 'flame' : 'muted'} center style={styles.number}>
            {set.warmUp ? 'W' : numbers[index]}
          </Text>
          <Stack grow>
            <Text>{formatSet(set, logging, unit)}</Text>
            {logging === 'time-distance' && <PaceText exerciseId={exerciseId} set={set} />}
          </Stack>
          {set.warmUp && <Text variant="caption">Warm-up</Text>}
          {set.tag && <Text variant="caption">{SET_TAG_LABELS[set.tag].name}</Text>}
          {set.effort !== null && <Text variant="caption">RPE {set.effort}</Text>}
        </Row>
      ))}
      {note !== '' && <Text tone="muted">{note}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: layout.touch,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
});
