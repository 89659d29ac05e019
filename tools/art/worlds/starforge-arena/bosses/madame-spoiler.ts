import {
  addContour,
  applyTransform,
  clipToPath,
  createEllipse,
  createRectangle,
  createStar,
  createTube,
  drawGlow,
  drawSilhouette,
  fillPath,
  INK,
  outlinePath,
  sampleSpine,
  strokePath,
  type Drawing,
  type SpinePoint,
} from '@tokkun/art';
import times from 'lodash/times';

import { createEvenGradient } from '../../../parts/gradients';
import { drawSpecks } from '../../../parts/particles';
import { applyTransforms } from '../../../parts/placement';
import { drawTaperedArcs } from '../../../parts/taperedLines';
import { createRandom } from '../../../random';
import { drawEye, drawMouth } from '../parts/face';
import { drawOpenHand } from '../parts/hands';
import { createPainter } from '../parts/painter';

const RIM = '#7DFFE8';
const paintSkin = createPainter('#C9B4F5', RIM);
const paintGown = createPainter('#C42C8C', RIM);
const paintSilk = createPainter('#5A3AC0', RIM);
const paintSatin = createPainter('#3CD8C8', '#FFFFFF');
const paintFur = createPainter('#FBF0FA', RIM);
const paintGold = createPainter('#F7BE3A', '#FFF3C4');

const REAR_FILM: SpinePoint[] = [
  [-330, 130, 62],
  [-200, 60, 50],
  [100, 30, 44],
  [290, -50, 50],
  [330, -190, 54],
  [230, -320, 44],
];
const FRONT_FILM: SpinePoint[] = [
  [-330, 130, 62],
  [-290, 220, 76],
  [-120, 262, 88],
  [90, 236, 84],
  [260, 170, 70],
  [350, 80, 54],
];

/** Each frame shows the same fighter a moment closer to the floor. */
function drawFilm(spine: SpinePoint[], frameCount: number): Drawing {
  const frames = times(frameCount, (index) => {
    const ratio = (index + 0.9) / (frameCount + 0.6);
    const { x, y, width, angle } = sampleSpine(spine, ratio);
    return applyTransform(`translate(${x} ${y}) rotate(${angle}) scale(${width / 80})`, [
      fillPath(createRectangle(-32, -24, 64, 48, 5), createEvenGradient(['#F0FFFA', '#5CE8D8'])),
      [-30, -13, 4, 21].map((left) =>
        fillPath(createRectangle(left, -35, 9, 7) + createRectangle(left, 28, 9, 7), '#BFFFF4'),
      ),
      applyTransform(
        `rotate(${-ratio * 100})`,
        strokePath(
          `${createEllipse(0, -14, 3)}M0-10V6L-8 19M0 6L9 19M-11-10L0-3L11-10`,
          '#2A1A54',
          4.5,
        ),
      ),
    ]);
  });
  return [outlinePath(createTube(spine), '#2A1A54', RIM, 3), frames];
}

function drawGown(): Drawing {
  return [
    paintSilk(
      'M-20-60L-150-130L-176-230L-120-206L-110-280L-60-230L110-236L170-280L170-200L226-214L190-116L80-56Z',
      {
        depth: 20,
        lines: 'M-30-70Q-90-130-120-206M80-70Q140-130 170-200',
        detail: strokePath(
          'M-150-130L-176-230L-120-206L-110-280L-60-230M110-236L170-280L170-200L226-214L190-116',
          '#F7BE3A',
          10,
        ),
      },
    ),
    paintGown(
      'M-44-50L104-50C104 10 60 40 44 84C90 150 60 220 110 270C160 316 240 290 290 250C290 330 220 366 150 356C100 384 30 366 0 372C-70 384-110 356-200 362C-120 310-110 250-112 190C-112 130-70 100-44 70C-46 40-76 0-44-50Z',
      {
        depth: 32,
        light: 'M-50 96Q-100 150-90 240Q-70 150-30 104Z',
        shadow:
          'M-20 200Q-30 310-80 372H-30Q0 300-20 200ZM30 210Q50 320 130 366L160 350Q70 310 30 210Z',
        lines: 'M-40 110Q0 140 50 124M-70 150Q-10 186 56 164M-44 20Q-16 36 10 18',
        detail: drawSpecks(6, 70, [-130, 0, 240, 360], '#FFD0F0', 2.6),
      },
    ),
    paintGold('M-48 62Q0 82 48 72L50 94Q0 104-58 82Z', { depth: 6 }),
    paintSkin('M2-130H50L54-84L100-62Q60-20 10 4Q-24-24-40-58L2-82Z', {
      depth: 9,
      shadow: 'M0-130H56V-96L4-78Z',
      lines: 'M-20-56Q0-56 12-46M30-48Q48-60 70-58',
    }),
    strokePath('M0-76Q20-50 54-80', '#F7BE3A', 6),
  ];
}

function drawPopcorn(): Drawing {
  const random = createRandom(11);
  const kernel = createPainter('#FFF0B8', '#FFFFFF')(
    'M-10-4Q-14-16-2-14Q8-20 12-8Q22 0 10 8Q4 18-6 10Q-20 8-10-4Z',
    { depth: 5 },
  );
  return [
    times(22, (index) =>
      applyTransform(
        `translate(${random(-38, 38) * (1 + index / 40)} ${-56 - (index < 14 ? random(0, 26) : (index - 11) * 15)}) rotate(${random(0, 90)})`,
        kernel,
      ),
    ),
    paintFur('M-50-54Q0-42 50-54L34 44Q0 54-34 44Z', {
      detail: fillPath(
        'M-40-56H-22L-14 52H-27ZM-6-56H12L9 52H-4ZM28-56H46L31 52H20Z',
        '#E8304A',
        0.9,
      ),
    }),
  ];
}

function drawArms(): Drawing {
  return [
    paintSkin('M-40-62C-80-66-120-20-164 0L-150 34C-110 24-70 0-36-16Z', { depth: 11 }),
    paintSatin('M-128-22L-112 22L-158 40C-196 24-230-20-256-52L-236-68C-210-42-184-18-160-6Z', {
      depth: 11,
      gloss: 3,
    }),
    applyTransform('translate(-242 -56) rotate(-52) scale(-.8 .8)', drawOpenHand(paintSatin)),
    applyTransform('translate(-288 -142) rotate(-10)', drawPopcorn()),
    paintSkin('M90-66C130-66 160-20 196 20L168 48C136 24 106-4 84-20Z', { depth: 11 }),
    paintFur(
      'M-20-70L-44-92L-54-78L-84-84L-82-64L-106-52L-88-38L-96-16L-68-20L-60 2L-42-16L-20-4L-22-24Q-36-46-20-70Z',
      { depth: 10 },
    ),
    paintFur(
      'M70-78L96-96L106-82L136-86L134-64L158-52L138-38L144-14L116-18L104 6L86-12L56 4L56-16L30-8Q70-40 70-78Z',
      { depth: 10 },
    ),
  ];
}

function drawWhisperingHand(): Drawing {
  return [
    paintSatin('M202 30Q196 58 168 48C146 10 126-50 108-96L130-106C160-66 190-16 202 30Z', {
      depth: 11,
      gloss: 3,
      detail: strokePath('M108-78L144-94', '#F7BE3A', 12),
    }),
    applyTransform('translate(122 -96) rotate(-48) scale(.6 .66)', drawOpenHand(paintSatin)),
  ];
}

function drawThirdEye(): Drawing {
  const outline = 'M-50-58Q-14-100 30-62Q-10-26-50-58Z';
  return [
    strokePath(outline, RIM, 13),
    outlinePath(outline, '#FFFFFF', INK, 5),
    clipToPath(outline, [
      outlinePath(createEllipse(-11, -62, 18), createEvenGradient(['#0A6A8C', '#3CFFD8']), INK, 2),
      strokePath('M-11-75V-62L-2-56', INK, 4),
    ]),
    drawTaperedArcs(
      'M-38-70Q-44-80-50-88M-22-78Q-24-90-28-100M-2-80Q0-90 2-102M16-72Q22-82 30-90',
      INK,
      6,
    ),
  ];
}

function drawHead(): Drawing {
  return [
    paintSatin('M0-120C20-158 80-164 130-140L104-140L122-116L92-124L98-100C70-130 40-130 0-120Z', {
      depth: 8,
      lines: 'M10-126Q56-160 110-136',
    }),
    paintGown('M-62-10C-104-60-80-130-6-136C74-138 108-70 66 6Z', {
      lines: 'M-8-110Q50-100 76-40M10-128Q70-112 84-66M-16-110Q-60-96-72-46',
    }),
    paintSkin(
      'M-56-56C-62-24-54-8-57 8C-52 36-34 62-16 76C12 68 42 46 54 16L84-22L58-14C56-60 24-96-10-106Q-44-90-56-56Z',
      {
        depth: 11,
        lines: 'M-20 8Q-30 24-20 28',
        detail: fillPath('M-6 0Q16-28 52-24L42-4ZM-26 2Q-40-20-58-18V0Z', '#7A3AC8'),
      },
    ),
    applyTransforms(
      ['translate(20 0) scale(.78 .66)', 'translate(-39 2) scale(-.5 .62)'],
      drawEye('#FF4DB8'),
    ),
    drawTaperedArcs('M-8-8Q18-24 50-36M-24-6Q-38-18-58-26', INK, 6),
    strokePath('M-34 40Q-10 46 20 32Q8 60-14 60Q-28 54-34 40Z', '#D81E6A', 8),
    drawMouth(
      'M-34 40Q-10 46 20 32Q8 58-14 58Q-28 54-34 40Z',
      'M-36 30H24V37Q-8 53-36 46Z',
      createEllipse(-6, 62, 12, 7),
    ),
    paintGold('M58 16L70 44L58 70L46 44Z', { depth: 5 }),
    paintGold(createStar(-8, -116, 20, 12), { depth: 5 }),
    drawGlow(-10, -60, 66, 60, RIM, 0.9),
    drawThirdEye(),
  ];
}

export default function drawMadameSpoiler(): Drawing {
  const head = applyTransform('translate(20 -176) rotate(-9) scale(1.24)', drawHead());
  const figure = [drawGown(), head];
  return [
    drawFilm(REAR_FILM, 13),
    applyTransform('rotate(9 0 300)', drawSilhouette(figure, '#2A8C9C', 2)),
    applyTransform('rotate(4.5 0 300)', drawSilhouette(figure, '#5CE8D8', 2)),
    addContour([figure, drawArms(), head, drawWhisperingHand()], 4),
    drawFilm(FRONT_FILM, 9),
    applyTransforms(
      [
        'translate(-150 -270) rotate(-20) scale(.8)',
        'translate(250 150) rotate(14) scale(.9)',
        'translate(-290 380) rotate(10) scale(.8)',
      ],
      drawThirdEye(),
    ),
  ];
}
