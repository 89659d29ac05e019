import type { RoutineChange } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { updateRoutineFromWorkout } from '../../actions/routines';
import { readRoutineUpdate, type PerformedRoutine } from '../../queries/routines/readRoutineUpdate';
import { Button, Card, Icon, Row, Stack, Text, type IconName } from '../../ui';
import { useAction, useCatalog, useRead, useServices } from '../data';
import { describeChange } from './wording';

const CHANGE_ICONS: Record<RoutineChange['kind'], IconName> = {
  added: 'add-circle-outline',
  removed: 'remove-circle-outline',
  swapped: 'swap-horizontal',
  sets: 'layers-outline',
  order: 'swap-vertical',
  supersets: 'link',
};

interface RoutineUpdateOfferProps {
  performed: PerformedRoutine | undefined;
  /** The next offer, which is shown once this one is answered, or if the workout followed its routine. */
  fallback?: ReactNode;
}

export function RoutineUpdateOffer({ performed, fallback }: RoutineUpdateOfferProps): ReactNode {
  const { exercise } = useCatalog();
  const { toast } = useServices();
  const [isAnswered, setIsAnswered] = useState(false);
  const { data: update, isPending } = useRead(readRoutineUpdate, performed);
  const save = useAction(updateRoutineFromWorkout, () => {
    setIsAnswered(true);
    toast('Your routine is updated.');
  });
  if (isPending) return null;
  if (isAnswered || !update) return fallback;
  const { routine, changes, items } = update;

  return (
    <Card tone="accent">
      <Stack gap="xs">
        <Text variant="subtitle" role="heading">
          Update {routine.name}?
        </Text>
        <Text tone="muted">
          You did it differently this time.
          {routine.origin === 'generated' && ' Once updated it is yours, and Regenerate keeps it.'}
        </Text>
      </Stack>
      <Stack gap="xs">
        {changes.map((change, index) => (
          <Row key={index} gap="sm">
            <Icon name={CHANGE_ICONS[change.kind]} size={18} tone="accent" />
            <Text grow>{describeChange(change, exercise)}</Text>
          </Row>
        ))}
      </Stack>
      <Row gap="sm">
        <Button
          label="Just this once"
          variant="secondary"
          small
          grow
          onPress={() => setIsAnswered(true)}
        />
        <Button
          label="Update"
          small
          grow
          busy={save.busy}
          onPress={() => save.run({ id: routine.id, name: routine.name, items })}
        />
      </Row>
    </Card>
  );
}
