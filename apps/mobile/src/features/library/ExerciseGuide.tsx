import type { Muscle } from '@tokkun/contract';
import type { ReactNode } from 'react';

import type { StoredExercise } from '../../db/catalogRepo';
import { Badge, Card, ListGroup, Row, Section, Stack, Text } from '../../ui';
import { equipmentListLabel, labelOf } from '../../utils/labels';
import { useCatalog } from '../data';
import { DemoVideo } from './DemoVideo';
import { ExerciseRow } from './ExerciseRow';
import { Instructions } from './Instructions';
import { MuscleMap } from './MuscleMap';
import { RecordTiles } from './RecordTiles';

const ASSISTING_LEVEL = 0.2;

interface ExerciseGuideProps {
  exercise: StoredExercise;
  /** Opens an easier or a harder version. */
  onOpen(exercise: StoredExercise): void;
}

export function ExerciseGuide({ exercise, onOpen }: ExerciseGuideProps): ReactNode {
  const { exercises } = useCatalog();
  const versions = { 'Easier version': exercise.easier, 'Harder version': exercise.harder };
  return (
    <>
      {!exercise.custom && <DemoVideo exercise={exercise} />}
      <Row gap="sm" wrap>
        <Badge label={`Builds ${labelOf(exercise.stat)}`} />
        <Badge tone="muted" label={exercise.custom ? 'Custom' : labelOf(exercise.difficulty)} />
        <Badge tone="muted" label={equipmentListLabel(exercise.equipment)} />
        {exercise.perSide && <Badge tone="muted" label="Each side" />}
        {exercise.retired && <Badge tone="muted" label="No longer in the library" />}
      </Row>
      <RecordTiles exerciseId={exercise.id} />
      <Card>
        <Instructions exercise={exercise} />
      </Card>
      <MusclesWorked muscles={exercise.muscles} />
      {Object.entries(versions).map(([title, versionId]) => {
        const version = exercises.find(({ id }) => id === versionId);
        return (
          version && (
            <Section key={title} title={title}>
              <ListGroup>
                <ExerciseRow exercise={version} onPress={onOpen} />
              </ListGroup>
            </Section>
          )
        );
      })}
    </>
  );
}

function MusclesWorked({ muscles }: { muscles: Muscle[] }): ReactNode {
  const [main, ...assisting] = muscles;
  if (!main) return null;
  return (
    <Card>
      <Row gap="sm">
        <Stack grow gap="md">
          <Stack>
            <Text variant="label">Main muscle</Text>
            <Text variant="figure" tone="accent">
              {labelOf(main)}
            </Text>
          </Stack>
          {assisting.length > 0 && (
            <Stack>
              <Text variant="label">Also works</Text>
              <Text>{assisting.map(labelOf).join('\n')}</Text>
            </Stack>
          )}
        </Stack>
        <MuscleMap
          scale={0.38}
          levels={muscles.map((muscle) => ({
            muscle,
            level: muscle === main ? 1 : ASSISTING_LEVEL,
          }))}
        />
      </Row>
    </Card>
  );
}
