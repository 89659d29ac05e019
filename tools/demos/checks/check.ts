import type { Exercise } from '@tokkun/contract';
import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';

import { createPerformance, type Demo, type Performance, type Scene } from '../demo';
import { FRAMES_PER_SECOND, looped } from '../motion/take';
import { jointLimits, reach } from './anatomy';
import { clearance, throughFloor, throughItself, throughProps } from './collisions';
import { jumps, slides, type Step } from './continuity';
import { overLimit, worst, type Reading } from './reading';

export type CheckName =
  'reach' | 'joints' | 'floor' | 'props' | 'self' | 'slide' | 'jump' | 'support' | 'equipment';

interface Sample {
  frame: number;
  scene: Scene;
}

/** What is wrong with a demo, in words. It looks at every key, and at one frame in `stride`. */
export function checkDemo(demo: Demo, exercise: Pick<Exercise, 'equipment'>, stride = 1): string[] {
  const performance = createPerformance(demo);
  const samples = sample(performance, stride);
  const distinct = uniqBy(samples, 'scene');
  const keys = performance.keys.map((key) => performance.sceneAt(key));
  const eachScene = (check: (scene: Scene) => Reading[]): Reading[] =>
    distinct.flatMap(({ scene, frame }) => timed(check(scene), frame));
  const eachStep = (check: (step: Step) => Reading[]): Reading[] =>
    samples.flatMap(({ scene, frame }, index) => {
      const next = looped(samples, index + 1);
      const frames = (next.frame || performance.frames.length) - frame;
      return timed(check({ from: scene, to: next.scene, frames }), frame);
    });

  const readings: Record<CheckName, Reading[]> = {
    reach: eachScene(reach),
    joints: eachScene(jointLimits),
    floor: eachScene(throughFloor),
    props: eachScene(throughProps),
    self: eachScene(throughItself),
    slide: eachStep(slides),
    jump: eachStep(jumps),
    support: overLimit(Math.min(...keys.map(clearance)), 0.02, 'the figure floats at every key'),
    equipment: missingEquipment(looped(keys, 0), exercise),
  };
  const bodies = distinct.map(({ scene }) => scene.body);
  const keyBodies = keys.map(({ body }) => body);
  return [
    ...Object.entries(readings).filter(([name]) => !demo.allow?.[name as CheckName]),
    ...(demo.form ?? []).map((rule) => ['form', rule(bodies, keyBodies)] as const),
  ].flatMap(([name, found]) => (found.length > 0 ? [`${name}: ${worst(found)?.problem}`] : []));
}

function sample({ frames, keys, sceneAt }: Performance, stride: number): Sample[] {
  return frames.flatMap((moment, frame) =>
    keys.includes(moment) || frames.indexOf(moment) % stride === 0
      ? [{ frame, scene: sceneAt(moment) }]
      : [],
  );
}

function timed(readings: Reading[], frame: number): Reading[] {
  return readings.map(({ excess, problem }) => ({
    excess,
    problem: `${problem}, at ${(frame / FRAMES_PER_SECOND).toFixed(2)} s`,
  }));
}

function missingEquipment(
  { solids }: Scene,
  { equipment }: Pick<Exercise, 'equipment'>,
): Reading[] {
  const missing = difference(
    equipment,
    solids.flatMap((solid) => solid.equipment ?? []),
  );
  return missing.length > 0
    ? [{ excess: missing.length, problem: `no ${missing.join(' or ')} is shown` }]
    : [];
}
