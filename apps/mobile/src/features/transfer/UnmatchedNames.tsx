import { useState, type ReactNode } from 'react';

import type { UnmatchedName } from '../../actions/transfer';
import type { Matches } from '../../db/importRepo';
import { Button, ListRow, Section, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { useCatalog } from '../data';
import { ExercisePicker } from '../library';
import { LongList } from './LongList';

interface UnmatchedNamesProps {
  names: readonly UnmatchedName[];
  matches: Matches;
  onChange(matches: Matches): void;
}

export function UnmatchedNames({ names, matches, onChange }: UnmatchedNamesProps): ReactNode {
  const catalog = useCatalog();
  const [matching, setMatching] = useState<UnmatchedName | null>(null);

  function renderRow(unmatched: UnmatchedName): ReactNode {
    const { key, name, sets } = unmatched;
    const matchId = matches.get(key);
    const label = matchId ? 'Unmatch' : 'Match';
    const outcome = matchId ? `joins ${catalog.exercise(matchId).name}` : 'new exercise';
    const unmatch = (): void => onChange(new Map([...matches].filter(([other]) => other !== key)));
    return (
      <ListRow
        key={key}
        title={name}
        subtitle={`${formatCount(sets, 'set')} · ${outcome}`}
        right={
          <Button
            label={label}
            spokenLabel={`${label} ${name}`}
            variant={matchId ? 'plain' : 'secondary'}
            small
            onPress={matchId ? unmatch : () => setMatching(unmatched)}
          />
        }
      />
    );
  }

  return (
    <Section title={`${formatCount(names.length, 'name')} not matched`}>
      <Text tone="muted">
        Each becomes an exercise of your own, unless you match it to one that is the same movement.
      </Text>
      <LongList items={names} plural="names" renderRow={renderRow} />
      {matching && (
        <ExercisePicker
          title={`Match ${matching.name}`}
          onClose={() => setMatching(null)}
          onPick={({ id }) => {
            onChange(new Map(matches).set(matching.key, id));
            setMatching(null);
          }}
        />
      )}
    </Section>
  );
}
