import type { ReactNode } from 'react';

import { joinSuperset, noteExercise, setExerciseRest } from '../../actions/workout';
import type { LoggerExercise } from '../../queries/workout/readLogger';
import { MenuSheet, Sheet, Text } from '../../ui';
import { useCatalog } from '../data';
import { DemoSheet } from '../library';
import { ExerciseHistory } from '../progress/ExerciseHistory';
import { ChoiceGrid } from './ChoiceGrid';
import { ExerciseMenu, restLabel } from './ExerciseMenu';
import { SwapPicker } from './ExercisePickers';
import { possiblePartners, type ExerciseSheetName } from './loggerState';
import { PlatesSheet } from './PlatesSheet';
import { TextSheet } from './TextSheet';
import { useLogger, useLoggerState } from './useLogger';
import { VersionSheet } from './VersionSheet';

const REST_CHOICES = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300];

export function ExerciseSheet({ name, id }: { name: ExerciseSheetName; id: number }): ReactNode {
  const { edit, closeSheet } = useLogger();
  const catalog = useCatalog();
  const entry = useLoggerState(({ session }) => session.exercises.find((other) => other.id === id));
  if (!entry) return null;
  const exercise = catalog.exercise(entry.exerciseId);
  const sessionExerciseId = id;

  switch (name) {
    case 'menu':
      return <ExerciseMenu entry={entry} />;
    case 'rest':
      return <RestSheet entry={entry} />;
    case 'superset':
      return <SupersetSheet entry={entry} />;
    case 'version':
      return <VersionSheet entry={entry} />;
    case 'demo':
      return <DemoSheet exercise={exercise} onClose={closeSheet} />;
    case 'history':
      return (
        <Sheet title={exercise.name} onClose={closeSheet} ownScroll>
          <ExerciseHistory exercise={exercise} />
        </Sheet>
      );
    case 'swap':
      return <SwapPicker entry={entry} />;
    case 'note':
      return (
        <TextSheet
          title={exercise.name}
          kind="note"
          initial={entry.note}
          hint="Shows again the next time you do this exercise."
          onSave={(note) => edit(noteExercise, { sessionExerciseId, note })}
          onClose={closeSheet}
        />
      );
    case 'plates': {
      const nextSet = entry.sets.find((set) => !set.done) ?? entry.sets.at(-1);
      return (
        <PlatesSheet
          exercise={exercise}
          weightKg={nextSet?.weightKg ?? null}
          onClose={closeSheet}
        />
      );
    }
  }
}

function RestSheet({ entry }: { entry: LoggerExercise }): ReactNode {
  const { choose, closeSheet } = useLogger();
  return (
    <Sheet title="Rest time" onClose={closeSheet}>
      <Text tone="muted">Starts when you tick a set, and is remembered for this exercise.</Text>
      <ChoiceGrid
        label="Rest time"
        values={REST_CHOICES}
        labelOf={restLabel}
        chosen={entry.restSeconds}
        onChoose={(restSeconds) =>
          choose(setExerciseRest, { sessionExerciseId: entry.id, restSeconds })
        }
      />
    </Sheet>
  );
}

function SupersetSheet({ entry }: { entry: LoggerExercise }): ReactNode {
  const { edit, closeSheet } = useLogger();
  const catalog = useCatalog();
  const others = useLoggerState(({ session }) => possiblePartners(session.exercises, entry));
  return (
    <MenuSheet
      title="Superset with"
      onClose={closeSheet}
      items={others.map((other) => ({
        label: catalog.exercise(other.exerciseId).name,
        icon: 'link',
        onPress: () => edit(joinSuperset, { sessionExerciseId: entry.id, partnerId: other.id }),
      }))}
    />
  );
}
