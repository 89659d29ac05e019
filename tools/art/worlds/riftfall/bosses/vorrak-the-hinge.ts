import {
  addContour,
  createEllipse,
  createLinearGradient,
  drawGlow,
  fillPath,
  INK,
  outlinePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawEye, drawMouth, drawTeeth } from '../../../parts/anatomy';
import { BONE, BRASS, createMaterial, drawForm, STEEL, type Material } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { parseSpine } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb, repeatAlongSpine } from '../../../parts/spines';
import { drawOpenDoor } from '../parts/props';

const RIM = '#FFC65A';
const RUST = createMaterial('#D9532F', RIM);
const DARK_RUST = createMaterial('#9A3530', RIM);
const OAK = createMaterial('#A87446');
const NECK =
  '-226 -10 14, -204 60 54, -120 130 92, 10 190 104, 150 190 112, 196 110 114, 110 44 112, -10 0 110, -70 -80 108, -30 -160 104';
const TAIL =
  '330 20 16, 340 120 32, 310 230 50, 200 306 62, 50 318 68, -100 290 70, -196 226 54, -236 150 14';

function drawScrew(x: number, y: number, radius: number): Drawing {
  return drawAt(
    x,
    y,
    x * 7,
    radius / 10,
    drawForm(createEllipse(0, 0, 10), STEEL, 4, { lines: 'M-11 0L11 0' }),
  );
}

function drawKnife(): Drawing {
  return [
    drawForm('M44-13H174Q144 22 96 24H52V8H44Z', STEEL, 3, {
      shadows: 'M44-14H174L160-5H44Z',
      glints: 'M56 16Q120 20 156-3',
    }),
    drawForm('M-20-13H50V10H-20Z', OAK, 4, {
      pattern: fillPath(createEllipse(20, -2, 4) + createEllipse(38, -2, 4), BRASS.light),
    }),
  ];
}

/** One knuckle of the hinge, 100 wide across the spine, which runs along the x axis. */
function drawSegment(material: Material): Drawing {
  return [
    drawForm('M-18 40L18 40L8 62L16 72L-14 104L-18 72L-8 62Z', createMaterial('#6C6488', RIM), 5),
    drawForm(
      'M-32-52Q0-58 30-48Q42 0 30 48Q0 58-32 52Q-22 26-30 10L-42 0L-30-10Q-22-26-32-52Z',
      material,
      12,
      {
        pattern: fillPath('M-40-60H44V-28Q0-34-40-28Z', '#F2C48A', 0.9),
        shadows: 'M-40 34H44V60H-40Z',
        lines: 'M-30-29Q0-35 38-28',
        glints: 'M-18-16L14-17',
      },
    ),
    drawScrew(-8, 14, 9),
  ];
}

function drawCoil(spine: string, count: number, material: Material): Drawing {
  return repeatAlongSpine(spine, count, drawSegment(material));
}

function drawCathedralDoor(): Drawing {
  const light = createLinearGradient([
    [0, '#FFF8C8'],
    [1, '#F0A030'],
  ]);
  return drawAt(-216, 90, -7, 1, [
    drawForm('M-84 210V-90Q-80-180 0-226Q80-180 84-90V210Z', createMaterial('#8E8AB4'), 10, {
      lines: 'M-86-90L86-90M-86-20L86-20M-86 50L86 50M-86 130L86 130M-60-170L0-120M60-170L0-120',
    }),
    outlinePath('M-62 200V-88Q-58-160 0-198Q58-160 62-88V200Z', light, INK, 4),
    drawForm('M-62 200L-134 244V-206Q-76-170-62-88Z', OAK, 9, {
      lines: 'M-110-190L-110 230M-86-160L-86 216',
      pattern: strokePath('M-60-60L-126-76M-60 140L-126 168', DARK_RUST.shadow, 14),
    }),
  ]);
}

function drawHead(): Drawing {
  const mane = parseSpine(
    '-50 50 150, -66 24 172, -70 -4 192, -62 -30 212, -44 -48 232, -16 -56 250',
  );
  return [
    mane.map(([x, y, angle], index) => drawAt(x, y, angle, index % 2 ? 0.86 : 1.04, drawKnife())),
    drawMouth('M-20 0L200 10Q130 60 168 128L0 90Z', '#FF9A2B'),
    drawTeeth('M40 74Q110 92 168 128', 6, -44, 16, STEEL),
    drawForm(
      'M-60 10L-4 22L34 64L110 88L176 122L204 108L186 152L120 146L96 168L84 134L0 110L-40 126L-34 90L-76 70Z',
      DARK_RUST,
      14,
      { lines: 'M10 84Q100 108 176 138', glints: 'M40 74L104 96' },
    ),
    drawTeeth('M36 18Q120 6 206 14', 8, 50, 17, STEEL),
    drawForm(
      'M-80-20L-50-68L20-84L84-62L116-38L190-30L214-48L236-8L226 40L204 16L120 14L60 22L16 8L-4 34L-60 44Z',
      RUST,
      18,
      {
        shadows: 'M0-50L110-34L96-6L20 0L-14-20Z',
        lights: 'M116-38L190-30L206-18L124-24Z',
        lines: 'M130-34L122 10M160-30L156 12M192-14L214-8M-20-10Q0-6 18 10',
      },
    ),
    drawAt(50, -26, 4, 1.05, flipHorizontally(drawEye('#FFE02B'))),
    drawForm('M-74-116L10-88L76-70L124-26L64-46L-6-58Z', DARK_RUST, 8, {
      glints: 'M-40-100Q20-78 72-64',
    }),
    drawForm(createEllipse(-40, 20, 36), BRASS, 9),
    drawScrew(-40, 20, 22),
    drawFlare(196, 58, 30, RIM),
  ];
}

function drawCard(): Drawing {
  return drawAt(
    326,
    -14,
    14,
    1,
    drawForm('M-40-26H40V26H-40Z', BONE, 5, {
      pattern: fillPath('M-30-14h13v28h-13ZM-13-14h13v28h-13Z', RUST.base),
      lines: 'M8-8L34-8M8 4L30 4',
    }),
  );
}

export default function drawVorrak(): Drawing {
  return [
    addContour([
      drawAt(226, -314, -12, 0.44, drawOpenDoor(OAK, RIM)),
      drawAt(322, -226, 14, 0.56, drawOpenDoor(OAK, RIM)),
      drawCathedralDoor(),
      drawForm(createLimb(NECK), DARK_RUST),
      drawCard(),
      drawForm(createLimb(TAIL), DARK_RUST),
      drawCoil(TAIL, 31, DARK_RUST),
      drawCoil(NECK, 23, RUST),
      drawAt(14, -180, -2, 1, drawHead()),
    ]),
    drawGlow(-222, -6, 74, 110, '#FFF8D0', 1),
    drawGlow(-226, 150, 60, 90, '#FFE9A0', 1),
    drawFlare(-226, -14, 54, '#FFF8D0'),
  ];
}
