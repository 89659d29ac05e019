import { getSupersetLabels } from '@tokkun/rules';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { addSet } from '../../actions/workout';
import { colors, radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { Badge, Card, Icon, IconButton, Row, Text, Touchable } from '../../ui';
import { useCatalog, useUnit } from '../data';
import { AdviceLine, NoteLine } from './CardLines';
import { ExerciseHeading } from './ExerciseHeading';
import { LiveSet } from './LiveSet';
import { SetColumns } from './SetColumns';
import { useLogger, useLoggerState } from './useLogger';

/** Below this width the columns need the margins' room. */
const NARROW_PHONE = 360;

export const ExerciseCard = memo(function ExerciseCard({ id }: { id: number }): ReactNode {
  const logger = useLogger();
  const unit = useUnit();
  const catalog = useCatalog();
  const { accent } = usePalette();
  const gutter = useWindowDimensions().width < NARROW_PHONE ? 'sm' : 'md';
  // Holds the sets' ids and not their values, so that a tick does not draw the card again.
  const card = useLoggerState(({ session: { exercises } }) => {
    const entry = exercises.find((exercise) => exercise.id === id);
    if (!entry) return null;
    const { sets, ...rest } = entry;
    const supersetLabel =
      entry.superset === null ? null : getSupersetLabels(exercises)[exercises.indexOf(entry)];
    return { ...rest, supersetLabel, setIds: sets.map((set) => set.id) };
  });
  if (!card) return null;
  const exercise = catalog.exercise(card.exerciseId);
  const lastSetId = card.setIds.at(-1);

  return (
    <Card
      role="group"
      aria-label={exercise.name}
      gap="sm"
      padding={gutter}
      style={[
        styles.card,
        { marginHorizontal: space[gutter] },
        !!card.supersetLabel && { borderColor: accent },
      ]}
    >
      {card.supersetLabel && (
        <Row>
          <Badge icon="link" label={card.supersetLabel} />
        </Row>
      )}
      <ExerciseHeading
        id={id}
        exercise={exercise}
        target={card.target}
        restSeconds={card.restSeconds}
      />
      {card.advice && <AdviceLine id={id} advice={card.advice} />}
      {card.note !== '' && (
        <NoteLine
          note={card.note}
          onPress={() => logger.show({ of: 'exercise', name: 'note', id })}
        />
      )}
      {lastSetId !== undefined && <SetColumns live logging={card.logging} unit={unit} />}
      {card.setIds.map((setId) => (
        <LiveSet key={setId} sessionExerciseId={id} setId={setId} />
      ))}
      <Row gap="sm">
        {lastSetId !== undefined && (
          <IconButton
            icon="remove"
            label="Remove last set"
            tone="muted"
            onPress={() => logger.remove({ kind: 'set', id: lastSetId })}
            style={styles.dashed}
          />
        )}
        <Touchable onPress={() => logger.edit(addSet, id)} style={[styles.dashed, styles.add]}>
          <Icon name="add" size={16} tone="muted" />
          <Text tone="muted">Add set</Text>
        </Touchable>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  dashed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.control,
    borderRadius: radius.md,
  },
  add: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
