import {
  addContour,
  applyOpacity,
  applyTransform,
  createEllipse,
  createTones,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawGlint } from '../../../parts/glows';
import { createEvenGradient } from '../../../parts/gradients';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { drawMouth } from '../parts/face';
import { drawGlove } from '../parts/hands';
import { createPainter } from '../parts/painter';

const RIM = '#FFF0B8';
const CUSTARD = { ...createTones('#FFD35E'), shadow: '#E58F35', light: '#FFF3B8' };
const paintCaramel = createPainter('#A8481A', '#FFB04A');
const paintChina = createPainter('#EEF1FF', '#9FE4FF');

function drawCustard(path: string, depth: number, detail?: Drawing): Drawing {
  return shadePath(path, CUSTARD, { depth, rim: RIM, detail, lineWidth: 3.4 });
}

function drawPlate(): Drawing {
  return applyTransform('rotate(-4)', [
    paintChina(createEllipse(-14, 296, 320, 70), {
      detail: [
        strokePath(createEllipse(-14, 292, 298, 58), '#4C74D9', 6),
        fillPath(createEllipse(10, 296, 262, 48), '#8F86BD'),
      ],
    }),
    paintCaramel(
      'M-270 284C-240 240 220 240 250 290C256 326 170 322 130 338C110 346 116 378 96 380C74 380 84 346 50 344C-60 350-290 340-270 284Z',
      { gloss: 4, depth: 9 },
    ),
  ]);
}

function drawSlappingArm(): Drawing {
  return drawCustard(
    'M130-10C200-10 250-60 232-140C206-160 160-176 150-216C148-246 182-244 200-220L216-208C204-250 178-300 196-326C222-346 238-300 254-256C258-300 256-352 284-354C314-350 298-296 298-254C314-280 330-314 354-304C376-288 346-250 334-210C328-180 312-156 304-134C312-96 318-70 316-40C316-16 332 10 316 20C298 24 302-4 290 4C270 60 230 100 170 120Z',
    22,
    [
      drawTaperedArcs('M236-196Q268-166 308-200M252-150Q266-100 256-60', CUSTARD.shadow, 8),
      drawTaperedArcs(
        'M204-316Q204-290 218-262M276-340Q268-316 270-286M180-6Q226-24 242-70',
        '#FFFFFF',
        8,
      ),
    ],
  );
}

function drawBody(): Drawing {
  return drawCustard(
    'M-196-140C-170-210 20-262 92-214C136-130 140-40 184 46C216 110 262 180 250 240C244 280 200 284 168 276C150 312 80 316 52 298C20 326-60 326-84 302C-120 320-180 308-190 282C-240 280-244 236-222 190C-190 120-190 60-200 0C-208-50-208-100-196-140Z',
    40,
    [
      drawGlow(-40, 170, 190, 130, '#FFF8CC', 0.9),
      applyOpacity(0.55, [
        applyTransform('translate(-112 206) rotate(-40) scale(.5)', drawGlove('#2F6FE0', RIM)),
        applyTransform('translate(20 232) rotate(110) scale(.44)', drawGlove('#E0342F', RIM)),
        applyTransform('translate(136 150) rotate(24) scale(.42)', drawGlove('#1F9E68', RIM)),
      ]),
      drawTaperedArcs(
        'M-168 100Q-160 200-192 296M-74 140Q-66 230-84 320M40 130Q64 220 52 316M104 40Q170 180 168 292',
        CUSTARD.shadow,
        17,
        0.85,
      ),
      drawTaperedArcs(
        'M-186 150Q-196 190-212 226M-48 230Q-46 266-54 294M86 226Q90 256 84 284',
        '#FFFFFF',
        10,
        0.9,
      ),
      drawSpecks(3, 22, [-170, 110, 190, 280], '#FFFBE0', 6),
      fillPath('M-220-140L120-220L140-90Q60-140-20-112Q-120-96-210-40Z', CUSTARD.shadow, 0.7),
    ],
  );
}

function drawTopping(): Drawing {
  return [
    paintChina('M-140-176L-226-270C-262-270-300-306-292-340C-256-352-214-320-210-284L-120-190Z', {
      depth: 9,
      shadow: 'M-278-328Q-236-324-226-286Q-266-292-278-328Z',
    }),
    paintCaramel(
      'M-204-146C-180-222 24-274 98-220C116-190 126-150 134-110C140-80 156-44 136-36C110-34 118-90 98-126C86-144 76-136 70-150C56-176 20-160-6-156C-30-150-22-116-44-114C-66-114-58-146-84-140C-120-132-150-126-172-108C-186-92-176-36-200-34C-224-38-214-100-204-146Z',
      {
        depth: 14,
        light: 'M-180-156C-140-210 10-246 76-218C30-186-100-150-180-156Z',
        detail: drawTaperedArcs(
          'M-178-164Q-150-192-104-206M-200-110Q-202-80-200-54M104-170Q116-140 120-110',
          '#FFFFFF',
          8,
        ),
      },
    ),
    paintChina(
      'M-126-206C-146-232-116-252-100-254C-108-282-76-290-60-304C-44-286-14-290-10-266C20-266 34-240 18-224C-20-200-90-190-126-206Z',
      {
        depth: 13,
        lines: 'M-100-254Q-60-244-10-266M-96-206Q-84-222-84-238M-40-210Q-30-228-36-246',
      },
    ),
    strokePath('M-66-334Q-58-368-22-376', '#5E8C2E', 6),
    createPainter('#EE2648', RIM)(createEllipse(-68, -312, 30, 28), {
      depth: 11,
      detail: fillPath(createEllipse(-79, -322, 8, 6), '#FFFFFF'),
    }),
  ];
}

function drawWideEye(): Drawing {
  const outline = 'M-44 8L36-42C62-10 46 34 2 34Q-32 32-44 8Z';
  return [
    outlinePath(outline, createEvenGradient(['#C9B4E0', '#FFFFFF', '#FFFFFF']), INK, 5),
    outlinePath(
      createEllipse(2, 6, 18),
      createEvenGradient(['#8E1230', '#FF4D3A', '#FFC23D']),
      INK,
    ),
    fillPath(createEllipse(2, 6, 6), INK),
    fillPath(createEllipse(-7, -2, 5), '#FFFFFF'),
    paintCaramel('M-56 16Q-20-40 50-66Q62-56 54-44L52-26Q44-20 42-38Q-10-18-56 16Z', { depth: 5 }),
  ];
}

function drawFace(): Drawing {
  return [
    drawGlow(76, -12, 46, 28, '#FF6A5A'),
    drawGlow(-168, 24, 32, 24, '#FF6A5A'),
    applyTransforms(
      ['translate(24 -70) rotate(-8)', 'translate(-126 -44) rotate(-8) scale(-.8 .86)'],
      drawWideEye(),
    ),
    drawMouth(
      'M-150 26C-90 44 10 22 76-20C84 50 40 128-36 134C-100 136-138 84-150 26Z',
      'M-150 20L-126 64L-110 38L-88 66L-68 38L-44 62L-26 30L0 50L14 16L42 38L50 0L72 14L80-30Z',
      'M-100 130C-90 80-40 78-24 90C0 64 46 70 50 110L0 150Z',
    ),
    drawTaperedArcs(
      'M-164 34Q-158 20-142 16M62-28Q82-28 90-12M-70 150Q-30 158 6 142M-2-24Q40-22 68-50',
      CUSTARD.line,
      5,
    ),
  ];
}

function drawTrophyArm(): Drawing {
  return [
    strokePath('M-326 0Q-334 40-322 78M-318 0Q-306 40-312 78', '#F6EEDF', 4),
    applyTransform('translate(-312 134) rotate(174) scale(.62)', drawGlove('#E0342F', RIM)),
    drawCustard(
      'M-182 140C-240 130-250 60-262 10C-268-14-284-24-294-16C-290 6-312 20-326 6C-344 20-366 0-360-24C-380-40-368-66-352-76C-330-116-262-112-236-62C-218-26-220 20-194 44',
      15,
      [
        drawTaperedArcs('M-326 6Q-332-20-320-46M-360-24Q-354-46-340-60', CUSTARD.line),
        drawTaperedArcs('M-336-80Q-304-102-270-84', '#FFFFFF', 9),
      ],
    ),
  ];
}

export default function drawPuddingOfOolm(): Drawing {
  const droplets = applyTransforms(
    [
      'translate(330 90) rotate(-50)',
      'translate(300 170) rotate(-70) scale(.7)',
      'translate(40 -320) rotate(150) scale(.8)',
      'translate(362 -140) rotate(-100) scale(.6)',
      'translate(-330 -150) rotate(120) scale(.8)',
    ],
    drawCustard('M0-30C6-10 18 0 16 12C12 30-14 30-16 12C-16 0-4-10 0-30Z', 7),
  );
  return [
    drawTaperedArcs(
      'M300-350Q366-300 372-210M304-290Q340-250 342-190M350-110Q372-40 350 30',
      RIM,
      8,
      0.8,
    ),
    addContour(
      [
        drawPlate(),
        applyTransform('rotate(-13 170 60) translate(14 6)', drawSlappingArm()),
        applyTransform('translate(-34 0) skewX(7)', [drawBody(), drawTopping(), drawFace()]),
        applyTransform('translate(-8 56)', drawTrophyArm()),
        droplets,
      ],
      4,
    ),
    drawGlint(-340, -322, 34),
  ];
}
