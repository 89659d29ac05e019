import {
  addContour,
  createCurve,
  createEllipse,
  createTones,
  fillPath,
  getPolarPoint,
  INK,
  outlinePath,
  sampleSpine,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawLensFlare } from '../../../parts/glows';
import { parseSpine } from '../../../parts/parsing';
import { drawSizedCopies } from '../../../parts/placement';
import { drawSparkStreaks } from '../../../parts/sparks';
import { drawDebris, drawPlume } from '../parts/effects';
import { createLampGradient, drawAngryEyes, drawTeeth } from '../parts/features';
import {
  createAimedFrame,
  createFrame,
  getAnchor,
  nestFrame,
  projectPoint,
  unprojectAnchor,
  type Anchor,
} from '../parts/frames';
import {
  BRASS,
  createMaterial,
  ENAMEL,
  FIRE_LIGHT,
  IRON,
  ROCK,
  SNOW,
  STEEL,
} from '../parts/materials';
import { drawHose, SPIKE_PROFILE } from '../parts/mechanisms';
import { createGearOutline } from '../parts/outlines';
import { drawCottages, drawPines } from '../parts/scenery';
import { assembleMachine, drawColumn, drawLathe, drawLimb, drawPlate } from '../parts/solids';
import { getDistance } from '../parts/vectors';

const ORANGE = createMaterial('#F08A32');
const HEAD = createFrame([-70, -150, 150], [-24, 10, -14]);
const BODY_SPINE = parseSpine('110 270 62, 230 130 70, 262 -40 78, 170 -176 84, 10 -176 90');

function drawMountain(): Drawing {
  const snow = fillPath(
    'M-280 120L-370 290L-322 244L-318 262L-296 214L-282 240L-266 204L-236 250L-232 222L-190 262L-230 150ZM-110 180L-190 262L-146 244L-140 276L-116 236L-96 290L-82 244L-40 282L-20 236L-6 256L14 216L40 226L14 180ZM330 170L270 256L312 236L330 256L340 240L380 300Z',
    SNOW.base,
  );
  const ridges = fillPath(
    'M-272 140L-250 240L-270 280L-200 370L-140 300L-190 240ZM-108 190L-90 280L-30 360L20 280ZM330 186L326 290L384 350Z',
    ROCK.tones.deep,
    0.5,
  );
  const portal = [
    outlinePath('M-50 0V-50A50 50 0 0 1 50 -50V0Z', '#D9B79A', INK, 6),
    fillPath('M-32 0V-50A32 32 0 0 1 32 -50V0Z', INK),
  ];
  return addContour(
    [
      shadePath(
        'M-382 346L-362 280L-340 256L-328 214L-304 196L-272 140L-252 176L-230 182L-212 222L-184 244L-150 212L-134 216L-108 190L-80 220L-62 218L-40 240L10 190L60 200L250 220L290 236L330 186L360 260L382 346Q0 384 -382 346Z',
        ROCK.tones,
        { depth: 16, detail: [snow, ridges] },
      ),
      drawSizedCopies('-284 312 56, -176 330 44, 316 326 46', portal),
      fillPath(createEllipse(122, 262, 126, 62), createLampGradient('#FF7A2A')),
    ],
    2,
  );
}

function drawSegments(): Drawing {
  const getSpineAnchor = (ratio: number): Anchor => {
    const { x, y } = sampleSpine(BODY_SPINE, ratio);
    return [x, y, -130 + ratio * 190];
  };
  return range(9).map((index) => {
    const { x, y, width, angle } = sampleSpine(BODY_SPINE, (index + 0.5) / 9);
    const [from, to] = [getSpineAnchor(index / 9), getSpineAnchor((index + 1) / 9)];
    const getSideAnchor = (distance: number): Anchor => [
      ...getPolarPoint([x, y], distance, angle + 90),
      from[2],
    ];
    return [
      drawLimb(getSideAnchor(width * 0.8), getSideAnchor(width + 42), 22, {
        ...STEEL,
        sideCount: 4,
        profile: SPIKE_PROFILE,
      }),
      drawLimb(from, to, width * 0.8, { ...IRON, profile: '-0.4 1, 1.2 1' }),
      drawLimb(from, to, width, {
        ...(index % 3 === 1 ? ENAMEL : ORANGE),
        hasRivets: true,
        profile: '0.04 1.08, 0.16 1.08, 0.16 1.02, 0.9 0.92',
      }),
    ];
  });
}

function drawDrill(root: Anchor, tip: Anchor, radius: number): Drawing {
  const frame = createAimedFrame(root, tip);
  const length = getDistance(unprojectAnchor(root), unprojectAnchor(tip));
  const threads = range(7)
    .map((turn) => {
      const points = range(0, 166, 15).map((angle) => {
        const ratio = 0.1 + (turn + angle / 150) / 8.4;
        return projectPoint(
          frame([...getPolarPoint([0, 0], radius * (1.1 - ratio * 1.02), angle), length * ratio]),
        );
      });
      return createCurve(points);
    })
    .join('');
  return [
    drawLimb(root, tip, radius, { ...BRASS, profile: '-0.04 1.1, 0.08 1.14, 0.1 1.04' }),
    drawLimb(root, tip, radius, { ...STEEL, profile: '0.1 0.98, 1.04 0.02' }),
    strokePath(threads, INK, radius * 0.16),
    strokePath(threads, '#F4F8FF', radius * 0.075),
  ];
}

function drawHead(): Drawing {
  const helmet = nestFrame(HEAD, [0, -70, -70]);
  const jaw = nestFrame(HEAD, [10, 152, -10], [0, -14]);
  return [
    drawPlate(nestFrame(HEAD, [0, 10, -110]), createGearOutline(176, 16, 30), 26, {
      ...STEEL,
      bevel: 3,
    }),
    drawPlate(jaw, 'M-98 -70L98 -70 84 40 40 72 -40 72 -84 40Z', 90, {
      ...ORANGE,
      bevel: 9,
      decal: [
        outlinePath('M-80 -70H80L68 30L34 52H-34L-68 30Z', createLampGradient('#FF5A26'), INK, 4),
        drawTeeth(46, 66, 6, -34),
      ],
    }),
    drawPlate(HEAD, 'M-96 -76L96 -76 122 -10 104 80 -104 80 -122 -10Z', 120, {
      ...ORANGE,
      bevel: 12,
      hasRivets: true,
      decal: [
        fillPath('M-124 -56H124V10H-124Z', IRON.tones.deep),
        drawAngryEyes(-12, 1.4, '#4FE0FF'),
      ],
    }),
    drawPlate(nestFrame(HEAD, [0, -2, 16]), 'M-116 -84L116 -84 110 -62 0 -16 -110 -62Z', 24, {
      ...ORANGE,
      hasRivets: true,
    }),
    drawColumn(
      helmet,
      [0, 0, 0],
      '0 138, 9 138, 14 106, 46 96, 74 70, 90 36, 94 1',
      createMaterial('#F5CE3E'),
    ),
    drawLathe(nestFrame(helmet, [0, -44, 92]), '0 28, 26 34, 30 30', {
      ...IRON,
      decal: fillPath(createEllipse(0, 0, 26), createLampGradient('#FFF0A0')),
    }),
    drawDrill(getAnchor(HEAD, [-104, 56, -10]), [-336, -84, 220], 27),
    drawDrill(getAnchor(HEAD, [-8, 62, 6]), [-306, 96, 330], 50),
    drawDrill(getAnchor(HEAD, [108, 70, 0]), [96, 84, 300], 25),
  ];
}

export default function drawTunnelDepartment(): Drawing {
  return [
    drawPlume('206 -320 24, 262 -330 66, 326 -296 92', SNOW, 7),
    drawMountain(),
    assembleMachine([
      drawHose('130 -220 16, 120 -280 16, 146 -304 16', BRASS, 0),
      drawLimb([136, -298, 0], [206, -322, 20], 34, {
        ...BRASS,
        profile: '0 0.3, 0.5 0.4, 0.8 0.66, 1 1',
      }),
      drawSegments(),
      drawHead(),
    ]),
    drawPlume('110 316 60, 20 300 76, -40 270 60', createTones('#DCC8B4'), 6),
    drawPlume('130 320 56, 200 304 76, 256 270 60', createTones('#DCC8B4'), 6),
    drawDebris(
      '-10 170 46, 70 140 28, -90 140 24, 340 130 34, 110 76 18, -200 170 16, 90 300 50',
      ROCK,
    ),
    drawPines('-346 356 44, -232 366 40, -110 372 46, -80 374 32, 250 368 40, 354 356 36'),
    drawCottages('-30 368 34, 196 370 30'),
    drawSparkStreaks([-300, 94], 84),
    drawLensFlare(-312, 100, 70, FIRE_LIGHT),
    drawLensFlare(-136, -268, 110, '#FFF0A0'),
  ];
}
