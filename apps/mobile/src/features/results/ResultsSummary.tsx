import { useNavigation } from '@react-navigation/native';
import { ImpactFeedbackStyle } from 'expo-haptics';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { GameOutcome } from '../../actions/game/creditSession';
import type { SessionResult } from '../../actions/workout';
import { useTerms } from '../../theme/useTerms';
import { Screen } from '../../ui';
import { formatDate } from '../../utils/format';
import { AttackStill } from '../attack/AttackStill';
import { useCues, type Cue } from '../attack/useCues';
import { VictoryStage } from '../attack/VictoryStage';
import { useAccount } from '../data';
import { termOfSession } from '../home/useStartSession';
import type { ShareSubject } from '../sharing/ShareCard';
import { DoneButton } from './DoneButton';
import { Headline } from './Headline';
import { hasHitBoss, hasWonFight } from './outcome';
import { RankUpHero } from './RankUpHero';
import { SessionGains } from './SessionGains';
import { XpHero } from './XpHero';

const NO_CUES: Cue[] = [];
const FANFARE: Cue[] = [{ at: 0, sound: 'victory', haptic: ImpactFeedbackStyle.Heavy }];

interface Highlight {
  stage: ReactNode;
  title?: string;
  line?: string;
  shareSubject?: ShareSubject;
}

/** The biggest thing that happened takes the stage. */
function selectHighlight(game: GameOutcome, isMotionReduced: boolean): Highlight {
  const { rankUp, fight } = game;
  if (rankUp) {
    return {
      stage: <RankUpHero rankUp={rankUp} />,
      title: rankUp.name,
      line: rankUp.line,
      shareSubject: { kind: 'rankUp', rankUp },
    };
  }
  if (hasWonFight(game)) {
    return {
      stage: <VictoryStage fight={fight} />,
      title: `You beat ${fight.boss.name}`,
      line: fight.line ?? undefined,
      shareSubject: { kind: 'victory', fight },
    };
  }
  if (isMotionReduced && hasHitBoss(game)) return { stage: <AttackStill game={game} /> };
  return { stage: <XpHero xp={game.xp.total} tone="accent" /> };
}

export function ResultsSummary({ result }: { result: SessionResult }): ReactNode {
  const { game, kind, name, day } = result;
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const sessionTerm = useTerms().splitTerm(termOfSession(kind));
  const plainWord = /workout/i.test(name) ? undefined : sessionTerm.caption;
  const isToday = day === useAccount().today();
  const label = compact([plainWord, name, !isToday && formatDate(day, 'ddd D MMM')]).join(' · ');
  const { stage, title, line, shareSubject } = selectHighlight(game, isMotionReduced);
  // With motion, the attack has already played the fanfare.
  useCues(isMotionReduced && shareSubject?.kind === 'victory' ? FANFARE : NO_CUES);

  return (
    <Screen
      hero={stage}
      footer={
        <DoneButton
          shareSubject={shareSubject}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      }
    >
      <Headline label={label} title={title ?? `${sessionTerm.label} complete`} line={line} />
      <SessionGains result={result} />
    </Screen>
  );
}
