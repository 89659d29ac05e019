import {
  KNEE_HEIGHT,
  beam,
  block,
  equipment,
  frame,
  locate,
  pad,
  pair,
  shifted,
  tube,
  vector,
  weightStack,
  type Prop,
  type Vec,
} from '../../language';

export const ASSIST_TOWER_Z = 0.68;

const steps = pair((sign) => {
  const [x, y, z] = [0.36 * sign, 0.3, 0.2];
  return [
    block([x, y, z], [0.2, 0.03, 0.28], 'iron'),
    frame([x, y, z], [x, 0.03, z], [x, 0.03, ASSIST_TOWER_Z], [0, 0.03, ASSIST_TOWER_Z]),
  ];
});

const kneePad: Prop = (body) => {
  const { y, z } = shifted(locate(body, 'knees'), [0, -KNEE_HEIGHT, -0.12]);
  return [
    pad([0, y, z], { width: 0.42, length: 0.4 }),
    pair((sign) => beam([0.18 * sign, y - 0.08, z], [0.18 * sign, 0.55, ASSIST_TOWER_Z], 0.04)),
  ];
};

/**
 * The knee pad rides up and down the tower, and the counterweight rises as it sinks.
 * The left handle runs through the points given.
 */
export function assistMachine(...handle: Vec[]): Prop {
  return equipment(
    'machine',
    weightStack([0, 0, ASSIST_TOWER_Z], (body) => -locate(body, 'knees').y, { height: 2 }),
    pair((_, side) =>
      tube(
        handle.map((point) => vector(point, side)),
        0.02,
      ),
    ),
    steps,
    kneePad,
  );
}
