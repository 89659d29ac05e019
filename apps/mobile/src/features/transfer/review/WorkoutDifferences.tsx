import type { Session } from '@tokkun/rules';
import { splitByLogging, type WorkoutChange } from '@tokkun/transfer';
import type { ReactNode } from 'react';

import {
  applyBodyWeightChoice,
  withUserMatches,
  type ImportPreview,
} from '../../../actions/transfer';
import { readSessionDetail } from '../../../queries/progress/history';
import { Stack, Text } from '../../../ui';
import { Loaded, useAccount, useCatalog, useRead, useUnit } from '../../data';
import { listDifferences } from './listDifferences';

interface WorkoutDifferencesProps {
  preview: ImportPreview;
  change: WorkoutChange;
  maxCount?: number;
}

export function WorkoutDifferences({
  preview,
  change,
  maxCount,
}: WorkoutDifferencesProps): ReactNode {
  const unit = useUnit();
  const catalog = useCatalog();
  const match = withUserMatches(useAccount(), preview.match, preview.pastMatches);
  const read = useRead(readSessionDetail, change.sessionId);

  function renderDifferences(session: Session): ReactNode {
    const storedExercises = session.exercises.map((exercise) => ({
      ...exercise,
      name: catalog.exercise(exercise.exerciseId).name,
    }));
    const fileExercises = applyBodyWeightChoice(change.workout, preview).entries.flatMap(
      (entry) => {
        const exercise = match(entry.exercise);
        const { name } = exercise ?? entry.exercise;
        return splitByLogging(entry, exercise).map((part) => ({ ...part, name }));
      },
    );
    const differences = listDifferences(
      { ...session, exercises: storedExercises },
      { ...change.workout, exercises: fileExercises },
      unit,
    );
    return differences.slice(0, maxCount).map(({ subject, stored, file }, index) => (
      <Stack key={index} accessible>
        <Text variant="strong">{subject}</Text>
        <Text tone="muted">Yours: {stored || 'none'}</Text>
        <Text tone="accent">File: {file || 'none'}</Text>
      </Stack>
    ));
  }

  return <Loaded read={read}>{(session) => session && renderDifferences(session)}</Loaded>;
}
