import {
  addContour,
  applyTransform,
  createEllipse,
  createRectangle,
  drawGlow,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawEye, drawMouth, drawTeeth } from '../../../parts/anatomy';
import { drawFlames } from '../../../parts/flames';
import {
  BONE,
  BRASS,
  createMaterial,
  drawForm,
  drawForms,
  type Material,
} from '../../../parts/form';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { drawDoor } from '../parts/props';

const RIM = '#9CFFC8';
const FUR = createMaterial('#7480C8', RIM);
const DARK_FUR = createMaterial('#4B4A9A', RIM);
const PALE_FUR = createMaterial('#DADCF5');
const CARDBOARD = createMaterial('#DDA462');

function drawLetter(): Drawing {
  return drawForm('M-36-22H36V22H-36Z', BONE, 5, {
    pattern: [
      strokePath('M-36-22L0 6L36-22', BONE.deep, 2),
      fillPath(createEllipse(0, 5, 7), '#D8323F'),
    ],
  });
}

function drawFrontDoor(): Drawing {
  return applyTransform('translate(250 -110) rotate(9) skewY(8) scale(1.75 2.2)', [
    drawDoor(createMaterial('#2FA56C', RIM)),
    drawForm('M-36-8L-42-26H32L34-8Z', BRASS, 3),
    drawForm(createRectangle(-37, -8, 72, 25, 3), BRASS, 3),
    fillPath(createRectangle(-31, -2, 60, 13, 2), '#E4FFD8'),
  ]);
}

function drawBody(): Drawing {
  return [
    drawForm(
      'M30-90C110-110 150-30 186-52Q204-70 200-112L298-84C300-10 280 60 226 104L232 78Q200 130 160 144L166 124Q110 176 20 160Z',
      FUR,
      30,
      {
        lines:
          'M222-102Q226-40 196-12M250-94Q258-30 222 30M276-86Q280-40 262 6M168 20Q184 54 168 92M194 14Q208 42 198 70',
        shadows: 'M100-90L196-46L170-36L186 10L164 4L178 70L150 140L90 100Z',
      },
    ),
    drawGlow(250, -96, 90, 50, RIM, 0.7),
  ];
}

function drawPaw(fur: Material): Drawing {
  return [
    drawForm(
      'M-40-60L-36-88L-20-68L-8-98L6-70L24-94L28-66L46-80L44-56Q58-26 78-4Q98 24 82 46Q64 56 50 40Q52 72 24 76Q2 76-2 54Q-10 78-34 72Q-56 64-50 36Q-68 48-84 32Q-92 6-68-14Q-48-34-40-60Z',
      fur,
      14,
      {
        lines: 'M-50 40Q-48 10-30-14M-2 58Q-4 20 2-10M50 44Q46 14 32-12',
        lights: 'M-36 26Q-26 0-14 24Q-24 18-36 26ZM12 28Q22 2 34 28Q22 20 12 28Z',
      },
    ),
    drawForms(
      [
        'M-82 18Q-68 12-62 28Q-88 46-90 76Q-104 42-82 18Z',
        'M-40 50Q-26 40-16 54Q-34 80-28 112Q-54 84-40 50Z',
        'M14 56Q26 44 38 54Q44 88 22 116Q24 82 14 56Z',
        'M60 32Q70 20 82 28Q98 58 82 88Q78 56 60 32Z',
      ],
      BONE,
      5,
    ),
  ];
}

function drawFarLeg(): Drawing {
  return [
    drawForm(
      'M-30 40L10 140Q-50 196-106 226L-100 204L-136 222Q-190 200-246 200L-250 140Q-190 136-140 146Q-100 80-30 40Z',
      DARK_FUR,
      20,
      { lines: 'M-140 146Q-120 160-116 184M-220 168Q-180 164-150 178' },
    ),
    drawAt(-266, 178, 62, 0.82, drawPaw(createMaterial('#A8ACDC'))),
  ];
}

function drawNearLeg(): Drawing {
  return [
    drawForm(
      'M50 10C100-20 160 20 160 90Q160 130 176 158L204 168L178 180L194 202L160 200Q120 232 96 268L14 214Q54 176 88 160C50 130 24 70 50 10Z',
      FUR,
      24,
      {
        lines:
          'M88 160Q112 150 124 126M134 50Q146 90 132 120M126 180Q96 196 78 220M96 80L104 112M110 74L118 100',
        shadows: 'M40 0L150 10L130 40L112 30L100 76L86 62L74 120L40 110Z',
        lights: 'M74 22Q116 10 134 48L112 38L116 62L94 44L88 66Z',
      },
    ),
    drawAt(36, 246, 26, 1.16, drawPaw(PALE_FUR)),
  ];
}

function drawMane(): Drawing {
  return [
    drawForm(
      'M-60-200Q30-250 130-226Q96-210 86-190Q140-190 182-150Q146-154 124-144Q168-116 182-66Q156-90 130-88Q156-46 146 4Q132-24 108-32Q116 14 88 56Q84 26 66 14L-90 60Z',
      DARK_FUR,
      22,
      {
        lines: 'M60-160Q100-160 126-142M70-110Q104-108 132-86M66-60Q94-52 110-30',
        lights: 'M40-204Q70-222 100-222Q70-206 64-186ZM84-178Q120-180 146-164Q110-168 90-158Z',
      },
    ),
    drawForm(
      'M-130 30L40-50Q86 10 66 80Q56 62 44 58Q52 110 20 156Q16 130 2 120Q-6 170-50 204Q-42 170-52 146Q-70 166-98 168Q-82 146-86 122Q-108 130-132 120Q-112 100-130 30Z',
      PALE_FUR,
      20,
      {
        shadows: 'M-140 30L40-50L50 20L20 50L10 36L-20 92L-34 72L-66 116L-76 96L-130 120Z',
        lines: 'M2 122Q6 100 0 84M-52 148Q-52 126-44 108',
      },
    ),
  ];
}

function drawParcel(): Drawing {
  const twine = strokePath('M-6-34V40M-70 2H62L84-14M-6-34L16-50', '#FFF3D6', 4);
  return drawForm('M-70-34L-46-50H84V22L62 40H-70Z', CARDBOARD, 4, {
    shadows: 'M62-34L84-50V22L62 40Z',
    lights: 'M-70-34L-46-50H84L62-34Z',
    pattern: [twine, outlinePath('M-60 10h22v22h-22Z', '#D8323F', '#FFFFFF', 3)],
  });
}

function drawHead(): Drawing {
  const muzzle = fillPath(
    'M-290-100Q-220-112-170-112Q-120-112-80-104Q-30-120 6-96L-10-88L30-66L4-62L30 10L-290 0Z',
    PALE_FUR.base,
    0.92,
  );
  return [
    drawForm('M-150-190Q-160-270-108-336Q-70-276-70-214Z', DARK_FUR, 12, {
      shadows: 'M-134-200Q-136-256-110-296Q-96-250-100-210Z',
    }),
    drawMouth('M-240-60L-44-90C-24-20-90 46-200 60Q-170 0-240-60Z'),
    drawForm(
      'M-52-70C-58-16-120 30-196 44Q-230 42-224 66Q-212 90-180 88L-170 108L-150 84L-126 96L-116 72C-60 56-2 10-4-50Z',
      PALE_FUR,
      14,
      { lines: 'M-180 64Q-100 50-50-4' },
    ),
    drawTeeth('M-170 42Q-100 22-66-26', 6, -22, 15),
    drawAt(-244, 4, -15, 1.08, drawParcel()),
    drawForm('M-216 50Q-222 20-206-2Q-202 26-188 46Z', BONE, 5),
    drawTeeth('M-150-48Q-104-52-66-76', 5, 26, 16),
    drawTeeth('M-252-54Q-226-48-200-46', 4, 20, 13),
    drawForm('M-192-48L-160-50Q-158-6-180 22Q-180-14-192-48Z', BONE, 7),
    drawForm(
      'M-274-98C-262-124-218-128-182-146C-180-186-146-216-104-222L-92-252L-74-226L-48-246L-44-218C0-208 28-178 34-142Q62-132 86-104Q58-106 44-98Q68-76 74-40Q48-60 28-58Q38-30 24 4Q8-28-18-36C-28-60-38-80-56-78C-90-68-110-46-150-44C-180-38-202-38-224-50C-252-42-276-62-274-98Z',
      FUR,
      16,
      {
        pattern: muzzle,
        shadows: 'M-156-130L-136-164L-40-204L-22-168L-50-122L-100-112Z',
        lights: 'M-160-178Q-140-210-104-214L-126-190L-112-192L-148-156Z',
        lines:
          'M-216-126Q-196-120-190-100M-198-134Q-174-126-168-102M-180-142Q-156-134-148-112M-146-146Q-146-170-130-192M-180-62Q-120-70-76-96M-76-96Q-44-100-32-70M-238-80Q-234-62-222-48',
      },
    ),
    drawForm(
      'M-40-196Q-14-290 70-344Q70-310 72-290L54-276L70-266Q62-200 26-150Q10-190-40-196Z',
      FUR,
      12,
      { pattern: fillPath('M-8-200Q10-262 50-300Q50-230 26-180L20-204L8-190L6-212Z', '#D9486A') },
    ),
    drawForm(
      'M-286-104Q-270-128-226-120Q-208-108-222-92Q-240-74-258-74Q-282-82-286-104Z',
      createMaterial('#2C2248'),
      6,
      { glints: 'M-274-108Q-258-120-236-114' },
    ),
    drawAt(-92, -150, -8, 1, drawEye('#FF8A2B')),
    applyTransform('translate(-172 -160) scale(-0.36 0.8)', drawEye('#FF8A2B')),
  ];
}

/** The tail has arrived separately, in its own parcel. */
function drawTailParcel(): Drawing {
  return drawAt(262, 316, 10, 0.86, [
    drawParcel(),
    drawForm(
      'M0-42Q-26-70-30-104L-40-96Q-44-140-16-166L-30-168Q20-214 84-178Q50-176 44-160L58-158Q30-146 30-124L42-128Q22-100 28-78L38-84L24-42Z',
      FUR,
      16,
      { lights: 'M0-200L90-200L50-140L30-156L16-150L18-168L0-170Z' },
    ),
    drawLines('M-62-150Q-72-110-58-80M72-146Q70-120 56-100', 5, RIM, 0.9),
  ]);
}

export default function drawLetterboxHound(): Drawing {
  const letters = parseSpine('-300 -230 -24, -216 -310 18, 344 112 40, -170 310 -14, -346 -150 30');
  return [
    drawLines('M-130 330Q-230 320-300 280', 6, RIM, 0.6),
    drawFlames('M-150-170C-120-250 60-270 150-170', 7, 104, '#48E0A8'),
    addContour([
      drawFrontDoor(),
      drawBody(),
      drawFarLeg(),
      drawNearLeg(),
      drawMane(),
      drawHead(),
      drawTailParcel(),
    ]),
    letters.map(([x, y, angle], index) => drawAt(x, y, angle, 1 - index * 0.08, drawLetter())),
    drawSparks(3, 14, [140, -300, 370, 120], RIM),
  ];
}
