import { formatWeight } from '@tokkun/rules';
import { suggestExercises } from '@tokkun/transfer';
import compact from 'lodash/compact';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UnmatchedName } from '../../actions/transfer';
import { radius, space } from '../../theme/tokens';
import { useTone } from '../../theme/useTone';
import { Button, Icon, IconButton, ListRow, Row, Text, Touchable } from '../../ui';
import { formatCount } from '../../utils/format';
import { useCatalog, useUnit } from '../data';

interface UnmatchedNameRowProps {
  unmatched: UnmatchedName;
  matchId: string | undefined;
  /** Null clears the match. */
  onMatch(exerciseId: string | null): void;
  onSearch(): void;
}

export function UnmatchedNameRow({
  unmatched,
  matchId,
  onMatch,
  onSearch,
}: UnmatchedNameRowProps): ReactNode {
  const catalog = useCatalog();
  const unit = useUnit();
  const { name, sets, usage } = unmatched;
  const suggestions = useMemo(
    () => suggestExercises(catalog.exercises, unmatched, unmatched.usage),
    [catalog, unmatched],
  );
  const outcome = matchId
    ? [`joins ${catalog.exercise(matchId).name}`]
    : [usage.medianWeightKg && `around ${formatWeight(usage.medianWeightKg, unit)}`];

  return (
    <View>
      <ListRow
        title={name}
        subtitle={compact([formatCount(sets, 'set'), ...outcome]).join(' · ')}
        right={
          matchId ? (
            <Button
              label="Unmatch"
              spokenLabel={`Unmatch ${name}`}
              variant="plain"
              small
              onPress={() => onMatch(null)}
            />
          ) : (
            <IconButton icon="search" label={`Match ${name}`} onPress={onSearch} />
          )
        }
      />
      {suggestions.length > 0 && (
        // These stay after a tap, so that the next name does not move under the thumb.
        <Row
          gap="sm"
          wrap
          role="radiogroup"
          aria-label={`Likely matches for ${name}`}
          style={styles.suggestions}
        >
          {suggestions.map(({ id, name: label }) => (
            <Suggestion
              key={id}
              label={label}
              selected={id === matchId}
              onSelect={() => onMatch(id)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

interface SuggestionProps {
  label: string;
  selected: boolean;
  onSelect(): void;
}

function Suggestion({ label, selected, onSelect }: SuggestionProps): ReactNode {
  const backgroundColor = useTone(selected ? 'accent' : 'control');
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      style={[styles.suggestion, { backgroundColor }]}
      onPress={onSelect}
    >
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={16}
        tone={selected ? 'onBright' : 'muted'}
      />
      <Text tone={selected ? 'onBright' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  suggestion: {
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
