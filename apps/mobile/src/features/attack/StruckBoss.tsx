import { isEnraged, type Fight } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { colors } from '../../theme/tokens';
import { createShake, Keyframed, type Keyframe } from '../../ui';
import { BossImage } from '../boss/BossImage';
import { TIMING } from './timing';

const { impact, reply, shatter, end } = TIMING;
const RAGE_COLOR = '#FFB02E';
const RECOIL_MS = 440;

const RECOIL: Keyframe[] = [
  { at: 0, scale: 0.9 },
  { at: impact, scale: 1, rotate: 0 },
  { at: impact + 70, scale: 0.88, rotate: -7 },
  { at: impact + RECOIL_MS, scale: 0.96, rotate: 0 },
  ...createShake(impact, RECOIL_MS, [20, 2]),
];
const TAUNT: Keyframe[] = [
  { at: reply, scale: 0.96 },
  { at: reply + 200, scale: 1.02 },
  { at: end, scale: 1.04 },
];
const RAGE: Keyframe[] = [
  { at: reply, scale: 0.94 },
  { at: reply + 140, scale: 1.16 },
  { at: reply + 700, scale: 1.06 },
  ...createShake(reply, 900, [9, 1]),
];
const COLLAPSE: Keyframe[] = [
  ...createShake(impact + RECOIL_MS + 40, shatter - impact - RECOIL_MS - 40, [1, 9]),
  { at: shatter - 120, scale: 1.02 },
  { at: shatter, scale: 0.9, opacity: 1 },
  { at: shatter + 1, opacity: 0 },
];

const HIT_FLASH: Keyframe[] = [
  { at: impact - 1, opacity: 0 },
  { at: impact, opacity: 1 },
  { at: impact + 110, opacity: 1 },
  { at: impact + 280, opacity: 0 },
];
const DEFEAT_FLASH: Keyframe[] = [
  ...HIT_FLASH,
  { at: shatter - 550, opacity: 0 },
  { at: shatter, opacity: 0.95 },
];
const RAGE_AURA: Keyframe[] = [0, 1, 2].flatMap((pulse) => {
  const at = reply + pulse * 640;
  return [
    { at, opacity: 0, scale: 1 },
    { at: at + 80, opacity: 0.95, scale: 1.05 },
    { at: at + 630, opacity: 0, scale: 1.24 },
  ];
});

interface StruckBossProps {
  fight: Fight;
  time: SharedValue<number>;
  size: number;
}

/** The boss recoils, and then taunts, rages or collapses. */
export function StruckBoss({ fight, time, size }: StruckBossProps): ReactNode {
  const isDefeated = fight.hp === 0;
  const replyFrames = isEnraged(fight) ? RAGE : TAUNT;
  return (
    <Keyframed time={time} frames={[...RECOIL, ...(isDefeated ? COLLAPSE : replyFrames)]}>
      {isEnraged(fight) && (
        <Keyframed time={time} frames={RAGE_AURA} style={StyleSheet.absoluteFill}>
          <BossImage fight={fight} size={size} tintColor={RAGE_COLOR} />
        </Keyframed>
      )}
      <BossImage fight={fight} size={size} />
      <Keyframed
        time={time}
        frames={isDefeated ? DEFEAT_FLASH : HIT_FLASH}
        style={StyleSheet.absoluteFill}
      >
        <BossImage fight={fight} size={size} tintColor={colors.text} />
      </Keyframed>
    </Keyframed>
  );
}
