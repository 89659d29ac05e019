import type { Scene } from '../demo';
import { distanceTo, outlineOf, type Solid } from '../props/solid';
import { volumesOf, type Volume } from '../rig/volumes';
import { overLimit, type Reading } from './reading';

/** Flesh and padding give a little. */
const FLOOR_GIVE = 0.02;
const PROP_GIVE = 0.03;
const FLESH_GIVE = 0.04;

const KEPT_APART = [
  [/forearm|hand/, /hips|waist|chest|head|thigh|shin/],
  [/upper arm|thigh|shin/, /head/],
  [/shin/, /chest/],
  [/left (thigh|shin|foot|toes)/, /right (thigh|shin|foot|toes)/],
  [/left forearm/, /right forearm/],
] as const;

function nameOf(solid: Solid): string {
  return `${solid.equipment?.[0] ?? 'prop'} (${solid.material} ${solid.shape})`;
}

export function throughFloor({ body, solids }: Scene): Reading[] {
  const low = solids.filter(({ frame, halfSize }) => frame.position.y < halfSize.length());
  return [
    ...volumesOf(body).flatMap(({ part, centre, radius }) =>
      overLimit(radius - centre.y, FLOOR_GIVE, `the ${part} sinks into the floor`),
    ),
    ...low.flatMap((solid) =>
      overLimit(
        -Math.min(...outlineOf(solid).map(({ y }) => y)),
        PROP_GIVE,
        `the ${nameOf(solid)} sinks into the floor`,
      ),
    ),
  ];
}

function isNear({ frame, halfSize }: Solid, { centre, radius }: Volume): boolean {
  return frame.position.distanceToSquared(centre) < 2 * (halfSize.lengthSq() + radius * radius);
}

export function throughProps({ body, solids }: Scene): Reading[] {
  const volumes = volumesOf(body).filter(({ part }) => !part.endsWith('hand'));
  return solids
    .filter((solid) => !solid.soft)
    .flatMap((solid) =>
      volumes
        .filter((volume) => isNear(solid, volume))
        .flatMap(({ part, centre, radius }) =>
          overLimit(
            radius - distanceTo(solid, centre),
            PROP_GIVE,
            `the ${nameOf(solid)} cuts into the ${part}`,
          ),
        ),
    );
}

export function throughItself({ body }: Scene): Reading[] {
  const volumes = volumesOf(body);
  return KEPT_APART.flatMap(([these, those]) => {
    const others = volumes.filter(({ part }) => those.test(part));
    return volumes
      .filter(({ part }) => these.test(part))
      .flatMap((volume) => overlaps(volume, others));
  });
}

function overlaps({ part, centre, radius }: Volume, others: Volume[]): Reading[] {
  return others
    .filter((other) => centre.distanceToSquared(other.centre) < (radius + other.radius) ** 2)
    .flatMap((other) =>
      overLimit(
        radius + other.radius - centre.distanceTo(other.centre),
        FLESH_GIVE,
        `the ${part} cuts into the ${other.part}`,
      ),
    );
}

/** The least distance from the figure to the floor or to anything that could bear it. */
export function clearance({ body, solids }: Scene): number {
  const firm = solids.filter((solid) => !solid.soft);
  return Math.min(
    ...volumesOf(body).map(
      ({ centre, radius }) =>
        Math.min(centre.y, ...firm.map((solid) => distanceTo(solid, centre))) - radius,
    ),
  );
}
