import {
  ORIGIN,
  block,
  disc,
  frameAt,
  onArc,
  pair,
  within,
  type Prop,
  type Vec,
} from '../../language';

/** A machine's display, facing back at the figure. */
export function display(centre: Vec, width = 0.24): Prop {
  return within(
    frameAt(centre, 25),
    block(ORIGIN, [width, 0.2, 0.05], 'iron'),
    block([0, 0, -0.026], [width - 0.05, 0.14, 0.004], 'trim'),
  );
}

/** A wheel with a pair of studs, which show it turning forward once in each loop. */
export function flywheel(centre: Vec, radius: number, width: number): Prop {
  return (_, { phase }) => [
    disc(centre, radius, width),
    disc(centre, radius * 0.3, width + 0.012, 'frame'),
    pair((sign) =>
      disc(onArc(centre, sign * radius * 0.68, -360 * phase), 0.02, width + 0.008, 'trim'),
    ),
  ];
}
