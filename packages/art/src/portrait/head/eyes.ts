import { INK, mixColors, type Tones } from '../../color';
import {
  clipToPath,
  createLinearGradient,
  fillPath,
  outlinePath,
  type Drawing,
} from '../../drawing';
import { createEllipse, formatPoint, type Point } from '../../paths';
import { getBezierPoint, mapPath, placePath, taperLines } from '../pathData';
import { createCelTones, WHITE } from '../tones';
import type { FacePose } from './expressions';
import type { EyeShape, Lid } from './eyeShapes';

const EYE_Y = 20;
const LASH_COLOR = '#1C0F1E';

/** The head is turned to the left, so the far eye is narrower. Both irises look at the viewer. */
const EYES = [
  { x: 30, scaleX: 1, irisX: 31, irisScaleX: 1 },
  { x: -51, scaleX: -0.76, irisX: -48.5, irisScaleX: 0.84 },
];

const CLOSED_LIDS = {
  smiling: 'M-22 8C-14 -13 16 -15 29 7L23 8C12 -6 -11 -6 -22 8Z',
  resting: 'M-23 4C-10 11 12 10 26 1L32 1L27 6C12 17 -11 15 -23 4Z',
};

/** Copies `path` from the eye's coordinates to both eyes, as one path. */
export function placeOnEyes(path: string): string {
  return EYES.map((eye) => mapPath(path, ([x, y]) => [eye.x + x * eye.scaleX, EYE_Y + y])).join('');
}

function formatShifted([x, y]: Point, deltaX = 0, deltaY = 0): string {
  return formatPoint([x + deltaX, y + deltaY]);
}

function poseLid({ upperLid, lowerLidY }: EyeShape, { lidDrop }: FacePose): Lid {
  const dropPoint = ([x, y]: Point, ratio: number): Point => [x, y + (lowerLidY - y) * ratio];
  return [
    dropPoint(upperLid[0], lidDrop[0] * 0.5),
    dropPoint(upperLid[1], lidDrop[0]),
    dropPoint(upperLid[2], lidDrop[1]),
    dropPoint(upperLid[3], lidDrop[1] * 0.6),
  ];
}

function createLash(lid: Lid, { lashWidth, lowerLidY, hasLongLashes }: EyeShape): string {
  const [inner, innerControl, outerControl, outer] = lid;
  const hookLength = (lowerLidY - outer[1]) * 0.66;
  return [
    `M${formatShifted(inner, -2, 2)}`,
    `C${formatShifted(innerControl, -3, -lashWidth * 0.8)} ${formatShifted(outerControl, 1, -lashWidth * 1.25)} ${formatShifted(outer, 2, -lashWidth * 0.65)}`,
    `L${formatShifted(outer, hasLongLashes ? 7 : 4, 0)}L${formatShifted(outer, 2.5, 2)}`,
    `Q${formatShifted(outer, 1, hookLength * 0.6)} ${formatShifted(outer, -5, hookLength)}`,
    `Q${formatShifted(outer, -2, hookLength * 0.4)} ${formatShifted(outer, -3, 0)}`,
    `C${formatShifted(outerControl, 0, 1)} ${formatShifted(innerControl, 0, 1)} ${formatShifted(inner, -2, 2)}Z`,
  ].join('');
}

function createLashTips(lid: Lid): string {
  const tip = 'M-5 -4Q3 -5 8 -11Q7 -3 2 0Z';
  return (
    placePath(tip, getBezierPoint(lid, 0.72), -4, 0.95) +
    placePath(tip, getBezierPoint(lid, 0.9), 16)
  );
}

/** The lit edge under the lashes keeps them readable on dark skin. */
export function drawClosedEyes(kind: keyof typeof CLOSED_LIDS, skin: Tones): Drawing {
  const lashes = placeOnEyes(CLOSED_LIDS[kind]);
  return [
    fillPath(placePath(lashes, [0, 3]), skin.light, 0.8),
    outlinePath(lashes, LASH_COLOR, LASH_COLOR, 1),
  ];
}

export function drawOpenEyes(shape: EyeShape, color: string, pose: FacePose, skin: Tones): Drawing {
  const lid = poseLid(shape, pose);
  const [inner, innerControl, outerControl, outer] = lid;
  const bottom = shape.lowerLidY;
  const formatLid = (deltaY: number): string =>
    `M${formatShifted(inner, 0, deltaY)}C${[innerControl, outerControl, outer].map((point) => formatShifted(point, 0, deltaY)).join(' ')}`;
  const sclera = placeOnEyes(
    `${formatLid(0)}C25 ${bottom - 8} 18 ${bottom} 3 ${bottom}C-10 ${bottom} -19 ${bottom - 3} ${formatPoint(inner)}Z`,
  );
  const crease = `M${formatShifted(getBezierPoint(lid, 0.12), -1, -8)}Q${formatShifted(getBezierPoint(lid, 0.42), -3, -15)} ${formatShifted(getBezierPoint(lid, 0.76), 0, -10)}`;

  const radiusX = shape.irisRadii[0] * pose.irisScale;
  const radiusY = shape.irisRadii[1] * pose.irisScale;
  const irisY = EYE_Y + bottom - shape.irisRadii[1] + 0.5;
  /** An ellipse on both irises, in units of the iris's radii. It is not mirrored. */
  const createSpots = (x: number, y: number, width: number, height: number): string =>
    EYES.map(({ irisX, irisScaleX }) =>
      createEllipse(
        irisX + x * radiusX * irisScaleX,
        irisY + y * radiusY,
        width * radiusX * irisScaleX,
        height * radiusY,
      ),
    ).join('');
  const highlightY = Math.max(-0.4, (EYE_Y + getBezierPoint(lid, 0.4)[1] + 5 - irisY) / radiusY);
  const iris = createCelTones(color);
  const pupilColor = mixColors(iris.deep, INK, 0.6);

  return [
    fillPath(placeOnEyes(taperLines(formatLid(-6), 9)), skin.shadow, 0.7),
    fillPath(sclera, '#FFFCFA'),
    clipToPath(sclera, [
      outlinePath(
        createSpots(0, 0, 1, 1),
        createLinearGradient([
          [0.12, pupilColor],
          [0.5, iris.shadow],
          [0.8, color],
        ]),
        pupilColor,
        1.6,
      ),
      fillPath(createSpots(0, 0.56, 0.62, 0.34), mixColors(iris.light, WHITE, 0.2), 0.9),
      fillPath(createSpots(0, -0.04, 0.38, 0.44), pupilColor),
      fillPath(placeOnEyes(`${formatLid(6.5)}L30 -30L-26 -30Z`), '#3A2466', 0.3),
    ]),
    fillPath(
      placeOnEyes(
        createLash(lid, shape) +
          (shape.hasLongLashes ? createLashTips(lid) : '') +
          taperLines(`M-10 ${bottom - 0.5}Q6 ${bottom + 3} 19 ${bottom - 3.5}`, 3.4),
      ),
      LASH_COLOR,
    ),
    fillPath(placeOnEyes(taperLines(crease, 2.2)), skin.line, 0.75),
    fillPath(
      createSpots(-0.46, highlightY, 0.34, 0.24) + createSpots(0.54, 0.36, 0.15, 0.11),
      WHITE,
    ),
  ];
}
