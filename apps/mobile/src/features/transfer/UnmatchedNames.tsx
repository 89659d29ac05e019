import { useState, type ReactNode } from 'react';

import type { UnmatchedName } from '../../actions/transfer';
import type { Matches } from '../../db/importRepo';
import { Section, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { ExercisePicker } from '../library';
import { LongList } from './LongList';
import { UnmatchedNameRow } from './UnmatchedNameRow';

interface UnmatchedNamesProps {
  names: readonly UnmatchedName[];
  matches: Matches;
  onChange(matches: Matches): void;
}

export function UnmatchedNames({ names, matches, onChange }: UnmatchedNamesProps): ReactNode {
  const [searchedName, setSearchedName] = useState<UnmatchedName | null>(null);

  function setMatch(key: string, exerciseId: string | null): void {
    const changedMatches = new Map(matches);
    if (exerciseId === null) changedMatches.delete(key);
    else changedMatches.set(key, exerciseId);
    onChange(changedMatches);
  }

  const renderRow = (unmatched: UnmatchedName): ReactNode => (
    <UnmatchedNameRow
      key={unmatched.key}
      unmatched={unmatched}
      matchId={matches.get(unmatched.key)}
      onMatch={(exerciseId) => setMatch(unmatched.key, exerciseId)}
      onSearch={() => setSearchedName(unmatched)}
    />
  );

  return (
    <Section title={`${formatCount(names.length, 'name')} not matched`}>
      <Text tone="muted">
        Tap an exercise if it is the same movement. The rest become exercises of your own, which you
        can merge later.
      </Text>
      <LongList items={names} plural="names" renderRow={renderRow} />
      {searchedName && (
        <ExercisePicker
          title={`Match ${searchedName.name}`}
          onClose={() => setSearchedName(null)}
          onPick={({ id }) => {
            setMatch(searchedName.key, id);
            setSearchedName(null);
          }}
        />
      )}
    </Section>
  );
}
