import {
  addMirror,
  applyTransform,
  createEllipse,
  createTones,
  drawStrokes,
  fillPath,
  INK,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';
import range from 'lodash/range';

import { drawLensFlare } from '../../../parts/glows';
import { drawElectricArc } from '../../../parts/lightning';
import { drawAngryEyes, drawLens, drawTeeth } from '../parts/features';
import { createFrame, nestFrame, type Anchor } from '../parts/frames';
import { BRASS, createMaterial, ENAMEL, STEEL, WOOD } from '../parts/materials';
import { drawArmoredLimb, drawBall, drawHand, drawJoint } from '../parts/mechanisms';
import { createBoxOutline } from '../parts/outlines';
import { assembleMachine, drawColumn, drawLimb, drawPlate } from '../parts/solids';

const SHELL = createMaterial('#A07CE6');
const COPPER = createMaterial('#EE8A45');
const EYE_COLOR = '#5CF2D6';

function drawLeg(hip: Anchor, knee: Anchor, tip: Anchor): Drawing {
  return [
    drawArmoredLimb(hip, knee, 21, SHELL),
    drawLimb(knee, tip, 21, {
      ...SHELL,
      sideCount: 5,
      profile: '0 0.6, 0.16 1.2, 0.46 0.9, 0.47 0.6, 1 0.04',
    }),
    drawJoint(knee, 19),
  ];
}

function drawWireBall(): Drawing {
  const windings = [20, 96, -38].map((angle, index) => {
    const strands = range(-50 + index * 12, 51 - index * 12, 10)
      .map((y) => `M-140 ${y * 0.7}Q0 ${y * 1.3 - 50} 140 ${y * 0.7}`)
      .join('');
    return applyTransform(`rotate(${angle})`, [
      strokePath(strands, COPPER.tones.shadow, 12),
      strokePath(strands, COPPER.tones.base, 6.5),
      strokePath(strands, COPPER.tones.light, 1.6),
    ]);
  });
  const shadow = fillPath('M110 -70Q90 90 -110 70L0 170L170 90Z', '#2B1B5E', 0.45);
  return applyTransform(
    'translate(104 -236)',
    shadePath(createEllipse(0, 0, 124), COPPER.tones, {
      depth: 26,
      detail: [
        range(30, 124, 10).map((radius) =>
          strokePath(createEllipse(0, 0, radius, 124), COPPER.tones.deep, 2.5),
        ),
        windings,
        shadow,
      ],
    }),
  );
}

function drawHead(): Drawing {
  const head = createFrame([-30, -150, 110], [-16, 10, -14], 1.16);
  const smallEyes = addMirror([
    drawLens(17, -48, 10, EYE_COLOR),
    drawLens(44, -52, 7.5, EYE_COLOR),
  ]);
  const spectacles = addMirror(
    strokePath('M0 8Q6 2 12 10H66Q64 44 38 44Q14 44 12 10M66 10L86 -8', BRASS.tones.light, 4),
  );
  return [
    [-46, 0, 46].map((x) =>
      drawColumn(
        nestFrame(head, [x, -62, -30], [0, 0, x * 0.6]),
        [0, 0, 0],
        '0 8, 14 8, 14 20, 26 13, 26 19, 38 12, 38 16, 54 9, 58 2',
        ENAMEL,
      ),
    ),
    drawPlate(nestFrame(head, [0, 0, -6]), 'M-54 40Q-76 96 -18 128Q-38 92 -14 62Z', 20, STEEL),
    drawPlate(nestFrame(head, [0, 0, -6]), 'M54 40Q76 96 18 128Q38 92 14 62Z', 20, STEEL),
    drawPlate(head, 'M-56 -72L56 -72 94 -24 72 44 26 78 -26 78 -72 44 -94 -24Z', 96, {
      ...SHELL,
      bevel: 13,
      decal: [
        smallEyes,
        drawAngryEyes(0, 1.02, EYE_COLOR),
        spectacles,
        fillPath('M-28 50H28V72H-28Z', INK),
        drawTeeth(50, 26, 4, 13),
      ],
    }),
  ];
}

function drawJumper(): Drawing {
  const stitches = range(60, 380, 26)
    .flatMap((y) =>
      range(-330, 320, 28).map(
        (x) => `M${Math.round(x + Math.sin(y / 70) * 12)} ${y}l11 17l11 -17`,
      ),
    )
    .join('');
  const bandPath =
    'M-300 150L-120 176L-90 156L-60 184L-30 160L0 186L30 160L60 182L90 154L120 174L300 130';
  const detail = [
    strokePath(bandPath, '#3FC7B4', 30),
    strokePath(stitches, COPPER.tones.deep, 2.6, 0.5),
    drawStrokes(
      [
        [-90, 110, 60, 300, 22, 30],
        [80, 100, -10, 230, 14, -14],
        [-200, 60, 200, 60, 60, 14],
      ],
      '#2B1B5E',
      0.34,
    ),
  ];
  const options = { depth: 20, rim: EYE_COLOR, detail };
  const ribs = strokePath(
    range(-110, 130, 13)
      .map((x) => `M${x} 290l3 70`)
      .join(''),
    INK,
    2.2,
  );
  const cuff = createTones('#3FC7B4');
  return [
    shadePath(
      'M-92 66Q-170 84 -200 170Q-216 230 -270 270L-226 316Q-150 262 -134 200L-90 150Z',
      COPPER.tones,
      options,
    ),
    shadePath(
      'M70 62Q160 76 190 160Q210 214 272 236L246 294Q156 262 126 190L80 150Z',
      COPPER.tones,
      options,
    ),
    shadePath(
      'M80 190Q170 210 186 280Q190 310 214 332L170 366Q136 330 130 290Q120 268 90 266Z',
      COPPER.tones,
      options,
    ),
    shadePath('M212 330L170 364L186 380L226 350Z', cuff),
    shadePath('M-268 268L-226 314L-252 336L-290 296ZM270 236L246 292L278 302L300 252Z', cuff),
    shadePath(
      'M-104 62L-44 54Q-10 96 28 54L86 58Q108 130 100 190Q104 250 124 304Q10 340 -96 312Q-112 240 -104 180Q-118 120 -104 62Z',
      COPPER.tones,
      { ...options, depth: 28 },
    ),
    shadePath('M-96 306Q10 332 122 298L122 332Q10 366 -90 340Z', cuff, { detail: ribs }),
    shadePath('M-54 52Q-10 84 38 52Q30 102 -8 104Q-46 102 -54 52Z', cuff, { depth: 6 }),
  ];
}

function drawNeedle(top: Anchor, tip: Anchor, roll: number): Drawing {
  const frame = createFrame(top, [0, 0, roll]);
  return [
    drawLimb(top, tip, 11, { ...WOOD, profile: '0 1, 0.85 0.9, 1 0.1' }),
    [22, 54].map((y) => [
      drawPlate(nestFrame(frame, [0, y, 14]), createBoxOutline(92, 11, 1), 10, WOOD),
      [-36, 36].map((x) =>
        drawColumn(frame, [x, y - 5, 10], '0 8, 8 6, 8 8, 18 4', { ...ENAMEL, sideCount: 12 }),
      ),
    ]),
  ];
}

function drawKnittingArm(
  shoulder: Anchor,
  elbow: Anchor,
  wrist: Anchor,
  thumbSide: 1 | -1,
): Drawing {
  return [
    drawArmoredLimb(shoulder, elbow, 21, SHELL),
    drawArmoredLimb(elbow, wrist, 22, SHELL),
    drawJoint(elbow, 21),
    drawHand(
      createFrame(wrist, [0, 10, thumbSide * 140], 0.4),
      { curls: [20, 25, 35, 45], thumbSide },
      STEEL,
    ),
  ];
}

export default function drawWireKnitter(): Drawing {
  return applyTransform('translate(4 -10) rotate(9) scale(0.94)', [
    strokePath('M10 -300C-120 -400 -200 -330 -150 -250S-190 -60 -60 50', COPPER.tones.light, 3.5),
    assembleMachine([
      drawLeg([-20, -160, -90], [-220, -330, -90], [-366, -130, -90]),
      drawLeg([100, -150, -90], [300, -310, -90], [374, -70, -90]),
      drawWireBall(),
      drawLeg([-40, -120, -30], [-316, -150, -20], [-340, 320, 0]),
      drawLeg([70, -110, -30], [296, -160, 0], [356, 270, 20]),
      drawBall([26, -120, 0], 84),
      drawJumper(),
      drawNeedle([-340, 112, 90], [120, 8, 90], -103),
      drawNeedle([336, 92, 90], [-140, 14, 90], 99),
      strokePath(
        range(-96, 90, 17)
          .map((x) => `M${x} 66q-9 -24 2 ${Math.abs(x) * 0.2 - 44}`)
          .join(''),
        COPPER.tones.light,
        4.5,
      ),
      drawKnittingArm([-70, -100, 40], [-226, -70, 90], [-176, 50, 130], 1),
      drawKnittingArm([60, -100, 40], [212, -76, 90], [166, 40, 130], -1),
      drawHead(),
    ]),
    drawElectricArc([-270, 322], [-160, 356], EYE_COLOR),
    drawElectricArc([290, 282], [210, 352], EYE_COLOR),
    drawLensFlare(-6, 32, 84, EYE_COLOR),
  ]);
}
