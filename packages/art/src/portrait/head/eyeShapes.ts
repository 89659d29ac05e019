import type { Point } from '../../paths';

export type Lid = readonly [inner: Point, innerControl: Point, outerControl: Point, outer: Point];

/** The origin is the centre of the eye, and x grows towards its outer corner. */
export interface EyeShape {
  label: string;
  upperLid: Lid;
  lowerLidY: number;
  irisRadii: Point;
  lashWidth: number;
  hasLongLashes: boolean;
}

export const HERO_EYE_SHAPES = {
  bold: {
    label: 'Bold',
    upperLid: [
      [-23, 2],
      [-16, -16],
      [10, -18],
      [26, -7],
    ],
    lowerLidY: 15,
    irisRadii: [14, 17.5],
    lashWidth: 5.5,
    hasLongLashes: false,
  },
  round: {
    label: 'Round',
    upperLid: [
      [-22, 0],
      [-16, -23],
      [16, -24],
      [26, -2],
    ],
    lowerLidY: 21,
    irisRadii: [15.5, 20.5],
    lashWidth: 6.5,
    hasLongLashes: true,
  },
  sharp: {
    label: 'Sharp',
    upperLid: [
      [-24, 6],
      [-15, -12],
      [8, -15],
      [28, -9],
    ],
    lowerLidY: 12,
    irisRadii: [12, 14.5],
    lashWidth: 5.5,
    hasLongLashes: false,
  },
  upturned: {
    label: 'Upturned',
    upperLid: [
      [-23, 7],
      [-17, -16],
      [8, -20],
      [27, -9],
    ],
    lowerLidY: 16,
    irisRadii: [14, 18],
    lashWidth: 7,
    hasLongLashes: true,
  },
  gentle: {
    label: 'Gentle',
    upperLid: [
      [-23, -2],
      [-13, -18],
      [15, -16],
      [27, 4],
    ],
    lowerLidY: 17,
    irisRadii: [14.5, 18],
    lashWidth: 6.5,
    hasLongLashes: true,
  },
  narrow: {
    label: 'Narrow',
    upperLid: [
      [-24, 3],
      [-14, -9],
      [12, -11],
      [28, -2],
    ],
    lowerLidY: 11,
    irisRadii: [11.5, 13],
    lashWidth: 5,
    hasLongLashes: false,
  },
} satisfies Record<string, EyeShape>;

export const EYE_SHAPES = {
  ...HERO_EYE_SHAPES,
  small: {
    label: 'Small',
    upperLid: [
      [-18, 2],
      [-12, -11],
      [10, -12],
      [21, 0],
    ],
    lowerLidY: 10,
    irisRadii: [7, 9],
    lashWidth: 3,
    hasLongLashes: false,
  },
  hooded: {
    label: 'Hooded',
    upperLid: [
      [-21, 0],
      [-10, -7],
      [12, -6],
      [25, 4],
    ],
    lowerLidY: 10,
    irisRadii: [9, 10.5],
    lashWidth: 3.5,
    hasLongLashes: false,
  },
  stern: {
    label: 'Stern',
    upperLid: [
      [-22, 5],
      [-14, -7],
      [8, -9],
      [25, -7],
    ],
    lowerLidY: 9,
    irisRadii: [8, 10],
    lashWidth: 3.8,
    hasLongLashes: false,
  },
} satisfies Record<string, EyeShape>;

export type EyeShapeId = keyof typeof EYE_SHAPES;
