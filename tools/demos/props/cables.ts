import times from 'lodash/times';
import type { Vector3 } from 'three';

import type { Body } from '../rig/body';
import { locate } from '../rig/landmarks';
import {
  ORIGIN,
  OUT,
  degrees,
  direction,
  onArc,
  toWorld,
  vector,
  type Side,
  type Vec,
} from '../rig/space';
import { held } from './freeWeights';
import { weightStack } from './machineParts';
import { ball, beam, disc, find, pair, rod, tube, within, type Spot } from './shapes';
import { backdrop, equipment, soft, type Prop } from './solid';

/** What joins a line that comes from `source` to the body: its parts, and where the line clips on. */
export type Attachment = (body: Body, source: Vector3) => { parts: Prop; clip: Vector3 };

function towards(from: Vector3, to: Vector3, distance: number): Vector3 {
  return to.clone().sub(from).clampLength(0, distance).add(from);
}

export function stirrup(side: Side): Attachment {
  return (body, source) => {
    const { grip } = body.arms[side];
    const clip = towards(grip.position, source, 0.12);
    const straps = pair((sign) => rod(toWorld(grip, [0.062 * sign, 0, 0]), clip, 0.006, 'iron'));
    return { clip, parts: soft(held(side, disc(ORIGIN, 0.016, 0.135)), straps) };
  };
}

export function straightBar(width = 0.55): Attachment {
  return (body) => ({
    clip: locate(body, 'hands'),
    parts: held('both', disc(ORIGIN, 0.014, width, 'steel')),
  });
}

const ROPE_TAIL = 0.3;

export const ropeHandle: Attachment = (body, source) => {
  const middle = locate(body, 'hands');
  const spread = middle.distanceTo(locate(body, 'leftHand'));
  const clip = towards(middle, source, Math.sqrt(Math.max(0.005, ROPE_TAIL ** 2 - spread ** 2)));
  const tails = pair((sign, side) => {
    const { grip } = body.arms[side];
    const knot = toWorld(grip, [-0.06 * sign, 0, 0]);
    return [
      tube([clip, toWorld(grip, [0.045 * sign, 0, 0]), knot], 0.013, 'wood'),
      ball(knot, 0.024),
    ];
  });
  return { clip, parts: soft(tails) };
};

export function ankleCuff(side: Side): Attachment {
  return ({ legs }) => ({
    clip: toWorld(legs[side].lower, [0, -0.36, 0]),
    parts: soft(within(legs[side].lower, rod([0, -0.33, 0], [0, -0.39, 0], 0.042, 'iron'))),
  });
}

/** No handle: the line is simply held, stood on or looped there. */
export function tiedTo(spot: Spot): Attachment {
  return (body) => ({ clip: find(spot, body), parts: [] });
}

/** A cable from a pulley. Its tower stands at `tower`, or else just beyond the pulley. */
export function cable(pulley: Vec, attachment: Attachment, { tower }: { tower?: Vec } = {}): Prop {
  const source = vector(pulley);
  const below = vector(pulley).setY(0);
  const foot = tower ?? below.setLength(below.length() + 0.2).toArray();
  const yaw = degrees(Math.atan2(foot[0], foot[2]));
  const mount = vector(foot).setY(pulley[1]);
  const crossbar = vector([foot[2], 0, -foot[0]]).setLength(0.18);
  const station = [
    weightStack(foot, (body) => attachment(body, source).clip.distanceTo(source), {
      height: Math.max(2.1, pulley[1]),
      yaw,
    }),
    beam(mount, source, 0.04),
    backdrop(beam(mount.clone().add(crossbar), mount.clone().sub(crossbar), 0.04)),
    ball(source, 0.045, 'trim'),
  ];
  return equipment('cable', station, (body) => {
    const { parts, clip } = attachment(body, source);
    return [parts, soft(rod(source, clip, 0.005))];
  });
}

const BAND_RADIUS = 0.009;

/** A band from an anchor, which may be on the body. */
export function band(anchor: Spot, attachment: Attachment): Prop {
  return equipment('band', (body) => {
    const source = find(anchor, body);
    const { parts, clip } = attachment(body, source);
    return [parts, soft(rod(source, clip, BAND_RADIUS, 'rubber'))];
  });
}

const LOOP_PLACES = {
  thighs: { bone: 'upper', down: 0.34, radius: 0.07 },
  ankles: { bone: 'lower', down: 0.33, radius: 0.04 },
} as const;

/** A short loop of band around both legs. */
export function miniBand(around: keyof typeof LOOP_PLACES): Prop {
  const { bone, down, radius } = LOOP_PLACES[around];
  return ({ legs }) => {
    const cuffs = pair((_, side) =>
      within(legs[side][bone], rod([0, 0.015 - down, 0], [0, -0.015 - down, 0], radius, 'rubber')),
    );
    const spans = pair((sign) => {
      const edge: Vec = [0, -down, sign * (radius - 0.01)];
      return rod(toWorld(legs.left[bone], edge), toWorld(legs.right[bone], edge), 0.012, 'rubber');
    });
    return equipment('band', soft(cuffs, spans));
  };
}

/** A skipping rope that is overhead as the loop starts, and goes round `turns` times in it. */
export function jumpRope(turns = 1): Prop {
  return (body, { phase }) => {
    const centre = locate(body, 'hands');
    const halfWidth = centre.distanceTo(locate(body, 'leftHand'));
    const points = times(25, (index) => {
      const along = (Math.PI * index) / 24;
      const point = vector(
        onArc(centre.toArray(), 1.1 * Math.sin(along), 180 - 360 * turns * phase),
      );
      point.addScaledVector(direction(body.trunk.hips.rotation, OUT), halfWidth * Math.cos(along));
      return point.setY(Math.max(0.008, point.y));
    });
    return equipment(
      'jump-rope',
      soft(
        tube(points, 0.007, 'rubber'),
        pair((_, side) => held(side, disc(ORIGIN, 0.016, 0.15))),
      ),
    );
  };
}
