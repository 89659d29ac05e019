import type { Mission } from '@tokkun/contract';
import { formatSeconds } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Row, Sheet, Stack, Text } from '../../ui';
import { useCatalog } from '../data';
import { StartButton } from '../home/StartButton';
import { ExercisePoster } from '../library';
import { MissionWorth, type MissionProps } from './MissionCard';

export function MissionSheet({
  mission,
  isBossDefeated,
  onClose,
}: MissionProps & { onClose(): void }): ReactNode {
  return (
    <Sheet
      title={mission.name}
      onClose={onClose}
      footer={<StartButton source={{ kind: 'mission', missionId: mission.id }} />}
    >
      <Text tone="muted">{mission.summary}</Text>
      <MissionWorth mission={mission} isBossDefeated={isBossDefeated} />
      {mission.steps.map((step, index) => (
        <Step key={index} {...step} />
      ))}
    </Sheet>
  );
}

function Step({ exerciseId, sets, seconds }: Mission['steps'][number]): ReactNode {
  const exercise = useCatalog().exercise(exerciseId);
  const rounds = exercise.perSide ? sets / 2 : sets;
  return (
    <Row accessible gap="md">
      <ExercisePoster exercise={exercise} size={44} />
      <Stack grow>
        <Text variant="strong">{exercise.name}</Text>
        <Text variant="caption">
          {rounds > 1 && `${rounds} × `}
          {formatSeconds(seconds)}
          {exercise.perSide && ' each side'}
        </Text>
      </Stack>
    </Row>
  );
}
