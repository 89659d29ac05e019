import { formatDuration } from '@tokkun/rules';
import type { ReactNode } from 'react';

import type { SessionResult } from '../../actions/workout';
import { readClaimed } from '../../queries/game/readClaimed';
import { FigureTile, Row, Stack } from '../../ui';
import { BossClaim } from '../boss/Spoils';
import { useRead } from '../data';
import { CastLine } from '../hero/CastLine';
import { CompletedQuests } from './CompletedQuests';
import { FinishedChapterCard } from './FinishedChapterCard';
import { HitCard } from './HitCard';
import { hasHitBoss, hasWonFight } from './outcome';
import { Records } from './Records';
import { ResultsOffer } from './ResultsOffer';
import { RewardSummary } from './RewardSummary';
import { StatGains } from './StatGains';
import { Unlocks } from './Unlocks';
import { XpCard } from './XpCard';

interface SessionGainsProps {
  result: SessionResult;
  /** Drawn below the claim and the offer, so that it does not push them out of view. */
  attackStill: ReactNode;
}

export function SessionGains({ result, attackStill }: SessionGainsProps): ReactNode {
  const { game, records } = result;
  const { fight, hpBefore, questsCompleted } = game;
  const questIds = questsCompleted.map(({ id }) => id);
  const { data: claimed = { questIds: [], boss: false, progress: game.after } } = useRead(
    readClaimed,
    questIds,
    fight.weekStart,
  );

  return (
    <Stack gap="md">
      {hasWonFight(game) && <BossClaim fight={{ ...fight, claimed: claimed.boss }} />}
      <Row gap="sm" align="stretch">
        <FigureTile label="XP earned" value={`+${game.xp.total}`} tone="accent" />
        {hasHitBoss(game) ? (
          <FigureTile label="Damage" value={String(game.damage)} tone="danger" />
        ) : (
          <FigureTile label="Sets" value={String(result.setCount)} />
        )}
        <FigureTile label="Time" value={formatDuration(result.durationSeconds)} />
      </Row>
      <CastLine reaction={game.reaction} />
      <ResultsOffer result={result} />
      {attackStill}
      <RewardSummary>
        <Unlocks growth={game} />
        {hasHitBoss(game) && <HitCard fight={fight} hpBefore={hpBefore} />}
        {records.length > 0 && <Records records={records} />}
        {game.chaptersFinished.map((chapter) => (
          <FinishedChapterCard key={chapter.number} {...chapter} />
        ))}
        {questsCompleted.length > 0 && (
          <CompletedQuests quests={questsCompleted} claimedIds={claimed.questIds} />
        )}
        <XpCard result={result} progress={claimed.progress} />
        <StatGains gains={game.statGains} />
      </RewardSummary>
    </Stack>
  );
}
