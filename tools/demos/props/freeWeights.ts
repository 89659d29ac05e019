import type { Body } from '../rig/body';
import { locate } from '../rig/landmarks';
import {
  ORIGIN,
  OUT,
  UP,
  clamp,
  direction,
  frameAt,
  fromAxes,
  squareTo,
  turned,
  vector,
  type Frame,
  type Side,
} from '../rig/space';
import { ball, disc, find, pair, tube, within, type Spot } from './shapes';
import { backdrop, equipment, makeTranslucent, soft, twoHanded, type Prop } from './solid';

export type Holder = Side | 'both';

/** The frame of a held thing: its handle runs along X, and Y leads back up the forearms. */
export function heldBy(body: Body, holder: Holder): Frame {
  if (holder !== 'both') return body.arms[holder].grip;
  const { left, right } = body.arms;
  const across = left.grip.position.clone().sub(right.grip.position).normalize();
  const upForearms = direction(left.grip.rotation, UP).add(direction(right.grip.rotation, UP));
  return {
    position: locate(body, 'hands'),
    rotation: fromAxes(across, squareTo(upForearms, across)),
  };
}

/** Parts drawn about a handle along X, carried in one hand or between both. */
export function held(holder: Holder, ...parts: Prop[]): Prop {
  return (body) => within(heldBy(body, holder), holder === 'both' ? twoHanded(parts) : parts);
}

/** The radius of a full-size plate, and so the height of a bar on the floor. */
export const FULL_PLATE = 0.225;

interface BarbellOptions {
  plate?: number;
  at?: Spot;
  /** The plate that the camera looks through. */
  translucentSide?: Side;
}

/** In both hands, or level at a given spot. */
export function createBarbell({ plate = 0.165, at, translucentSide }: BarbellOptions = {}): Prop {
  const bar = equipment(
    'barbell',
    disc(ORIGIN, 0.014, 1.3, 'steel'),
    pair((sign, side) => {
      const weightPlate = disc([0.68 * sign, 0, 0], plate, 0.05);
      return [
        backdrop(disc([0.73 * sign, 0, 0], 0.025, 0.22, 'steel')),
        side === translucentSide ? makeTranslucent(weightPlate) : weightPlate,
        disc([0.72 * sign, 0, 0], 0.045, 0.03, 'trim'),
      ];
    }),
  );
  return at ? (body) => within(frameAt(find(at, body)), bar) : held('both', bar);
}

export function ezBar(): Prop {
  const half = (sign: number): Prop => [
    tube(
      [
        ORIGIN,
        [0.07 * sign, 0, 0],
        [0.13 * sign, 0.025, 0],
        [0.25 * sign, -0.025, 0],
        [0.32 * sign, 0, 0],
        [0.44 * sign, 0, 0],
      ],
      0.014,
    ),
    disc([0.5 * sign, 0, 0], 0.024, 0.16, 'steel'),
    disc([0.47 * sign, 0, 0], 0.115, 0.045),
  ];
  return equipment('ez-bar', held('both', pair(half)));
}

const DUMBBELL = equipment(
  'dumbbell',
  disc(ORIGIN, 0.015, 0.27, 'steel'),
  pair((sign) => disc([0.098 * sign, 0, 0], 0.058, 0.058)),
);

export function dumbbells(): Prop {
  return pair((_, side) => dumbbell(side));
}

/** One dumbbell. Both hands hold it by its two ends. */
export function dumbbell(holder: Holder): Prop {
  return held(holder, DUMBBELL);
}

/** One dumbbell cupped by its top end, which hangs along the trunk, plumb, or beyond the hands. */
export function cuppedDumbbell(hangs: 'trunk' | 'plumb' | 'beyond' = 'trunk'): Prop {
  return (body) => {
    const { position, rotation } = heldBy(body, 'both');
    const upright = {
      trunk: body.trunk.chest.rotation,
      plumb: frameAt(ORIGIN).rotation,
      beyond: rotation,
    }[hangs];
    return within(
      { position, rotation: turned(upright, 0, 0, 90) },
      within(frameAt([-0.055, 0, 0]), DUMBBELL),
    );
  };
}

/** Hangs from a handle along X at the origin. */
export const KETTLEBELL = equipment(
  'kettlebell',
  soft(
    tube(
      [
        [0.06, -0.1, 0],
        [0.085, -0.03, 0],
        [0.065, 0, 0],
        [-0.065, 0, 0],
        [-0.085, -0.03, 0],
        [-0.06, -0.1, 0],
      ],
      0.015,
      'iron',
    ),
  ),
  ball([0, -0.15, 0], 0.09),
);

/** The bell swings on `beyond` the hands, hangs `plumb`, or is `racked` behind the forearm. */
export function kettlebell(holder: Holder, hangs: 'beyond' | 'plumb' | 'racked' = 'beyond'): Prop {
  return (body) => {
    const { position, rotation } = heldBy(body, holder);
    if (hangs === 'plumb') {
      const handle = squareTo(direction(rotation, OUT), vector(UP));
      return within({ position, rotation: fromAxes(handle, vector(UP)) }, KETTLEBELL);
    }
    // A racked bell rolls round the wrist as the forearm rises, which also serves a clean.
    const raised = hangs === 'racked' ? clamp(-1.4 * direction(rotation, UP).y, 0, 1) : 0;
    return within({ position, rotation: turned(rotation, 118 * raised) }, KETTLEBELL);
  };
}

export const MEDICINE_BALL_RADIUS = 0.115;

export function medicineBall(at: Spot = 'hands'): Prop {
  return (body) =>
    equipment(
      'medicine-ball',
      within(
        { position: find(at, body), rotation: body.trunk.chest.rotation },
        ball(ORIGIN, MEDICINE_BALL_RADIUS, 'wood'),
        disc(ORIGIN, MEDICINE_BALL_RADIUS + 0.001, 0.02, 'frame'),
      ),
    );
}

export const AB_WHEEL_RADIUS = 0.1;

export function abWheel(): Prop {
  const wheel = [
    disc(ORIGIN, AB_WHEEL_RADIUS, 0.06),
    disc(ORIGIN, 0.06, 0.066, 'trim'),
    disc(ORIGIN, 0.016, 0.34, 'steel'),
  ];
  return equipment('ab-wheel', held('both', wheel));
}
