import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BossDetails } from '../features/boss/BossDetails';
import { BossHero } from '../features/boss/BossHero';
import { Loaded, useAccount, useRead } from '../features/data';
import { AccessPrompt } from '../features/home/prompts/AccessPrompt';
import { QuestBoard } from '../features/quests/QuestBoard';
import { StoryPath } from '../features/story/StoryPath';
import type { TabProps } from '../navigation/types';
import { readBoss } from '../queries/game/readBoss';
import { readQuests } from '../queries/game/readQuests';
import { readStory } from '../queries/game/readStory';
import { space } from '../theme/tokens';
import { useTerms } from '../theme/useTerms';
import { Screen, Segmented } from '../ui';

const SECTIONS = ['boss', 'quests', 'story'] as const;
const PAGES = { boss: BossPage, quests: QuestsPage, story: StoryPage };

export function BattlesScreen({ navigation, route }: TabProps<'Battles'>): ReactNode {
  const { splitTerm } = useTerms();
  const section = route.params?.section ?? 'boss';
  const Page = PAGES[section];
  return (
    <Page
      header={
        <View style={styles.header}>
          <Segmented
            label={splitTerm('battles').label}
            options={SECTIONS.map((value) => ({ value, ...splitTerm(value) }))}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
        </View>
      }
    />
  );
}

interface PageProps {
  header: ReactNode;
}

function BossPage({ header }: PageProps): ReactNode {
  const boss = useRead(readBoss);
  const struckToday = boss.data?.damageLog[0]?.finishedOn === useAccount().today();
  return (
    <Screen
      header={header}
      hero={boss.data && <BossHero fight={boss.data.fight} struck={struckToday} />}
    >
      <Loaded read={boss}>{(view) => <BossDetails {...view} />}</Loaded>
    </Screen>
  );
}

function QuestsPage({ header }: PageProps): ReactNode {
  return (
    <Screen header={header}>
      <AccessPrompt />
      <Loaded read={useRead(readQuests)}>{(lists) => <QuestBoard lists={lists} />}</Loaded>
    </Screen>
  );
}

function StoryPage({ header }: PageProps): ReactNode {
  return (
    <Screen header={header}>
      <AccessPrompt />
      <Loaded read={useRead(readStory)}>{(story) => <StoryPath {...story} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
