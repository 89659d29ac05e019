import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { AccessPrompt } from '../features/home/prompts/AccessPrompt';
import { ChapterText } from '../features/story/ChapterText';
import { ObjectiveCard } from '../features/story/ObjectiveCard';
import { PageTurner } from '../features/story/PageTurner';
import type { ScreenProps } from '../navigation/types';
import { readUnlockedChapters } from '../queries/game/readStory';
import { useTerms } from '../theme/useTerms';
import { Glyph, Header, Hero, Notice, Screen } from '../ui';

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>): ReactNode {
  const { number } = route.params;
  const { term, capitalTerm } = useTerms();
  return (
    <Screen
      // A turned page starts at its top.
      key={number}
      header={<Header title={`${capitalTerm('chapter')} ${number}`} />}
      hero={<Hero share={0.16} figure={(size) => <Glyph size={size * 0.42}>{number}</Glyph>} />}
    >
      <Loaded read={useRead(readUnlockedChapters)}>
        {(chapters) => {
          const chapter = chapters[number - 1];
          return chapter ? (
            <>
              <ChapterText chapter={chapter} />
              <ObjectiveCard chapter={chapter} />
              {chapter.status === 'active' && <AccessPrompt />}
              <PageTurner chapter={chapter} onTurn={(to) => navigation.setParams({ number: to })} />
            </>
          ) : (
            <Notice
              icon="lock-closed-outline"
              title="Still locked"
              message={`Complete the ${term('chapter')} before it to read on.`}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
