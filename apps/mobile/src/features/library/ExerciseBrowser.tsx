import isEqual from 'lodash/isEqual';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_EXERCISE_NAME } from '../../actions/library';
import { space } from '../../theme/tokens';
import { Button, IconButton, Notice, Row, Stack, Text, TextField } from '../../ui';
import { formatCount } from '../../utils/format';
import { ExerciseList, type RenderRow } from './ExerciseList';
import { FilterBar } from './FilterBar';
import { NO_FILTERS, searchExercises } from './search';
import { useSearchIndex } from './useSearchIndex';

interface ExerciseBrowserProps {
  /** Leave out for the whole library. */
  exercises?: readonly { id: string }[];
  /** Listed first in the whole library, in this order. */
  firstIds?: readonly string[];
  /** Must keep its identity, or every keystroke draws every row again. */
  renderRow: RenderRow;
  /** Is given what was searched for, as the new exercise's name. */
  onCreate(name: string): void;
}

export function ExerciseBrowser({
  exercises,
  firstIds,
  renderRow,
  onCreate,
}: ExerciseBrowserProps): ReactNode {
  const index = useSearchIndex(exercises, firstIds);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  // The typed letter is painted first, and the list follows.
  const settledQuery = useDeferredValue(query);
  const found = useMemo(
    () => searchExercises(index, settledQuery, filters),
    [index, settledQuery, filters],
  );
  const filtered = !isEqual(filters, NO_FILTERS);

  return (
    <Stack grow>
      <Stack gap="sm" style={styles.controls}>
        <TextField
          label="Search exercises"
          hideLabel
          placeholder="Search exercises"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_EXERCISE_NAME}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          right={
            query !== '' && (
              <IconButton
                icon="close-circle"
                label="Clear search"
                tone="muted"
                onPress={() => setQuery('')}
              />
            )
          }
        />
        <FilterBar filters={filters} onChange={setFilters} />
      </Stack>
      <Row style={styles.tally}>
        <Text variant="label" aria-live="polite" grow>
          {formatCount(found.length, 'exercise')}
        </Text>
        <Button
          label="Create exercise"
          icon="add"
          variant="plain"
          small
          onPress={() => onCreate(query)}
        />
      </Row>
      {found.length > 0 ? (
        <ExerciseList exercises={found} renderRow={renderRow} />
      ) : (
        <Stack>
          <Notice
            icon="search-outline"
            title="No exercise matches"
            message={`Try ${filtered ? 'fewer filters' : 'another word'}, or create your own.`}
          >
            {filtered && (
              <Button
                label="Clear filters"
                variant="secondary"
                onPress={() => setFilters(NO_FILTERS)}
              />
            )}
          </Notice>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg },
  tally: { paddingLeft: space.lg, paddingRight: space.xs },
});
