import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import type { CheckName } from './checks/check';
import type { FormRule } from './checks/rules';
import { looped, type Moment, type Motion, type Take } from './motion/take';
import { solidsOf, type Prop, type Solid } from './props/solid';
import type { View } from './render/camera';
import type { Inset } from './render/inset';
import type { Body } from './rig/body';
import { mirrorWorkingSide, type WorkingSide } from './workingSide';

/** How one exercise is shown. */
export interface Demo {
  view: View;
  motion: Motion;
  props?: readonly Prop[];
  /** The side that is lit; both by default. It swaps in the mirrored half of an alternating motion. */
  workingSide?: WorkingSide;
  /** A close-up of the lit muscles, for a pose that hides them. */
  inset?: Inset;
  /** What good form is, as rules that the checks enforce. */
  form?: readonly FormRule[];
  /** The index of the key on the poster. Left out, it is the key furthest from the first. */
  poster?: number;
  /** Checks that do not apply, each with its reason. */
  allow?: Partial<Record<CheckName, string>>;
}

/** By exercise id. */
export type Demos = Record<string, Demo>;

export interface Scene {
  body: Body;
  solids: Solid[];
  workingSide: WorkingSide;
}

export interface Performance extends Take {
  sceneAt: (moment: Moment) => Scene;
}

export function createPerformance({ motion, props = [], workingSide = 'both' }: Demo): Performance {
  const take = motion(false);
  const mirroredSide = mirrorWorkingSide(workingSide);
  const sceneAt = memoize((moment: Moment) => {
    const loop = {
      start: looped(take.keys, 0)(),
      keys: take.keys.map((key) => key()),
      phase: take.frames.indexOf(moment) / take.frames.length,
    };
    const isMirrored = take.mirroredFrames?.includes(moment);
    return {
      body: moment(),
      solids: solidsOf(props, moment(), loop),
      workingSide: isMirrored ? mirroredSide : workingSide,
    };
  });
  return { ...take, sceneAt };
}

/** The keys, and one in `stride` of the distinct frames. */
export function sampleScenes({ frames, keys, sceneAt }: Performance, stride: number): Scene[] {
  return uniq([...keys, ...uniq(frames).filter((_, index) => index % stride === 0)]).map((moment) =>
    sceneAt(moment),
  );
}
