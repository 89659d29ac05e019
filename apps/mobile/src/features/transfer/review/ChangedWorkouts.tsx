import type { WorkoutChange } from '@tokkun/transfer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../../theme/tokens';
import { Button, Section, Stack, Text } from '../../../ui';
import { formatCount } from '../../../utils/format';
import { formatNonBreakingDate } from '../formatNonBreakingDate';
import { LongList } from '../LongList';
import { BinaryChoice } from './BinaryChoice';
import type { ReviewSectionProps } from './reviewProps';
import { WorkoutDifferences } from './WorkoutDifferences';

export function ChangedWorkouts({ preview, onChange }: ReviewSectionProps): ReactNode {
  const { changed } = preview.reconciliation;
  const { takenSessionIds } = preview.choices;
  if (changed.length === 0) return null;
  const takesAll = takenSessionIds.size === changed.length;

  function setTaken(changes: readonly WorkoutChange[], isTaken: boolean): void {
    const ids = new Set(takenSessionIds);
    for (const { sessionId } of changes) {
      if (isTaken) ids.add(sessionId);
      else ids.delete(sessionId);
    }
    onChange({ takenSessionIds: ids });
  }

  function renderChange(change: WorkoutChange): ReactNode {
    const title = `${change.workout.name} · ${formatNonBreakingDate(change.workout.day)}`;
    return (
      <Stack key={change.sessionId} gap="sm" style={styles.change}>
        <Text variant="subtitle">{title}</Text>
        <WorkoutDifferences preview={preview} change={change} />
        <BinaryChoice
          label={title}
          noLabel="Keep mine"
          yesLabel="Take the file’s"
          value={takenSessionIds.has(change.sessionId)}
          onChange={(isTaken) => setTaken([change], isTaken)}
        />
      </Stack>
    );
  }

  return (
    <Section
      title={`${formatCount(changed.length, 'workout')} changed`}
      right={
        changed.length > 1 && (
          <Button
            label={takesAll ? 'Keep all mine' : 'Take all'}
            variant="plain"
            small
            onPress={() => setTaken(changed, !takesAll)}
          />
        )
      }
    >
      <LongList items={changed} plural="workouts" renderRow={renderChange} />
    </Section>
  );
}

const styles = StyleSheet.create({ change: { padding: space.lg } });
