import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FightView } from '../../queries/game/fightView';
import type { WeekSummary } from '../../queries/game/readWeekSummary';
import {
  Card,
  EdgeFade,
  FigureTile,
  Keyframed,
  Row,
  Text,
  useColumnWidth,
  useElapsedTime,
} from '../../ui';
import { formatCount, formatNumber } from '../../utils/format';
import { VictoryStage } from '../attack/VictoryStage';
import { Arena } from '../boss/Arena';
import { BossImage } from '../boss/BossImage';
import { BossClaim } from '../boss/Spoils';
import { useCatalog } from '../data';
import { Headline } from '../results/Headline';
import { GearRow } from '../results/Unlocks';

const WINDOW_HEIGHT_RATIO = 0.44;
const RETREAT_MS = 2400;

export function OutcomeStage({ fight }: { fight: FightView }): ReactNode {
  return fight.hp === 0 ? <VictoryStage fight={fight} /> : <EscapeStage fight={fight} />;
}

function EscapeStage({ fight }: { fight: FightView }): ReactNode {
  const world = useCatalog().theme(fight.themeId);
  const width = useColumnWidth();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const time = useElapsedTime(RETREAT_MS);
  return (
    <View style={[styles.stage, { height }]}>
      <Arena world={world} lighting={world.palette} width={width} height={height} />
      <Keyframed
        time={time}
        frames={[
          { at: 500, scale: 1, opacity: 1 },
          { at: RETREAT_MS, scale: 0.72, opacity: 0.85 },
        ]}
      >
        <BossImage fight={fight} size={height} />
      </Keyframed>
      <EdgeFade edge="top" size={28} />
      <EdgeFade edge="bottom" size="26%" />
    </View>
  );
}

function describeEscape(sessionCount: number): string {
  return sessionCount > 0
    ? `You showed up for ${formatCount(sessionCount, 'session')}, and all that XP is yours to keep.`
    : 'Some weeks are like that. Your rank and XP are safe, and this week starts fresh.';
}

export function LastOutcome({ week, label }: { week: WeekSummary; label: string }): ReactNode {
  const { fight, sessionCount, setCount, damage, gear } = week;
  const isVictory = fight.hp === 0;
  return (
    <>
      <Headline
        label={label}
        title={isVictory ? `You beat ${fight.boss.name}` : `${fight.boss.name} got away`}
        line={fight.line ?? undefined}
      />
      {!isVictory && (
        <Text variant="subtitle" center>
          {describeEscape(sessionCount)}
        </Text>
      )}
      {sessionCount > 0 && (
        <Row gap="sm" align="stretch">
          <FigureTile label="Sessions" value={formatNumber(sessionCount)} tone="accent" />
          <FigureTile label="Sets" value={formatNumber(setCount)} />
          <FigureTile label="Damage" value={formatNumber(damage)} tone="danger" />
        </Row>
      )}
      {isVictory && <BossClaim fight={fight} />}
      {gear.map((piece) => (
        <Card key={piece.id} padding="md">
          <GearRow piece={piece} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
