import type { ReactNode } from 'react';

import { CharacterCard } from '../features/character/CharacterCard';
import { Loaded, useRead } from '../features/data';
import { BossCard } from '../features/home/BossCard';
import { ChapterCard } from '../features/home/ChapterCard';
import { HomePrompt } from '../features/home/prompts/HomePrompt';
import { QuestChips } from '../features/home/QuestChips';
import { TodayCard } from '../features/home/TodayCard';
import { readHome } from '../queries/game/readHome';
import { Screen, Stack } from '../ui';

export function HomeScreen(): ReactNode {
  return (
    <Screen>
      <Loaded read={useRead(readHome)}>
        {(home) => (
          <Stack gap="md">
            <CharacterCard character={home.character} />
            <TodayCard home={home} />
            <HomePrompt home={home} />
            <BossCard fight={home.fight} />
            <QuestChips quests={home.quests} />
            {home.chapter && <ChapterCard chapter={home.chapter} />}
          </Stack>
        )}
      </Loaded>
    </Screen>
  );
}
