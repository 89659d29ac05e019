import { SET_TAGS, type LoggedSet } from '@tokkun/rules';
import type { ReactNode } from 'react';

import type { SetMarks } from '../../actions/workout';
import { ListGroup, ListRow, Sheet, Stack, Text, ToggleRow } from '../../ui';
import { ChoiceGrid } from './ChoiceGrid';
import { setName } from './setLayout';
import { SET_TAG_LABELS } from './setTags';

const EFFORTS = [null, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

interface SetMenuProps {
  set: LoggedSet;
  number: number;
  onMark(marks: SetMarks): void;
  onPlates?(): void;
  onRemove(): void;
  onClose(): void;
}

/** Closes itself after any choice. */
export function SetMenu({
  set,
  number,
  onMark,
  onPlates,
  onRemove,
  onClose,
}: SetMenuProps): ReactNode {
  function closeAnd(choice: () => void): void {
    onClose();
    choice();
  }

  return (
    <Sheet title={setName(set.warmUp, number)} onClose={onClose}>
      <Stack gap="sm">
        <Text variant="label">Effort (RPE)</Text>
        <ChoiceGrid
          label="Effort"
          values={EFFORTS}
          labelOf={(effort) => String(effort ?? 'None')}
          chosen={set.effort}
          onChoose={(effort) => closeAnd(() => onMark({ effort }))}
        />
        <Text variant="caption">10 is all you had; 8 leaves about two reps in reserve.</Text>
      </Stack>
      <ListGroup>
        <ToggleRow
          title="Warm-up set"
          subtitle="Earns XP, but stays out of records"
          icon="flame-outline"
          value={set.warmUp}
          onChange={(warmUp) => closeAnd(() => onMark({ warmUp, tag: null }))}
        />
        {SET_TAGS.map((tag) => (
          <ToggleRow
            key={tag}
            title={SET_TAG_LABELS[tag].name}
            subtitle={SET_TAG_LABELS[tag].description}
            icon={SET_TAG_LABELS[tag].icon}
            value={set.tag === tag}
            onChange={(isOn) => closeAnd(() => onMark({ warmUp: false, tag: isOn ? tag : null }))}
          />
        ))}
        {onPlates && (
          <ListRow
            title="Plate calculator"
            icon="barbell-outline"
            onPress={() => closeAnd(onPlates)}
          />
        )}
        <ListRow
          title="Remove set"
          icon="trash-outline"
          tone="danger"
          right={null}
          onPress={() => closeAnd(onRemove)}
        />
      </ListGroup>
    </Sheet>
  );
}
