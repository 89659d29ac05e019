import type { ReactNode } from 'react';

import { CharacterCard } from '../features/character/CharacterCard';
import { ProfileLinks } from '../features/character/ProfileLinks';
import { RankLadder } from '../features/character/RankLadder';
import { STAT_SOURCES, StatList } from '../features/character/StatList';
import { Loaded, useRead } from '../features/data';
import { UnitChoice } from '../features/settings/UnitChoice';
import type { TabProps } from '../navigation/types';
import { readProfile } from '../queries/game/readProfile';
import { IconButton, PageTitle, Screen, Section } from '../ui';

export function ProfileScreen({ navigation }: TabProps<'Profile'>): ReactNode {
  const profile = useRead(readProfile);
  return (
    <Screen>
      <PageTitle
        title="Profile"
        right={
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <Loaded read={profile}>
        {(character) => (
          <>
            <CharacterCard character={character} />
            <ProfileLinks title={character.title} />
            <UnitChoice />
            <Section title="Stats">
              <StatList stats={character.stats} noteOf={({ stat }) => STAT_SOURCES[stat]} />
            </Section>
            <Section title="Ranks">
              <RankLadder held={character.rank} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
