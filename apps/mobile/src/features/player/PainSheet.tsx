import { JOINTS, type Joint } from '@tokkun/contract';
import { useState, type ReactNode } from 'react';

import { addLimit } from '../../actions/plan';
import { skipExercise, swapSessionExercise } from '../../actions/workout';
import { readPainOptions, type PainOptions } from '../../queries/workout/readAlternatives';
import type { LoggerExercise } from '../../queries/workout/readLogger';
import { Button, Card, Checkbox, ListGroup, ListRow, Row, Sheet, Stack, Text } from '../../ui';
import { useAccount, useCatalog, useTask } from '../data';
import { ExercisePoster } from '../library';
import { useLogger } from '../logger/useLogger';
import { LIMIT_LABELS } from '../plan/fitWording';

const PAIN_ADVICE =
  'Stop this exercise. If the pain is sharp or lasts, see a doctor. With chest pain or dizziness, stop training and get help now.';

export function PainSheet({ entry }: { entry: LoggerExercise }): ReactNode {
  const account = useAccount();
  const logger = useLogger();
  const exercise = useCatalog().exercise(entry.exerciseId);
  const [options, setOptions] = useState<PainOptions | null>(null);
  const selectJoint = useTask(async (joint: Joint) =>
    setOptions(await readPainOptions(account, logger.getState().session, exercise, joint)),
  );

  if (options) return <SubstituteSheet entry={entry} {...options} />;
  return (
    <Sheet title="Where does it hurt?" onClose={logger.closeSheet}>
      <Text tone="muted">{PAIN_ADVICE}</Text>
      <ListGroup>
        {JOINTS.map((joint) => (
          <ListRow key={joint} title={LIMIT_LABELS[joint]} onPress={() => selectJoint.run(joint)} />
        ))}
        <ListRow
          title="Somewhere else"
          subtitle="Skip this exercise"
          onPress={() => logger.choose(skipExercise, entry)}
        />
      </ListGroup>
    </Sheet>
  );
}

function SubstituteSheet({
  entry,
  joint,
  substitute,
  isKnownLimit,
}: PainOptions & { entry: LoggerExercise }): ReactNode {
  const { choose, closeSheet } = useLogger();
  const [remembersLimit, setRemembersLimit] = useState(false);
  const jointName = LIMIT_LABELS[joint].toLowerCase();

  /** Skips the exercise if `exerciseId` is null. */
  const replaceExercise = (exerciseId: string | null): unknown =>
    choose(async (account) => {
      if (remembersLimit) await addLimit(account, joint);
      if (exerciseId === null) await skipExercise(account, entry);
      else await swapSessionExercise(account, { sessionExerciseId: entry.id, exerciseId });
    });

  return (
    <Sheet
      title={`Spare your ${jointName}`}
      onClose={closeSheet}
      footer={
        <>
          {substitute && (
            <Button label="Do this instead" onPress={() => replaceExercise(substitute.id)} />
          )}
          <Button
            label="Skip this exercise"
            variant={substitute ? 'secondary' : 'primary'}
            onPress={() => replaceExercise(null)}
          />
        </>
      }
    >
      {substitute ? (
        <Card padding="md">
          <Row gap="md">
            <ExercisePoster exercise={substitute} size={88} />
            <Stack grow gap="xs">
              <Text variant="subtitle">{substitute.name}</Text>
              <Text tone="muted">{substitute.cue}</Text>
            </Stack>
          </Row>
        </Card>
      ) : (
        <Text tone="muted">
          Nothing similar spares your {jointName}, so leave this one out today.
        </Text>
      )}
      {!isKnownLimit && (
        <Checkbox
          label={`Always go easy on my ${jointName}`}
          checked={remembersLimit}
          onChange={setRemembersLimit}
        />
      )}
      {remembersLimit && (
        <Text variant="caption">
          Your plan changes from the next workout. You can undo this in Training settings.
        </Text>
      )}
    </Sheet>
  );
}
