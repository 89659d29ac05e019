import { formatSeconds, isLinkedToNext, type PlanItem } from '@tokkun/rules';
import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../theme/tokens';
import { usePalette } from '../../../theme/WorldProvider';
import { Icon, Row, Stack, Text, Touchable, useSurface } from '../../../ui';
import { useCatalog, useUnit } from '../../data';
import { DemoButton, DemoSheet } from '../../library';
import { DragHandle } from '../../logger/DragHandle';
import { describeDose } from '../../plan/wording';
import { ExerciseWarning } from '../ExerciseWarning';
import { ItemControls } from './ItemControls';
import { useEditor } from './useEditor';

export function ItemCard({ item, index }: { item: PlanItem; index: number }): ReactNode {
  const { items, expandedId, profile, preferences, dispatch } = useEditor();
  const exercise = useCatalog().exercise(item.exerciseId);
  const { accent } = usePalette();
  const [isDemoShown, setIsDemoShown] = useState(false);
  const isExpanded = expandedId === exercise.id;
  const note = item.note ?? preferences.get(exercise.id)?.note ?? '';
  const hasRest = item.restSeconds > 0 && !isLinkedToNext(items, index);
  const facts = compact([
    item.part === 'warm-up' && 'Warm-up',
    describeDose(item, exercise, useUnit()),
    hasRest && `rest ${formatSeconds(item.restSeconds)}`,
  ]);

  return (
    <View
      role="group"
      aria-label={exercise.name}
      style={[useSurface(), item.superset !== null && { borderColor: accent }]}
    >
      <Row style={styles.heading}>
        <DemoButton
          exercise={exercise}
          label={`How to do ${exercise.name}`}
          onPress={() => setIsDemoShown(true)}
        />
        <Touchable
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={() => dispatch({ type: 'toggle-expanded', exerciseId: exercise.id })}
        >
          <Stack grow>
            <Text variant="strong">{exercise.name}</Text>
            <Text variant="caption">{facts.join(' · ')}</Text>
            {note !== '' && (
              <Text variant="caption" tone="accent" numberOfLines={isExpanded ? 4 : 1}>
                {note}
              </Text>
            )}
            <ExerciseWarning exercise={exercise} ownedEquipment={profile.equipment} />
          </Stack>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
        </Touchable>
        <DragHandle name={exercise.name} />
      </Row>
      {isExpanded && <ItemControls item={item} index={index} exercise={exercise} note={note} />}
      {isDemoShown && <DemoSheet exercise={exercise} onClose={() => setIsDemoShown(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { padding: space.sm, paddingRight: 0 },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
  },
});
