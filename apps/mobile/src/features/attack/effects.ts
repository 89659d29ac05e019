import type { Stat } from '@tokkun/contract';
import range from 'lodash/range';

import type { Keyframe } from '../../ui';
import { BEAM, BLADE, BOLT, EXPLOSION, FLAME, RING, SEAL, type Shape } from './shapes';

export interface EffectLayer {
  shape: Shape;
  /** Rotates the shape together with its path of motion, in degrees. */
  angle?: number;
  /** `at` is relative to the impact. `x` and `y` are in percent of the boss's size. */
  frames: Keyframe[];
}

interface Effect {
  /** Defaults to the world's accent. */
  color?: string;
  /** A higher `tier` adds layers. */
  createLayers(tier: number): EffectLayer[];
}

const createFade = (startMs: number, endMs: number): Keyframe[] => [
  { at: startMs, opacity: 0 },
  { at: startMs + 40, opacity: 1 },
  { at: endMs - 180, opacity: 1 },
  { at: endMs, opacity: 0 },
];

const createSlash = (angle: number, at: number, y = 0, scaleY = 1): EffectLayer => ({
  shape: BLADE,
  angle,
  frames: [
    ...createFade(at - 110, 680),
    { at: at - 110, x: 110, y },
    { at, x: 0, scaleY: scaleY * 1.5 },
    { at: 380, scaleY },
    { at: 680, x: -6, scaleY: 0.1 },
  ],
});

const createShockWave = (at: number, pose: Partial<Keyframe> = {}): EffectLayer => ({
  shape: RING,
  frames: [...createFade(at, at + 520), { ...pose, at, scale: 0.3 }, { at: at + 520, scale: 1.6 }],
});

const SMASH: EffectLayer = {
  shape: EXPLOSION,
  frames: [
    ...createFade(-200, 640),
    { at: -200, x: 30, y: -90, scale: 0.3, rotate: -90 },
    { at: 0, x: 0, y: 0, scale: 0.5, rotate: 0 },
    { at: 80, scale: 1.3 },
    { at: 640, scale: 0.7, rotate: 10 },
  ],
};

const BLAST: EffectLayer = {
  shape: BEAM,
  angle: -48,
  frames: [
    ...createFade(-160, 760),
    { at: -160, x: -110 },
    { at: 0, x: 0 },
    ...range(8).map((index) => ({ at: index * 75, scaleY: index % 2 ? 0.85 : 1.2 })),
    { at: 760, scaleY: 0.05 },
  ],
};

const BINDING: EffectLayer = {
  shape: SEAL,
  frames: [
    ...createFade(-480, 720),
    { at: -480, scale: 2, rotate: -140 },
    { at: 0, scale: 1, rotate: 0 },
    { at: 720, scale: 1.12, rotate: 24 },
  ],
};

/** 0, -1, 1, -2, 2 and so on. */
const getAlternatingOffset = (index: number): number => Math.ceil(index / 2) * (-1) ** index;

function createFlame(index: number): EffectLayer {
  const offset = getAlternatingOffset(index);
  const at = Math.abs(offset) * 70;
  const scale = 0.95 - Math.abs(offset) * 0.17;
  return {
    shape: FLAME,
    frames: [
      ...createFade(at - 140, at + 700),
      { at: at - 140, x: offset * 19, y: 48, scale, scaleY: 0.1, rotate: offset * 7 },
      { at, y: 50 - scale * 50, scaleY: 1 },
      { at: at + 420, y: 42 - scale * 50, scaleX: 1, scaleY: 1.1 },
      { at: at + 700, y: -30, scaleX: 0.3, scaleY: 1.4 },
    ],
  };
}

const createBolt = (index: number): EffectLayer => ({
  shape: BOLT,
  angle: getAlternatingOffset(index) * 48 + 12,
  frames: [
    ...createFade(index * 80 - 80, 600),
    { at: index * 80 - 80, y: -130 },
    { at: index * 80, y: -52 },
  ],
});

export const EFFECTS: Record<Stat | 'basic', Effect> = {
  basic: { createLayers: () => [createSlash(-36, 0)] },
  strength: {
    color: '#FF9F43',
    createLayers: (tier) => [...range(tier).map((index) => createShockWave(index * 110)), SMASH],
  },
  agility: {
    color: '#4DF0C0',
    createLayers: (tier) =>
      range(tier + 3).map((index) =>
        createSlash(index * 137 - 30, index * 70 - 140, getAlternatingOffset(index) * 7, 0.5),
      ),
  },
  endurance: {
    color: '#4DB8FF',
    createLayers: (tier) => [
      BLAST,
      ...range(tier + 1).map((index) => ({
        ...createShockWave(index * 70, { x: -18 - index * 17, scaleX: 0.2, scaleY: 0.6 }),
        angle: BLAST.angle,
      })),
    ],
  },
  vitality: { color: '#9BEF4F', createLayers: (tier) => range(tier * 2 + 1).map(createFlame) },
  willpower: {
    color: '#C38BFF',
    createLayers: (tier) => [BINDING, ...range(tier).map(createBolt)],
  },
};
