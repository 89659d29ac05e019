import { drawGlow, fillPath, outlinePath, strokePath, type Drawing } from '@tokkun/art';

import { drawRays } from '../../../parts/beams';
import { sampleCurve } from '../../../parts/curves';
import { createMaterial, drawForm } from '../../../parts/form';
import { drawBand } from '../../../parts/gradients';
import { parseSpine } from '../../../parts/parsing';
import { drawAt } from '../../../parts/placement';
import { drawSparks } from '../../../parts/sparks';
import { drawLines } from '../../../parts/taperedLines';
import { drawCloud, drawReflection } from '../../../parts/weather';
import { drawIrisEye, drawScales } from '../parts/creatures';
import { drawPalm } from '../parts/props';
import { drawGulls, drawJungle, drawMountain, drawOpenSea } from '../parts/seascape';
import { drawShip } from '../parts/ships';

const HORIZON = 800;
const SUNLIGHT = '#FFF0C0';
const HIDE = { ...createMaterial('#88B8A0', SUNLIGHT), shadow: '#507C94', line: '#34587C' };
const SHELL = { ...createMaterial('#B89868', SUNLIGHT), shadow: '#786C84', line: '#4C4870' };

function drawMorningSky(): Drawing {
  return [
    drawBand(0, HORIZON + 2, [
      [0, '#2C70D8'],
      [0.45, '#78C4F4'],
      [0.8, '#FFE4D0'],
      [1, '#FFD090'],
    ]),
    drawGlow(90, 250, 420, 420, SUNLIGHT, 1),
    drawCloud('M300 460Q680 120 1000 420', 120, '#C0C8F4', '#FFFFF4', [-12, -12]),
    drawCloud('M-200 760Q20 600 300 760', 64, '#E8C8E0', '#FFFCE8', [-6, -10]),
  ];
}

function drawShell(): Drawing {
  const scute = drawForm('M-40-50L0-62L40-50L44 30L0 46L-44 30Z', SHELL, 12, {
    pattern: strokePath('M-24-34L0-42L24-34L26 18L0 28L-26 18Z', SHELL.shadow, 2),
  });
  const palms = parseSpine(
    '300 520 0.5, 350 470 0.42, 700 480 0.5, 770 540 0.56, 620 590 0.5, 470 590 0.44',
  );
  return [
    drawAt(550, 490, 0, 1, drawMountain()),
    drawForm('M220 740Q230 480 540 470Q860 480 900 800L560 860Z', SHELL, 30),
    sampleCurve('M290 640Q540 720 830 660', 7).map(({ point, angle }) =>
      drawAt(...point, angle, 1.1, scute),
    ),
    sampleCurve('M270 730Q540 830 840 760', 8).map(({ point, angle }) =>
      drawAt(...point, angle, 0.96, scute),
    ),
    drawJungle('M290 530Q550 470 830 550', 13, 42, '#38A868'),
    drawJungle('M330 560Q550 550 830 580', 11, 40, '#40B064'),
    drawJungle('M260 580Q550 620 840 600', 13, 46, '#48BC60'),
    palms.map(([x, y, scale]) => drawAt(x, y, 8, scale, drawPalm())),
    fillPath('M664 620H690Q716 720 716 880H664Q676 740 664 620Z', '#C8F4FF', 0.9),
    drawLines('M672 620Q686 740 678 880M684 620Q704 740 702 880', 8, '#FFFFFF'),
  ];
}

function drawFlipper(): Drawing {
  return drawForm(
    'M450 790Q540 760 620 830Q720 900 790 990Q620 990 520 920Q450 870 450 790Z',
    HIDE,
    24,
    { pattern: drawScales([440, 760, 800, 1000], 40, HIDE.line) },
  );
}

function drawHead(): Drawing {
  const plates =
    'M-70-88L-20-104L10-84L-20-60L-62-62ZM0-108L56-106L70-80L24-74ZM70-100L116-72L112-42L82-66ZM60-40L98-34L106 6L70 14L54-10ZM56 26L100 20L88 60L48 62ZM-116-46L-84-80L-74-56L-100-30Z';
  return [
    drawForm('M200 560Q310 580 360 670Q430 700 480 790L470 930H260Q250 800 150 720Z', HIDE, 36, {
      lines: 'M310 630Q300 720 230 770M350 680Q336 770 256 820M396 720Q380 810 280 866',
    }),
    drawAt(190, 620, -16, 1.1, [
      drawForm('M-130 40L90 30Q70 116-20 112Q-100 100-130 40Z', { ...HIDE, base: '#E8E0B0' }, 18),
      drawForm(
        'M-150 10C-140-70-60-118 30-112C120-106 150-30 124 40Q100 76 56 46Q0 78-70 58Q-110 48-134 70Q-152 44-150 10Z',
        HIDE,
        18,
        {
          pattern: outlinePath(plates, '#5C9888', '#D8ECC0', 3),
          lines:
            'M-136-4L-124-10M-56 14Q-16 46 30 22M-50-50Q0-70 40-26M40-14L56-22M56 46Q66 36 64 24',
        },
      ),
      drawIrisEye({
        outline: 'M-52-8Q-44-50-10-44Q22-34 36 4Q-16 36-52-8Z',
        lash: 'M-46-34Q4-62 44 12',
        iris: [-16, -10, 28],
        color: '#C88040',
        scleraColor: '#304858',
        pupilRatio: 0.45,
      }),
      drawLines('M-46 4Q-12 28 30 8', 8, '#C8F8FF'),
      drawJungle('M30-112Q90-108 120-64', 4, 14, '#58C060'),
      drawAt(70, -108, 16, 0.3, drawPalm()),
    ]),
  ];
}

function drawCradleRock(): Drawing {
  return [
    drawReflection(100, 1090, 220, 90, '#184878'),
    drawForm(
      'M-20 1090L-10 960L6 930L10 850L34 812L54 830L66 900Q100 950 138 912L150 868L172 880L180 960L200 990L204 1040L236 1090Z',
      { ...SHELL, base: '#B898A0' },
      22,
      {
        shadows:
          'M34 812L30 900L50 960L36 1090H90L84 980L66 900L54 830ZM160 880L150 980L170 1090H236L180 960Z',
        lines: 'M-10 980L50 990M90 1010L170 1000M0 1040L80 1046',
      },
    ),
    drawJungle('M64 924Q100 950 140 926', 4, 15, '#48BC60'),
    drawCloud('M-80 1090Q100 1104 280 1088', 18, '#C8ECFC', '#FFFFFF', [-2, -4]),
  ];
}

export default function drawIsland(): Drawing {
  return [
    drawMorningSky(),
    drawOpenSea(
      HORIZON,
      [
        [0, '#88D8E0'],
        [0.2, '#20A8CC'],
        [1, '#0C3878'],
      ],
      '#FFF8E0',
      '#0C4890',
    ),
    drawReflection(520, 930, 380, 260, '#187868'),
    drawShell(),
    drawGlow(380, 560, 300, 260, '#E0F4FF', 0.55),
    drawHead(),
    drawFlipper(),
    drawCloud('M140 920Q480 930 880 1000', 40, '#B8E8F8', '#FFFFFF', [-4, -8]),
    drawCloud('M620 890Q740 850 880 880', 26, '#D0F0FC', '#FFFFFF', [-4, -6]),
    drawCradleRock(),
    drawAt(680, 1090, -4, 0.15, drawShip()),
    drawGulls('330 330 0.6, 270 380 0.4, 380 260 0.4, 90 780 0.4, 740 720 0.5', '#FFFFFF'),
    drawRays([90, 250], 1100, [8, 26, 44, 62], SUNLIGHT, 0.5),
    drawSparks(2, 18, [20, 1040, 780, 1300], '#FFFFFF'),
  ];
}
