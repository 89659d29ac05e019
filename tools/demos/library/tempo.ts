import { stages } from '../motion/motions';
import type { Motion } from '../motion/take';
import type { Pose } from '../rig/pose';

/** Seconds to move to the `to` pose, to hold it, and to return to the `from` pose. */
export interface Tempo {
  moveSeconds: number;
  holdSeconds?: number;
  returnSeconds: number;
}

const DEFAULT_PAUSE_SECONDS = 0.2;

/** A rep with asymmetric timing, for exercises whose instructions prescribe a tempo. */
export function createTempoRep(
  { base = {}, from = {}, to }: { base?: Pose; from?: Pose; to: Pose },
  { moveSeconds, holdSeconds = DEFAULT_PAUSE_SECONDS, returnSeconds }: Tempo,
): Motion {
  return stages(base, [
    { pose: from, pause: DEFAULT_PAUSE_SECONDS, seconds: moveSeconds },
    { pose: to, pause: holdSeconds, seconds: returnSeconds },
  ]);
}
