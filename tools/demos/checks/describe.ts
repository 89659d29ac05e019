import type { Demo } from '../demo';
import { locate, type Landmark } from '../rig/landmarks';
import { elbowBend, hipBend, kneeBend } from './measures';

const LANDMARKS: Landmark[] = [
  'hips',
  'shoulders',
  'head',
  'leftElbow',
  'leftHand',
  'rightHand',
  'leftKnee',
  'rightKnee',
  'leftFoot',
  'rightFoot',
];

/** Where the solver put the body at each key, for fitting pins and props to it. */
export function describeKeys({ motion }: Demo): string[] {
  return motion(false).keys.map((key, index) => {
    const body = key();
    const bends = Object.entries({ elbows: elbowBend, hips: hipBend, knees: kneeBend }).map(
      ([name, bend]) =>
        `${name} ${Math.round(bend('left')(body))}/${Math.round(bend('right')(body))}°`,
    );
    const places = LANDMARKS.map(
      (name) => `${name} [${[...locate(body, name)].map((value) => Number(value.toFixed(2)))}]`,
    );
    return `key ${index}: pitch ${Math.round(body.pose.angles.pitch)}° ${[...bends, ...places].join(' ')}`;
  });
}
