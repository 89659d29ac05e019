import {
  addContour,
  applyTransform,
  createLinearGradient,
  createRectangle,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { sampleCurve } from '../../../parts/curves';
import { BONE, createMaterial, drawForm, type Material } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawAt, drawCopies } from '../../../parts/placement';
import { drawLines } from '../../../parts/taperedLines';
import { drawBeastEye, drawHorn, drawLocks, drawScales, ROUND_PUPIL } from '../parts/creatures';
import { drawExplorer, TIMBER } from '../parts/miniatures';
import { drawGrass, drawGround, TURF } from '../parts/terrain';

const RIM = '#FFE9A0';
const PLUMAGE = createMaterial('#8399C0', RIM);
const ROBE = createMaterial('#4C5590', RIM);
const SCARLET = createMaterial('#DC4450', RIM);
const BILL = createMaterial('#F2BC62', '#FFF4D0');

function drawFeathers(
  curve: string,
  count: number,
  scale: number,
  firstAngle: number,
  lastAngle: number,
  material: Material,
): Drawing {
  const feather = drawForm('M0 -20C50 -34 136 -32 170 4C136 34 50 30 0 20Z', material, 10, {
    lines: 'M10 0Q90 -4 156 4',
  });
  return sampleCurve(curve, count).map(({ point, ratio }) =>
    drawAt(...point, firstAngle + (lastAngle - firstAngle) * ratio, scale, feather),
  );
}

function drawWing(): Drawing {
  return [
    drawFeathers('M130 20Q230 -60 210 -226', 11, 1, 76, -38, ROBE),
    drawFeathers('M110 0Q200 -70 196 -220', 11, 0.66, 76, -34, SCARLET),
    drawForm('M50 -60Q110 -110 150 -200Q180 -256 222 -232Q210 -90 170 -20L90 30Z', PLUMAGE, 20, {
      pattern: drawScales([60, -240, 230, 30], 22, INK),
    }),
  ];
}

function drawLegs(): Drawing {
  const stripes = strokePath('M60 170H220M60 226H220M60 282H220', SCARLET.base, 27);
  const scaledSkin = createMaterial('#D8C8B8', RIM);
  return [
    drawForm(
      'M104 100H156L150 190Q166 208 148 226L146 330H110L120 226Q104 208 118 190Z',
      BONE,
      12,
      { pattern: stripes, shadows: 'M138 100H170V340H134Z' },
    ),
    drawHorn('60 100 44, 20 180 28, -10 196 30, -70 176 22', scaledSkin, 10),
    [
      '-70 176 20, -116 170 16, -146 192 2',
      '-70 178 20, -104 204 16, -112 242 2',
      '-66 180 18, -62 214 14, -72 244 2',
    ].map((toe) => drawHorn(toe, scaledSkin, 4)),
  ];
}

function drawBody(): Drawing {
  return [
    drawFeathers('M150 90L180 50', 4, 0.86, 54, 24, ROBE),
    drawForm(
      'M-70 -130C20 -190 120 -110 170 -20Q216 60 190 112C120 160 10 140 -44 60Q-90 -20 -70 -130Z',
      PLUMAGE,
      38,
      {
        pattern: [
          drawLocks('M10 80Q100 100 170 40', 7, 70, [70, 50], PLUMAGE),
          drawLocks('M-20 30Q80 50 140 -20', 7, 76, [76, 50], PLUMAGE),
        ],
        shadows: 'M-90 -100H90Q70 20 -50 60Z',
      },
    ),
    drawFeathers('M-46 -20L-20 -24', 2, 0.84, 94, 76, BONE),
  ];
}

function drawLantern(): Drawing {
  return [
    drawForm('M-40 14L-32 -40H32L40 14Q0 28 -40 14Z', BONE, 14, {
      pattern: strokePath('M-44 -12Q0 0 44 -12', SCARLET.base, 17),
    }),
    outlinePath('M-24 -44V-84H24V-44Z', '#FFF2A0', INK, 3),
    strokePath('M-8 -44V-84M10 -44V-84M-42 -42V-56H42V-42', INK, 2.5),
    drawForm('M-46 -46H46L38 -34H-38Z', ROBE, 3),
    drawForm('M-34 -82Q-20 -106 -3 -108L0 -122L3 -108Q20 -106 34 -82Z', SCARLET, 8),
  ];
}

function drawHead(): Drawing {
  const curl = [
    drawForm(createRectangle(-36, -18, 72, 36, 18), BONE, 9),
    strokePath('M18 12C0 8 6 -12 20 -9C30 -6 26 5 18 2', BONE.deep, 2.5),
  ];
  return [
    drawCopies('-186 -112 10 0.8, -184 -140 14 0.8, -174 -168 20 0.8, -158 -196 30 0.8', curl),
    drawLocks('M0 -200L-30 -228', 4, 96, [-10, -40], PLUMAGE),
    drawForm(
      'M-170 -150C-164 -226 -90 -256 -24 -238C44 -214 56 -120 24 -56Q-10 -10 -70 -20L-160 -80Z',
      PLUMAGE,
      24,
      {
        shadows: 'M-170 -176L-122 -140L-4 -200Q10 -130 -50 -110L-170 -110Z',
        lines: 'M-124 -196L-118 -156M-106 -200L-108 -164',
      },
    ),
    drawForm('M-12 -84C-14 0 -110 76 -226 78L-200 20Z', createMaterial('#C88A52', RIM), 14),
    drawForm(
      'M-132 -146Q-100 -140 -84 -112Q-50 -96 -6 -94C-50 -10 -140 46 -226 54Q-236 84 -226 112C-270 90 -282 46 -266 10C-250 -50 -190 -96 -168 -126Z',
      BILL,
      26,
      {
        pattern: [
          drawGlow(-250, 60, 90, 100, '#F0603C'),
          drawLines(
            'M-100 -80L-130 -50M-70 -70L-104 -34M-140 -34L-170 -8M-116 -14L-160 14M-206 -58L-226 -28M-180 8L-200 24',
            9,
            '#7A6488',
            0.6,
          ),
        ],
        lines:
          'M-128 -130C-160 -70 -226 -20 -232 50M-152 -128C-190 -70 -250 -20 -258 30M-122 -104L-142 -78',
        glints: 'M-144 -120Q-196 -52 -234 -10',
      },
    ),
    drawAt(-58, -150, -2, 1, drawBeastEye('#F4F06A', ROUND_PUPIL)),
    applyTransform('translate(-156 -154) scale(-0.4 0.8)', drawBeastEye('#F4F06A', ROUND_PUPIL)),
    drawLocks('M-50 -184L-112 -158', 3, 72, [-22, -30], BONE),
    drawCopies(
      '52 -34 -8 1.05, 52 -68 -8 1.05, 50 -102 -10 1.05, 46 -136 -14 1, 38 -168 -20 1, 22 -200 -30 0.95, -4 -226 -40 0.9, -128 -222 -30 0.8',
      curl,
    ),
    drawAt(-70, -238, -10, 1.08, drawLantern()),
  ];
}

function drawMarsh(): Drawing {
  const bulrush = [
    strokePath('M0 0Q-4 -50 4 -110', TURF.base, 4),
    drawForm(createRectangle(-4, -100, 12, 36, 6), TIMBER, 4),
  ];
  return [
    drawGround(createMaterial('#349C9C', RIM)),
    drawLines('M70 322Q130 354 190 320M-310 336Q-230 356 -130 342', 5, '#FFFFFF'),
    drawCopies('290 326 6 1, 320 326 16 0.8, -330 322 -10 0.9, 254 336 -8 0.7', bulrush),
    drawGrass('M230 346L336 330', 6, 76, TURF.base),
    drawAt(-226, 316, 0, 1.3, drawExplorer('#FFD04A')),
    drawForm('M-296 300Q-226 320 -152 300L-172 334H-276Z', TIMBER, 8),
  ];
}

export default function drawMarshMagistrate(): Drawing {
  const beam = fillPath(
    'M0 -8L250 -44L150 -16L286 -12L170 4L270 36L0 8Z',
    createLinearGradient(
      [
        [0, '#FFFBE0'],
        [1, '#FFB840'],
      ],
      0,
    ),
  );
  return [
    drawCopies('-82 -310 172 1, -82 -310 -4 0.9', beam),
    addContour([
      drawMarsh(),
      applyTransform('translate(-30 30) rotate(-10) scale(-0.82 0.86)', drawWing()),
      drawLegs(),
      drawWing(),
      drawBody(),
      drawHead(),
    ]),
    drawFlare(-82, -310, 56, '#FFE87A'),
  ];
}
