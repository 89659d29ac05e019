import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CharacterCard } from '../features/character/CharacterCard';
import { HeroLinks } from '../features/character/HeroLinks';
import { ProfileLinks } from '../features/character/ProfileLinks';
import { RankLadder } from '../features/character/RankLadder';
import { StatList } from '../features/character/StatList';
import { describeStat } from '../features/character/statText';
import { Loaded, useRead } from '../features/data';
import { UnitChoice } from '../features/settings/UnitChoice';
import type { TabProps } from '../navigation/types';
import { readProfile } from '../queries/game/readProfile';
import { space } from '../theme/tokens';
import { useWorld } from '../theme/WorldProvider';
import { IconButton, PageTitle, Screen, Section } from '../ui';

export function ProfileScreen({ navigation }: TabProps<'Profile'>): ReactNode {
  const world = useWorld();
  const profile = useRead(readProfile);
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen
      hero={
        <>
          <View style={styles.title}>
            <PageTitle title="Profile" right={settingsButton} />
          </View>
          {profile.data && <CharacterCard character={profile.data} />}
        </>
      }
    >
      <Loaded read={profile}>
        {(character) => (
          <>
            <HeroLinks character={character} />
            <ProfileLinks />
            <UnitChoice />
            <Section title="Stats">
              <StatList stats={character.stats} noteOf={(stat) => describeStat(world, stat)} />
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

const styles = StyleSheet.create({ title: { paddingHorizontal: space.lg, paddingTop: space.lg } });
