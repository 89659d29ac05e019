import type { Exercise } from '@tokkun/contract';
import { getRoundCount, getRoundRestSeconds, getSetsPerRound, type PlanItem } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space } from '../../../theme/tokens';
import { Button, IconButton, Row, Stack } from '../../../ui';
import { TextSheet } from '../../logger/TextSheet';
import { GoalControls } from './GoalControls';
import { SwapItemPicker } from './ItemPickers';
import { Stepper } from './Stepper';
import { useEditor } from './useEditor';
import { REST_FIELD, SETS_FIELD } from './valueFields';

interface ItemControlsProps {
  item: PlanItem;
  index: number;
  exercise: Exercise;
  note: string;
}

export function ItemControls({ item, index, exercise, note }: ItemControlsProps): ReactNode {
  const { items, dispatch } = useEditor();
  const [sheet, setSheet] = useState<'note' | 'swap' | null>(null);
  const changeItem = (changed: PlanItem): void =>
    dispatch({ type: 'change', index, item: changed });
  const moveTo = (to: number): void => dispatch({ type: 'move', from: index, to });
  const closeSheet = (): void => setSheet(null);

  return (
    <Stack gap="sm" style={styles.controls}>
      <Stepper
        exerciseName={exercise.name}
        label="Sets"
        field={SETS_FIELD}
        value={getRoundCount(item, exercise)}
        onChange={(count) =>
          changeItem({ ...item, sets: count * getSetsPerRound(item, exercise), hasFixedSets: true })
        }
      />
      <GoalControls item={item} exercise={exercise} onChange={changeItem} />
      <Stepper
        exerciseName={exercise.name}
        label={item.superset === null ? 'Rest' : 'Rest per round'}
        field={REST_FIELD}
        value={getRoundRestSeconds(items, index)}
        onChange={(restSeconds) => dispatch({ type: 'change-rest', index, restSeconds })}
      />
      <Row wrap justify="space-between" style={styles.actions}>
        <Button
          label="Note"
          icon="create-outline"
          variant="plain"
          small
          onPress={() => setSheet('note')}
        />
        <Row>
          <IconButton
            icon="swap-horizontal"
            label="Swap exercise"
            onPress={() => setSheet('swap')}
          />
          <IconButton
            icon="arrow-up"
            label="Move up"
            disabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label="Move down"
            disabled={index === items.length - 1}
            onPress={() => moveTo(index + 1)}
          />
          <IconButton
            icon="trash-outline"
            label="Remove exercise"
            tone="danger"
            onPress={() => dispatch({ type: 'remove', exerciseId: exercise.id })}
          />
        </Row>
      </Row>
      {sheet === 'swap' && <SwapItemPicker item={item} onSwap={changeItem} onClose={closeSheet} />}
      {sheet === 'note' && (
        <TextSheet
          title={exercise.name}
          kind="note"
          initial={note}
          hint="Shows on this exercise each time you do this routine."
          onSave={(text) => changeItem({ ...item, note: text })}
          onClose={closeSheet}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: {
    padding: space.md,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  actions: { marginHorizontal: -space.sm },
});
