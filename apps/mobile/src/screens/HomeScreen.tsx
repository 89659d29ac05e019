import type { ReactNode } from 'react';

import { WeighInButton } from '../features/body/WeighInButton';
import { CharacterCard } from '../features/character/CharacterCard';
import { Loaded, useRead } from '../features/data';
import { CastLine } from '../features/hero/CastLine';
import { BossCard } from '../features/home/BossCard';
import { ChapterCard } from '../features/home/ChapterCard';
import { ConfirmEmailButton } from '../features/home/ConfirmEmailButton';
import { HomePrompt } from '../features/home/prompts/HomePrompt';
import { QuestChips } from '../features/home/QuestChips';
import { TodayCard } from '../features/home/TodayCard';
import { readHome } from '../queries/game/readHome';
import { Screen, Stack } from '../ui';

export function HomeScreen(): ReactNode {
  const read = useRead(readHome);
  return (
    <Screen
      hasBackdrop={false}
      hero={
        read.data && (
          <Stack>
            <CharacterCard character={read.data.character} mood={read.data.mood} />
            <WeighInButton />
          </Stack>
        )
      }
    >
      <Loaded read={read}>
        {(home) => (
          <Stack gap="md">
            <CastLine reaction={home.reaction} />
            <TodayCard home={home} />
            <BossCard fight={home.fight} />
            <HomePrompt home={home} />
            <ConfirmEmailButton />
            <QuestChips quests={home.quests} />
            {home.chapter && <ChapterCard chapter={home.chapter} />}
          </Stack>
        )}
      </Loaded>
    </Screen>
  );
}
