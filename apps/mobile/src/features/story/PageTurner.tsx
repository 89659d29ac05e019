import { CHAPTER_COUNT } from '@tokkun/contract';
import type { ReactNode } from 'react';

import type { ChapterView } from '../../queries/game/readStory';
import { useTerms } from '../../theme/useTerms';
import { Button, Row, Text } from '../../ui';

interface PageTurnerProps {
  chapter: ChapterView;
  onTurn(number: number): void;
}

export function PageTurner({ chapter: { number, status }, onTurn }: PageTurnerProps): ReactNode {
  const { term } = useTerms();
  const done = status === 'done';
  const last = number === CHAPTER_COUNT;
  return (
    <>
      {done && last && (
        <Text tone="muted" center>
          Here this {term('story')} ends. Other worlds are waiting on your Profile.
        </Text>
      )}
      <Row gap="sm">
        {number > 1 && (
          <Button label="Previous" variant="secondary" grow onPress={() => onTurn(number - 1)} />
        )}
        {done && !last && <Button label="Next" grow onPress={() => onTurn(number + 1)} />}
      </Row>
    </>
  );
}
