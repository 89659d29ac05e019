import {
  addContour,
  clipToPath,
  createEllipse,
  createRectangle,
  createStar,
  drawGlow,
  fillPath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawMouth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm, drawForms } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { parsePoints } from '../../../parts/parsing';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawFin, drawIrisEye, drawPlumes } from '../parts/creatures';
import { drawBeads, drawEpaulette } from '../parts/props';
import { drawShipHull } from '../parts/ships';
import { drawSeaPatch, drawWave, SEA } from '../parts/water';

const RIM = '#9CF4FF';
const HIDE = createMaterial('#B87C68', RIM);
const MUZZLE = createMaterial('#EEC4A0');
const COAT = createMaterial('#D42C4C', RIM);
const WIG = { ...createMaterial('#F4F0FF'), shadow: '#A8A0D0' };
const FELT = createMaterial('#3C48A0', RIM);

function drawBody(): Drawing {
  const drawBraid = (path: string): Drawing => [
    strokePath(path, BRASS.line, 30),
    strokePath(path, BRASS.base, 24),
  ];
  return [
    drawFin('M296 80L326 84', 'M250-30Q330-70 380 10', 5, HIDE),
    drawForm(createLimb('170 210 140, 274 160 86, 312 76 40'), HIDE, 22, {
      lines: 'M250 130Q280 150 300 180M276 106Q300 116 322 134',
    }),
    drawForm(
      'M-120-130C-160-60-236 20-230 140C-222 240-120 290 10 286C130 284 230 250 244 150C250 50 170-30 120-130Z',
      HIDE,
      40,
      {
        pattern: [
          drawGlow(-90, 150, 150, 130, MUZZLE.base, 1),
          strokePath('M120-20Q30 170-200 214', '#2C78E0', 46),
          strokePath('M120-20Q30 170-200 214', BONE.base, 8),
        ],
        shadows: 'M-150-70H130Q80 40-40 40Q-130 30-150-70Z',
        lines: 'M-190 70Q-90 120 30 76M-150 240Q-40 274 80 232M-60 206Q10 212 60 190',
      },
    ),
    drawForm(
      'M90-120C180-90 250 30 258 140Q262 210 290 240Q200 280 110 262C140 150 110 20 50-40Z',
      COAT,
      32,
      {
        pattern: drawBraid('M110 262C140 150 110 20 50-40'),
        lines: 'M200 180Q210 220 204 256M232 170Q240 210 256 240',
      },
    ),
    drawForm(
      'M-116-120L-110-50C-190 20-216 110-200 210L-268 200C-270 60-210-60-116-120Z',
      COAT,
      16,
      { pattern: drawBraid('M-110-50C-190 20-216 110-200 210') },
    ),
    drawBeads('M-150-20C-130 120 50 110 100-30', 17, 11, BRASS),
    drawForm(createStar(-56, 108, 44, 27, 10), BRASS, 7),
    drawForm(createEllipse(-56, 108, 18), SEA, 6, { glints: 'M-66 108Q-64 98-54 96' }),
  ];
}

function drawFlippers(): Drawing {
  return [
    drawForm(createLimb('-150 -30 96, -230 -40 84, -276 -100 70'), COAT, 22, {
      lines: 'M-226-74Q-214-56-218-34',
    }),
    drawAt(-290, -170, -10, 1, [
      drawForm('M-8 40V-66L-16-74L-10-84H10L16-74L8-66V40Z', BRASS, 5),
      drawForm(createEllipse(0, -134, 30, 28), COAT, 9),
      drawForm(
        'M-24-82L-46-146L-20-120L-7-150V-172L0-186L7-172V-150L20-120L46-146L24-82Z',
        BRASS,
        9,
        { pattern: fillPath(createStar(0, -104, 14, 9), SEA.base), glints: 'M-32-120L-22-92' },
      ),
    ]),
    drawForm('M-310-110C-336-150-334-196-306-212Q-270-222-256-196Q-240-160-246-120Z', HIDE, 14, {
      lines: 'M-326-186Q-300-196-276-186M-328-164Q-300-174-274-164M-320-142Q-298-150-276-142',
    }),
    drawForm('M-326-112L-240-136L-228-100L-308-72Z', BRASS, 8),
    drawForm(createLimb('140 -40 100, 216 30 92, 190 100 76'), COAT, 24, {
      lines: 'M170 30Q190 30 206 44M176 10Q196 6 214 14',
    }),
    drawForm(
      'M170 90L200 134C170 180 120 204 62 200Q76 188 60 174Q80 164 72 146Q120 130 170 90Z',
      HIDE,
      14,
      { lines: 'M66 176Q130 166 170 126M90 196Q150 176 180 140' },
    ),
    drawForm('M156 66L230 120L206 152L134 98Z', BRASS, 8),
    drawAt(164, -66, 32, 1.05, drawEpaulette()),
  ];
}

function drawWigCurls(curve: string): Drawing {
  const curl = drawForm(createRectangle(-36, -19, 72, 38, 19), WIG, 9, {
    lines: 'M26-12C0-16 4 18 26 6M-26-4L0-6',
  });
  return sampleCurve(curve, 5).map(({ point }) => drawAt(...point, -8, 1, curl));
}

function drawHat(): Drawing {
  return drawAt(4, -250, 7, 1, [
    drawPlumes('M30-60L40-40', 'M130-132Q220-110 214-30', 4, 40, -26, WIG),
    drawForm(
      'M-180 22C-120-4-96-100-10-104C80-104 110-10 176 20Q90 26-4 0Q-90 26-180 22Z',
      FELT,
      20,
      { pattern: strokePath('M-180 22C-120-4-96-100-10-104C80-104 110-10 176 20', BRASS.base, 22) },
    ),
    drawForm(createStar(-16, -46, 30, 23, 12), COAT, 5),
    drawForm(createEllipse(-16, -46, 12), BRASS, 4),
  ]);
}

function drawHead(): Drawing {
  const tuskBand = strokePath('M-170 0L-100 8M-20 18L50 12', BRASS.base, 15);
  return [
    drawWigCurls('M-136-90Q-140-160-112-216'),
    drawForm(
      'M-120-190C-112-256-50-280 10-272C80-262 112-210 114-140C124-60 70 0-30 0C-110-10-140-110-120-190Z',
      HIDE,
      26,
      {
        shadows: 'M-130-260H120V-206Q60-226-40-196L-130-214Z',
        lines: 'M10-160Q40-150 66-168M76-120Q92-70 50-30',
      },
    ),
    drawWigCurls('M128-76Q132-150 104-208'),
    drawMouth('M-106-96H6Q0-26-52-22Q-100-28-106-96Z'),
    drawForm('M-144-96L-102-90C-126-10-126 70-104 156C-166 80-172-10-144-96Z', BONE, 12, {
      pattern: tuskBand,
    }),
    drawForm('M-16-90L34-96C44 0 40 90 22 184C2 100-16 0-16-90Z', BONE, 14, {
      pattern: tuskBand,
      glints: 'M0 30Q6 80 16 120',
    }),
    drawPlumes('M-76-100L-120-130', 'M-110-44Q-190-50-216-120', 5, 24, -10, WIG),
    drawPlumes('M-26-100L20-130', 'M4-42Q96-44 122-120', 5, 26, 10, WIG),
    drawForm(
      'M-52-164C-100-180-160-150-162-108C-154-74-96-70-56-100C-20-64 54-72 60-112C54-154-6-180-52-164Z',
      MUZZLE,
      16,
      {
        lines: 'M-56-150L-56-96',
        shadows: parsePoints(
          '-130 -120, -108 -130, -112 -106, -88 -114, -20 -114, 0 -130, 6 -104, 26 -118',
        )
          .map(([x, y]) => createEllipse(x, y, 3.4))
          .join(''),
      },
    ),
    drawForm(
      'M-86-170Q-56-186-22-170Q-30-146-56-138Q-80-146-86-170Z',
      createMaterial('#5C3850'),
      5,
      { glints: 'M-74-168Q-60-176-44-172' },
    ),
    drawIrisEye({
      outline: 'M-66-190L-112-208Q-116-178-90-178Z',
      lash: 'M-58-186L-120-212',
      iris: [-90, -191, 11],
      color: '#FF7A28',
      pupilRatio: 0.4,
    }),
    drawIrisEye({
      outline: 'M-8-188L54-212Q58-174 24-172Q4-174-8-188Z',
      lash: 'M-18-184L66-216',
      iris: [22, -190, 15],
      color: '#FF7A28',
      pupilRatio: 0.4,
    }),
    strokePath(`${createEllipse(24, -190, 37)}M60-180Q100-130 88-50`, BRASS.base, 5),
    drawForms(
      [
        'M-26-196Q10-240 84-250L66-234L88-228Q30-222-26-196Z',
        'M-54-196Q-84-232-140-236L-126-224L-142-216Q-96-214-54-196Z',
      ],
      WIG,
    ),
    drawHat(),
  ];
}

/** The ship has broken in two under him. */
function drawBrokenShip(): Drawing {
  const fracture = 'L-6-56L10-40L-12-30L8-18';
  return [
    drawAt(
      -50,
      366,
      22,
      1.8,
      clipToPath(`M-160-110H0${fracture}H-40L-100 10H-160Z`, drawShipHull()),
    ),
    drawAt(50, 364, -24, 1.8, clipToPath(`M160-110H0${fracture}H40L100 10H160Z`, drawShipHull())),
  ];
}

export default function drawLordHarrumph(): Drawing {
  return [
    addContour([
      drawAt(-270, 300, 0, 0.7, flipHorizontally(drawWave())),
      drawAt(268, 300, 0, 0.7, drawWave()),
      drawAt(-8, 22, 5, 1.02, [drawBody(), drawFlippers(), drawHead()]),
      drawBrokenShip(),
      drawAt(0, 322, 0, 0.96, drawSeaPatch()),
    ]),
    drawFlare(60, -194, 26, RIM),
  ];
}
