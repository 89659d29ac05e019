import { findRoutine, type Routine } from '@tokkun/rules';
import without from 'lodash/without';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import { space } from '../../../theme/tokens';
import { IconButton, ListGroup, ListRow, MenuSheet, Row, Text } from '../../../ui';
import { useCatalog } from '../../data';
import { listRoutineOptions } from './routineOptions';

interface RotationListProps {
  routines: Routine[];
  rotation: string[];
  onChange(rotation: string[]): void;
}

export function RotationList({ routines, rotation, onChange }: RotationListProps): ReactNode {
  const { exercise } = useCatalog();
  const [isAdding, setIsAdding] = useState(false);
  const otherRoutines = routines.filter(({ id }) => !rotation.includes(id));

  function renderRow({ id, name }: Routine, index: number): ReactNode {
    return (
      <ListRow
        key={id}
        title={name}
        left={
          <Text variant="figure" tone="accent" style={styles.position}>
            {index + 1}
          </Text>
        }
        right={
          <Row style={styles.buttons}>
            <IconButton
              icon="arrow-up"
              label={`Move ${name} up`}
              disabled={index === 0}
              onPress={() => onChange(reorderItems(rotation, index, index - 1))}
            />
            <IconButton
              icon="close"
              label={`Take ${name} out`}
              tone="muted"
              onPress={() => onChange(without(rotation, id))}
            />
          </Row>
        }
      />
    );
  }

  return (
    <>
      <ListGroup>
        {rotation.flatMap((id) => findRoutine({ routines }, id) ?? []).map(renderRow)}
        {otherRoutines.length > 0 && (
          <ListRow
            icon="add"
            title="Add a routine"
            tone="accent"
            right={null}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ListGroup>
      {isAdding && (
        <MenuSheet
          title="Add to the rotation"
          items={listRoutineOptions(otherRoutines, exercise, (id) => onChange([...rotation, id]))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 20, textAlign: 'center' },
  buttons: { marginVertical: -space.xs, marginRight: -space.md },
});
