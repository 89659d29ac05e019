import {
  addContour,
  clipToPath,
  createEllipse,
  createLinearGradient,
  createRectangle,
  fillPath,
  INK,
  mixColors,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawSkyline } from '../../../parts/buildings';
import {
  BRASS,
  createMaterial,
  createTintedMaterial,
  drawForm,
  drawForms,
  STEEL,
} from '../../../parts/form';
import { drawNeon } from '../../../parts/glows';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { drawShout, drawTurnedEyes, drawVillainEye } from '../parts/villainFaces';
import { drawPosedHand } from '../parts/villainHands';

const RIM = '#FFE070';
const SKIN = createTintedMaterial('#F0B080', '#C86860', RIM);
const JACKET = createTintedMaterial('#FFFFFF', '#F0A8A8', RIM);
const TROUSERS = createMaterial('#54348C', '#FF9848');
const SCARLET = createMaterial('#E82C48', RIM);
const FIREBALL =
  'M-56 26Q-84-20-60-66Q-56-44-44-44Q-50-90-8-122Q-18-84 4-72Q20-84 22-104Q50-76 42-46Q58-52 62-70Q86-14 56 26Z';
const FIRE_TONES = ['#D82048', '#FF6424', '#FFB428', '#FFF4B0'];

/** Nests `outline` towards the origin, in ever hotter tones. */
function drawBlaze(outline: string): Drawing {
  return FIRE_TONES.map((tone, index) =>
    drawAt(
      0,
      0,
      index * 2,
      1 - index * 0.19,
      fillPath(
        outline,
        createLinearGradient([
          [0, tone],
          [1, mixColors(tone, '#FFC040', 0.45)],
        ]),
      ),
    ),
  );
}

function drawHair(): Drawing {
  return drawAt(-10, -190, 0, 1, [
    drawBlaze(
      'M-60 70Q-130 40-124-30Q-110-6-98-8Q-128-80-76-140Q-80-104-58-98Q-56-160 20-188Q-4-150 16-132Q70-190 170-180Q116-160 112-126Q190-110 250-160Q310-196 366-160Q300-160 274-106Q250-66 206-54Q290-30 370-90Q360 0 262 26Q310 56 378 36Q330 110 236 92Q250 140 310 156Q200 180 140 110Q130 150 150 180Q70 150 40 90Z',
    ),
    drawLines('M60-90Q150-60 240-120M90-20Q200 20 320-30M90 40Q170 60 230 130', 6, '#FFF4B0', 0.8),
  ]);
}

function drawOpinion(x: number, y: number, angle: number, scale: number): Drawing {
  return drawAt(x, y, angle, scale, [
    drawBlaze(FIREBALL),
    drawForm('M-52 0Q-52-36 0-36Q52-36 52 0Q52 22 32 30L52 58L8 36Q-52 38-52 0Z', JACKET, 7),
    fillPath(
      `M-20-24H-6L-10 8H-17ZM6-24H20L15 8H8Z${createEllipse(-14, 19, 5.5)}${createEllipse(11, 19, 5.5)}`,
      SCARLET.base,
    ),
  ]);
}

function drawRadio(): Drawing {
  return drawAt(-166, 300, -4, 1, [
    drawForm(createRectangle(-104, -62, 208, 124, 24), createMaterial('#B86038', RIM), 18),
    outlinePath(createEllipse(-46, 0, 42), '#40203C', BRASS.base, 6),
    strokePath('M-74-20H-18M-82 0H-10M-74 20H-18', '#FFB428', 6),
    outlinePath(createRectangle(12, -40, 74, 34, 6), '#FFF0B0', INK, 3),
    strokePath('M24-30v14M38-26v10M52-30v14M66-26v10M76-36v28', SCARLET.base, 3),
    drawForms([createEllipse(28, 26, 14), createEllipse(70, 26, 14)], BRASS, 4),
  ]);
}

function drawLegs(): Drawing {
  return [
    drawForm(
      'M150 316L184 306L200 338L198 372H190L186 350L168 374H122Q150 352 150 316Z',
      SCARLET,
      7,
    ),
    drawForm(
      'M8 30L74 14Q116 60 124 170Q160 220 208 318Q170 338 132 332Q116 250 76 190Q30 130 8 80Z',
      TROUSERS,
      20,
      {
        lines: 'M70 80Q92 170 166 322',
        lights: 'M40 90Q70 160 94 186Q120 240 140 326H132Q116 250 76 190Z',
      },
    ),
    drawForm('M-128 196H-94L-90 238H-98L-104 222L-122 240H-170Q-134 222-128 196Z', SCARLET, 7),
    drawForm(
      'M-10 16L64 26Q80 80 30 102Q-30 112-80 100Q-74 150-76 204Q-110 216-148 204Q-134 140-138 74Q-134 48-104 42Q-50 36-10 16Z',
      TROUSERS,
      18,
      {
        lines: 'M-80 100Q-88 84-104 82M10 50Q30 70 30 100M-114 100L-112 200',
        lights: 'M-126 62Q-70 44-20 34Q-70 62-122 72Z',
      },
    ),
  ];
}

function drawTorso(): Drawing {
  return [
    drawForm('M-40-150H4L10-112L50-100L20-40H-50L-70-96L-38-112Z', SKIN, 8, {
      shadows: 'M-44-150H10V-134L-40-110Z',
    }),
    drawForm('M-66-90Q-20-66 40-98Q56-40 48-4L70 30Q26 50-16 32L-16-4Q-70-40-66-90Z', SCARLET, 16),
    drawForm('M-18 14Q20 26 58 6L68 26Q24 48-20 34Z', BRASS, 5),
    drawForm('M-44-118L-104-112Q-90-80-80-50Q-66-20-34 0L-52 50L-8 20Q-14-40-44-118Z', JACKET, 12),
    drawForm(
      'M12-120L84-122Q72-60 58-10Q130 60 270 70L236 96L290 140Q120 150 34 10Q14-50 12-120Z',
      JACKET,
      20,
      { lines: 'M60 10Q130 84 236 96', pattern: drawAt(290, 116, -76, 1, drawBlaze(FIREBALL)) },
    ),
    drawForms(
      ['M-44-124L-12-6L-66-70L-54-82L-70-96Z', 'M10-128L46-104L34-88L50-76L30-8Z'],
      TROUSERS,
      4,
    ),
  ];
}

function drawMicrophoneArm(): Drawing {
  const grille = range(-76, -20, 14).map((y) => `M-32 ${y}H-8M8 ${y}H32`);
  return [
    drawForm('M58-124Q96-128 112-96L140-56L186-72L200-34Q160-8 124-10Q84-50 62-76Z', JACKET, 14, {
      lines: 'M140-56Q134-42 136-28',
    }),
    drawAt(204, -150, -10, 1, [
      drawForm('M-6 0H6V500H-6Z', STEEL, 4),
      drawForm('M-42-50H-34Q-36 6 0 6Q36 6 34-50H42Q46 18 0 18Q-46 18-42-50Z', TROUSERS, 4),
      drawForm(createRectangle(-30, -98, 60, 96, 28), STEEL, 12, {
        pattern: strokePath(grille.join(''), INK, 5),
        glints: 'M-2-90L-2-14',
      }),
    ]),
    drawAt(190, -52, 78, 0.5, drawPosedHand('fist', SKIN)),
    drawForm('M174-76L190-80L204-32L188-24Z', TROUSERS, 4),
  ];
}

function drawBurningStreet(): Drawing {
  return [
    drawAt(
      40,
      360,
      0,
      1,
      clipToPath(
        'M-420-500H350V8H-420Z',
        drawBlaze(
          'M-360 10Q-410-60-380-150Q-364-100-336-96Q-340-190-256-250Q-274-180-230-160Q-220-280-130-340Q-150-260-100-220Q-60-300 20-330Q-4-250 50-200Q100-220 110-280Q170-210 156-140Q210-160 216-210Q266-150 250-100Q296-120 310-180Q350-70 296 10Z',
        ),
      ),
    ),
    drawSkyline(3, [-320, 280, 340, 372], 44, '#481848'),
  ];
}

function drawPointingArm(): Drawing {
  return [
    drawForm('M-100-118Q-140-90-166-66L-216-96L-244-52Q-200-16-164-10Q-116-34-78-70Z', JACKET, 15, {
      lines: 'M-166-66Q-162-50-168-34',
    }),
    drawAt(-230, -76, -34, 0.66, flipHorizontally(drawPosedHand('point', SKIN))),
    drawForm('M-212-104L-196-92L-228-38L-250-52Z', TROUSERS, 4),
  ];
}

function drawHead(): Drawing {
  const fringe =
    'M-60 66Q-96 20-84-24L-100-14Q-98-80-52-98Q-56-126-24-144Q-30-120-10-112Q30-144 84-134Q56-120 54-102Q100-104 130-80Q92-80 80-56Q90 20 54 76Q62 10 44-32Q38-16 24-10Q26-36 10-54Q2-18-18 4Q-18-24-30-50Q-42-34-42-16Q-52-26-52-38Q-72 10-60 66Z';
  return [
    drawForm(
      'M-58-50Q-65-20-60 0Q-64 16-58 32Q-46 62-22 86Q-14 90-4 86Q34 68 52 36L64-10Q70-80 0-84Q-50-82-58-50Z',
      SKIN,
      9,
      { lines: 'M-22 22L-27 33M-27 33L-20 36', shadows: 'M-70-70H70V0L10-34L-14 16L-34-26L-70 0Z' },
    ),
    drawTurnedEyes(drawAt(0, 6, -8, 1.04, drawVillainEye('sly', '#F02850'))),
    drawShout(
      'M-36 48Q-6 50 24 38Q18 70-10 74Q-28 70-36 48Z',
      'M-40 36H30V44L16 50L12 60L6 53Q-16 58-40 54Z',
      createEllipse(-2, 76, 18, 12),
    ),
    drawLines('M-40 47Q-6 50 28 36M-26 73Q-10 82 8 70', 5, '#A81038'),
    outlinePath(
      fringe,
      createLinearGradient([
        [0, '#FFF4B0'],
        [0.45, '#FFB428'],
        [1, '#F04824'],
      ]),
      '#B83018',
      2,
    ),
    drawLines(
      'M-30-50Q-34-84-10-112M10-54Q16-86 54-102M44-32Q50-66 92-84M-52-38Q-64-70-52-98',
      4,
      '#F06420',
    ),
    drawLines('M-6-6Q20-26 50-28M-26-6Q-42-22-60-22', 5, '#701020'),
    drawForm('M-50-84Q30-130 78-30L66-24Q26-108-50-84Z', TROUSERS, 4),
    drawForm(createEllipse(68, 4, 22, 34), TROUSERS, 7),
    drawNeon(createEllipse(72, 4, 9, 18), '#FF6424', 3),
  ];
}

export default function drawHotTake(): Drawing {
  return [
    drawBurningStreet(),
    addContour(
      [drawHair(), drawOpinion(-278, -236, -8, 1.1), drawOpinion(-312, 76, -14, 0.76)],
      3,
      '#701030',
    ),
    addContour([drawRadio(), drawLegs(), drawPointingArm(), drawTorso(), drawMicrophoneArm()]),
    drawAt(-18, -212, -6, 1.04, drawHead()),
    drawSparks(9, 10, [-370, -360, 370, 260], RIM),
  ];
}
