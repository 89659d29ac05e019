import { CHAPTER_COUNT } from '@tokkun/contract';
import type { ReactNode } from 'react';

import type { ChapterView } from '../../queries/game/readStory';
import { Button, Row } from '../../ui';

interface PageTurnerProps {
  chapter: ChapterView;
  onTurn(number: number): void;
}

export function PageTurner({ chapter: { number, status }, onTurn }: PageTurnerProps): ReactNode {
  const hasNext = status === 'done' && number < CHAPTER_COUNT;
  return (
    <Row gap="sm">
      {number > 1 && (
        <Button label="Previous" variant="secondary" grow onPress={() => onTurn(number - 1)} />
      )}
      {hasNext && <Button label="Next" grow onPress={() => onTurn(number + 1)} />}
    </Row>
  );
}
