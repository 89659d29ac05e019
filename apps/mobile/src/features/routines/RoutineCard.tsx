import { useNavigation } from '@react-navigation/native';
import type { Plan, Routine } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { Badge, Button, Card, IconButton, MenuSheet, Row, Stack, Text } from '../../ui';
import { useCatalog } from '../data';
import { StartButton } from '../home/StartButton';
import { describeLength } from '../plan/wording';
import { DeleteRoutineSheet } from './DeleteRoutineSheet';
import { describePlacement, formatExerciseNames } from './wording';

export function RoutineCard({ plan, routine }: { plan: Plan; routine: Routine }): ReactNode {
  const navigation = useNavigation();
  const { exercise } = useCatalog();
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const { id: routineId, name, items } = routine;
  const placement = describePlacement(plan.schedule, routineId);
  const openEditor = (kind: 'routine' | 'copy'): void =>
    navigation.navigate('EditRoutine', { kind, routineId });

  return (
    <Card role="group" aria-label={name} gap="sm">
      <Row align="flex-start">
        <Stack grow gap="xs">
          <Text variant="heading" role="heading" numberOfLines={2}>
            {name}
          </Text>
          <Row wrap gap="sm">
            <Badge label={placement ?? 'Any day'} tone={placement ? 'accent' : 'muted'} />
            <Text variant="caption">{describeLength(items, exercise)}</Text>
          </Row>
        </Stack>
        <IconButton
          icon="ellipsis-horizontal"
          label={`${name} options`}
          tone="muted"
          style={styles.menuButton}
          onPress={() => setSheet('menu')}
        />
      </Row>
      <Text tone="muted" numberOfLines={2}>
        {formatExerciseNames(items, exercise)}
      </Text>
      <Row gap="sm">
        <Button
          label="Edit"
          spokenLabel={`Edit ${name}`}
          icon="create-outline"
          variant="secondary"
          small
          grow
          onPress={() => openEditor('routine')}
        />
        <StartButton
          source={{ kind: 'planned', routineId }}
          spokenLabel={`Start ${name}`}
          variant="secondary"
          small
          grow
        />
      </Row>
      {sheet === 'menu' && (
        <MenuSheet
          title={name}
          onClose={() => setSheet(null)}
          items={[
            {
              label: 'Edit or rename',
              icon: 'create-outline',
              onPress: () => openEditor('routine'),
            },
            { label: 'Duplicate', icon: 'copy-outline', onPress: () => openEditor('copy') },
            {
              label: 'Change schedule',
              icon: 'calendar-outline',
              onPress: () => navigation.navigate('Schedule'),
            },
            {
              label: 'Delete',
              icon: 'trash-outline',
              danger: true,
              onPress: () => setSheet('delete'),
            },
          ]}
        />
      )}
      {sheet === 'delete' && (
        <DeleteRoutineSheet plan={plan} routine={routine} onClose={() => setSheet(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginTop: -space.sm, marginRight: -space.sm },
});
