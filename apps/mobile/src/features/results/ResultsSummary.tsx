import { useNavigation } from '@react-navigation/native';
import { ImpactFeedbackStyle } from 'expo-haptics';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { GameOutcome } from '../../actions/game/creditSession';
import type { SessionResult } from '../../actions/workout';
import { useTerms } from '../../theme/useTerms';
import { Screen, screenPadding } from '../../ui';
import { formatDate } from '../../utils/format';
import { AttackStill } from '../attack/AttackStill';
import { useCues, type Cue } from '../attack/useCues';
import { VictoryStage } from '../attack/VictoryStage';
import { useAccount } from '../data';
import { termOfSession } from '../home/useStartSession';
import type { ShareSubject } from '../sharing/ShareCard';
import { DoneButton } from './DoneButton';
import { Headline } from './Headline';
import { listHighlights, type Highlight } from './highlights';
import { hasWonFight } from './outcome';
import { RankUpHero } from './RankUpHero';
import { SessionGains } from './SessionGains';
import { XpHero } from './XpHero';

const NO_CUES: Cue[] = [];
const createFanfare = (at: number): Cue[] => [
  { at, sound: 'victory', haptic: ImpactFeedbackStyle.Heavy },
];
const FANFARE_AFTER_HIT = createFanfare(400);
const FANFARE_AFTER_RANK_UP = createFanfare(3100);

interface HighlightView {
  stage: ReactNode;
  title?: string;
  line?: string;
  shareSubject?: ShareSubject;
}

function getHighlightView(highlight: Highlight | undefined, game: GameOutcome): HighlightView {
  const { rankUp, fight } = game;
  if (highlight === 'rankUp' && rankUp) {
    return {
      stage: <RankUpHero rankUp={rankUp} />,
      title: rankUp.name,
      line: rankUp.line,
      shareSubject: { kind: 'rankUp', rankUp },
    };
  }
  if (highlight === 'victory') {
    return {
      stage: <VictoryStage fight={fight} />,
      title: `You beat ${fight.boss.name}`,
      line: fight.line ?? undefined,
      shareSubject: { kind: 'victory', fight },
    };
  }
  if (highlight === 'attack') return { stage: <AttackStill game={game} /> };
  return { stage: <XpHero xp={game.xp.total} tone="accent" /> };
}

function LesserHighlight({ stage, title, line }: HighlightView): ReactNode {
  return (
    <>
      <View style={styles.fullWidth}>{stage}</View>
      {title && <Headline title={title} line={line} />}
    </>
  );
}

export function ResultsSummary({ result }: { result: SessionResult }): ReactNode {
  const { game, kind, name, day } = result;
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const sessionTerm = useTerms().splitTerm(termOfSession(kind));
  const plainWord = /workout/i.test(name) ? undefined : sessionTerm.caption;
  const isToday = day === useAccount().today();
  const label = compact([plainWord, name, !isToday && formatDate(day, 'ddd D MMM')]).join(' · ');
  const [mainHighlight, ...lesserHighlights] = listHighlights(game, isMotionReduced);
  const { stage, title, line, shareSubject } = getHighlightView(mainHighlight, game);
  const renderIfLesser = (highlight: Highlight): ReactNode =>
    lesserHighlights.includes(highlight) && (
      <LesserHighlight {...getHighlightView(highlight, game)} />
    );
  const fanfare = game.rankUp ? FANFARE_AFTER_RANK_UP : FANFARE_AFTER_HIT;
  // With motion, the attack has already played the fanfare.
  useCues(isMotionReduced && hasWonFight(game) ? fanfare : NO_CUES);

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
      {renderIfLesser('victory')}
      <SessionGains result={result} attackStill={renderIfLesser('attack')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -screenPadding.padding },
});
