import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { GameOutcome } from '../../actions/game/creditSession';
import { colors, space } from '../../theme/tokens';
import {
  createShake,
  EdgeFade,
  Keyframed,
  OutlinedText,
  useColumnWidth,
  type Keyframe,
} from '../../ui';
import { Arena } from '../boss/Arena';
import { SpeechBubble } from '../boss/SpeechBubble';
import { Sunburst } from './Celebration';
import { CutIn } from './CutIn';
import { describeAttack } from './describeAttack';
import { DrainingBar } from './DrainingBar';
import { Shatter } from './Shatter';
import { StruckBoss } from './StruckBoss';
import { TechniqueEffect } from './TechniqueEffect';
import { TIMING } from './timing';
import { VictoryFinale } from './VictoryFinale';

const { impact, shatter } = TIMING;
const BAR_HEIGHT = 58;
/** The room for the slanted cut-in, against the band's own height. */
const CUT_IN_SLOT_RATIO = 1.35;

const createFlash = (at: number, opacity: number): Keyframe[] => [
  { at: at - 30, opacity: 0 },
  { at, opacity },
  { at: at + 170, opacity: 0 },
];
const createPopIn = (at: number, startScale: number): Keyframe[] => [
  { at, opacity: 0, scale: startScale },
  { at: at + 120, opacity: 1, scale: startScale > 1 ? 0.9 : 1.06 },
  { at: at + 200, scale: 1 },
];
const HIDE_AT_SHATTER: Keyframe[] = [
  { at: shatter, opacity: 1 },
  { at: shatter + 1, opacity: 0 },
];
const DIM_DURING_CUT_IN: Keyframe[] = [
  { at: TIMING.cutIn, opacity: 0 },
  { at: TIMING.cutIn + 200, opacity: 0.6 },
  { at: impact - 40, opacity: 0.75 },
  { at: impact, opacity: 0 },
];
const LEAKING_LIGHT: Keyframe[] = [
  { at: TIMING.lastWords, opacity: 0, scale: 0.4, rotate: 0 },
  { at: shatter - 1, scale: 1.2, rotate: 40 },
  ...HIDE_AT_SHATTER,
];

interface AttackStageProps {
  game: GameOutcome;
  time: SharedValue<number>;
  height: number;
  /** `time` stays before the boss shatters, so a victory's finale is left out. */
  isStill?: boolean;
  /** The space that only the background may enter. */
  padding?: { top: number; bottom: number };
}

/** The whole attack, as it looks at `time`. */
export function AttackStage({
  game,
  time,
  height,
  isStill = false,
  padding: { top, bottom } = { top: 0, bottom: 0 },
}: AttackStageProps): ReactNode {
  const { fight, attack, damage, hpBefore } = game;
  const width = useColumnWidth();
  const contentHeight = height - top - bottom - BAR_HEIGHT;
  const cutInHeight = Math.min(width * 0.37, contentHeight * 0.26);
  const bossAreaHeight = contentHeight - cutInHeight * CUT_IN_SLOT_RATIO;
  const bossSize = Math.min(width, bossAreaHeight * 1.08);
  const hasFinale = fight.hp === 0 && !isStill;
  const replyMs = hasFinale ? TIMING.lastWords : TIMING.reply;
  const exitFrames = hasFinale ? HIDE_AT_SHATTER : [];

  return (
    <View
      accessible
      role="img"
      aria-label={describeAttack(game)}
      style={[styles.stage, { height }]}
    >
      <Arena width={width} height={height} focusY={top + BAR_HEIGHT + bossAreaHeight / 2} />
      <Keyframed time={time} frames={DIM_DURING_CUT_IN} style={styles.dim} />
      <EdgeFade edge="top" size={top + BAR_HEIGHT * 2} />
      <EdgeFade edge="bottom" size={bottom + cutInHeight} />
      {hasFinale && <VictoryFinale fight={fight} time={time} width={width} height={height} />}
      <View aria-hidden style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
        <Keyframed
          time={time}
          frames={[...createShake(impact, 280, [7, 1]), ...exitFrames]}
          style={styles.bar}
        >
          <DrainingBar fight={fight} hpBefore={hpBefore} time={time} />
        </Keyframed>
        <View style={[styles.centered, { height: bossAreaHeight }]}>
          {hasFinale && (
            <Keyframed
              time={time}
              frames={LEAKING_LIGHT}
              style={[StyleSheet.absoluteFill, styles.centered]}
            >
              <Sunburst size={bossSize * 2} />
            </Keyframed>
          )}
          <StruckBoss fight={fight} time={time} size={bossSize} />
          {hasFinale && <Shatter fight={fight} time={time} size={bossSize} />}
          <TechniqueEffect attack={attack} time={time} bossSize={bossSize} />
          <Keyframed
            time={time}
            frames={[...createPopIn(impact + 60, 3), { at: impact, rotate: -9 }, ...exitFrames]}
            style={styles.damage}
          >
            <OutlinedText size={bossSize * 0.22}>{`−${damage}`}</OutlinedText>
          </Keyframed>
        </View>
        <View style={[styles.fill, styles.centered]}>
          <CutIn
            techniqueName={attack.name}
            time={time}
            exitMs={replyMs}
            width={width}
            height={cutInHeight}
          />
          <Keyframed
            time={time}
            frames={[...createPopIn(replyMs - 60, 0.6), ...exitFrames]}
            style={styles.reply}
          >
            <SpeechBubble fight={fight} />
          </Keyframed>
        </View>
      </View>
      <Keyframed
        time={time}
        frames={[...createFlash(impact, 0.55), ...(hasFinale ? createFlash(shatter, 1) : [])]}
        style={styles.flash}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: colors.page, pointerEvents: 'box-only' },
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  bar: { height: BAR_HEIGHT, zIndex: 1 },
  damage: { position: 'absolute', right: '7%', bottom: '12%' },
  reply: { position: 'absolute', top: space.sm, left: space.xl, right: space.xl },
  dim: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  flash: { position: 'absolute', inset: 0, backgroundColor: colors.text },
});
