import { addContour, createStar, drawGlow, strokePath, type Drawing } from '@tokkun/art';

import { drawMouth } from '../../../parts/anatomy';
import { sampleCurve } from '../../../parts/curves';
import { BONE, BRASS, createMaterial, drawForm } from '../../../parts/form';
import { drawFlare } from '../../../parts/glows';
import { drawAt, flipHorizontally } from '../../../parts/placement';
import { createLimb } from '../../../parts/spines';
import { drawIrisEye, drawPlumes } from '../parts/creatures';
import { drawBeads, drawEpaulette, SAND, SCARLET, TIMBER } from '../parts/props';

const RIM = '#9CFFF0';
const PLUMAGE = { ...createMaterial('#F8F6FF', RIM), shadow: '#A49CD0' };
const FLIGHT_FEATHERS = createMaterial('#59628F', RIM);
const UNIFORM = createMaterial('#3560CC', RIM);
const BILL = createMaterial('#FFB428', '#FFF0B0');
const POUCH = createMaterial('#FF9450', '#FFE0B0');

function drawWings(): Drawing {
  return [
    drawPlumes(
      'M-150 110Q-60 130 40 120',
      'M-356 110Q-260 270-10 236',
      9,
      46,
      -12,
      FLIGHT_FEATHERS,
    ),
    drawPlumes('M-140 90Q-60 90 50 90', 'M-270 116Q-180 214 10 196', 9, 40, -8, PLUMAGE),
    drawPlumes(
      'M200 100Q262-60 240-180',
      'M316 170C410-10 410-270 262-376',
      12,
      46,
      14,
      FLIGHT_FEATHERS,
    ),
    drawPlumes('M180 90Q240-60 236-170', 'M268 146C350-10 356-210 250-296', 12, 38, 10, PLUMAGE),
    drawForm(
      'M130 70C170 0 160-110 216-192Q244-216 262-200L256-176L288-166L266-142L296-118L268-104L294-70L264-64L282-22L252-26L262 22L234 12L232 66L190 110Z',
      PLUMAGE,
      18,
      { lines: 'M218-140Q236-130 240-108M208-84Q228-74 230-50M196-30Q214-18 214 4' },
    ),
  ];
}

function drawBody(): Drawing {
  return [
    drawPlumes('M190 170L160 210', 'M336 220Q320 270 250 286', 4, 40, 6, PLUMAGE),
    drawForm(
      'M30 20C80-30 170-10 204 50C240 120 236 200 176 236L160 256L142 238L90 232L66 250L56 220C0 170-6 80 30 20Z',
      PLUMAGE,
      26,
    ),
    drawForm(
      'M26 14C80-24 170-20 208 44Q236 110 268 178Q190 216 112 200L74 164L40 196C-8 150-8 70 26 14Z',
      UNIFORM,
      30,
      {
        pattern: [
          strokePath('M268 170Q190 208 114 192L74 156L38 188M70 30Q58 100 74 156', BRASS.base, 6),
          strokePath('M190 20Q140 120 0 140', BONE.base, 17),
        ],
        lines: 'M170 110Q190 140 196 176M150 140L156 180',
      },
    ),
    drawBeads('M42 66Q34 90 38 112', 3, 8, BRASS),
    drawForm(createStar(116, 62, 28, 16, 7), BRASS, 5),
    drawForm(createLimb('96 -6 84, 122 -60 74, 110 -130 74, 66 -190 96'), PLUMAGE, 22, {
      lines: 'M128-120L134-90M114-70L112-44',
    }),
    drawForm('M48-22Q100 0 154-28L160 6Q100 40 42 14Z', SCARLET, 7, {
      pattern: strokePath('M42 10Q100 36 160 2', BRASS.base, 7),
    }),
    drawAt(186, 14, 30, 0.7, drawEpaulette()),
  ];
}

function drawCello(): Drawing {
  return [
    drawForm(
      'M0-70C44-72 50-36 32-20Q22-4 40 8C66 50 36 78 0 78C-36 78-66 50-40 8Q-22-4-32-20C-50-36-44-72 0-70Z',
      createMaterial('#C4552C'),
      12,
      { lines: 'M-16-6C-30 0-12 24-26 32M16-6C30 0 12 24 26 32', glints: 'M-30-40Q-30-60-12-62' },
    ),
    drawForm(
      'M-5-140C-20-164 18-170 8-142L18-140V-134H6L9 0H-9L-6-126H-18V-132H-5Z',
      FLIGHT_FEATHERS,
      3,
    ),
    strokePath('M-3-130L-4 44M3-130L4 44', BONE.base, 1.2),
  ];
}

function drawContraband(): Drawing {
  const drawHat = (color: string): Drawing => [
    drawForm('M-26 0L-31-50Q0-62 31-50L26 0Z', createMaterial(color), 10, {
      pattern: strokePath('M-30-14Q0-6 30-14', BONE.base, 10),
    }),
    drawForm('M-52-10Q0 6 52-10Q46 14 0 14Q-46 14-52-10Z', createMaterial(color), 5),
  ];
  const officerLeg = [
    drawForm(createLimb('0 30 30, 6 -30 26, -10 -70 20'), UNIFORM, 8, {
      pattern: strokePath('M0 30Q12-26-10-70', BRASS.base, 4),
    }),
    drawForm('M-22-62L-26-78L-52-82Q-58-100-36-100L2-96L2-64Z', FLIGHT_FEATHERS, 5),
  ];
  return [
    drawAt(-304, -110, -12, 0.9, officerLeg),
    drawAt(-280, -104, 6, 0.9, flipHorizontally(officerLeg)),
    drawAt(-60, -134, 10, 0.8, drawHat('#30B884')),
    drawAt(-186, -134, -8, 0.92, drawCello()),
    drawAt(-112, -152, -6, 0.8, drawHat('#F058A0')),
    drawAt(-112, -112, -14, 0.9, drawHat('#8C5CE0')),
  ];
}

function drawHead(): Drawing {
  return [
    drawForm(
      'M-20-214C-10-262 50-282 100-256L170-268L136-238L188-226L140-206L170-178L126-178C110-140 50-130 14-152Z',
      PLUMAGE,
      16,
      { shadows: 'M-20-250H120L100-228L0-216Z' },
    ),
    drawMouth('M34-190L-70-222C-110-170-220-140-346-114C-260-50-60-80 34-190Z'),
    drawContraband(),
    drawForm(
      'M38-184C-40-100-220-70-348-114C-346-60-326-30-296-12C-280 50-210 84-150 70C-100 90-40 56-20 20C40-10 76-70 72-130Z',
      POUCH,
      34,
      {
        pattern: drawGlow(-220, -40, 150, 80, '#FFE070'),
        lines:
          'M44-140C0-50-100-20-190-30M50-100Q20-30-50 0M-296-12Q-280-4-256-6M-150 70Q-170 56-176 36M-20 20Q-50 36-90 32',
        glints: 'M-322-76Q-310-44-280-34M-266 4Q-250 36-214 46',
      },
    ),
    drawForm(createLimb('40 -184 16, -70 -116 22, -210 -90 20, -354 -116 10'), BILL, 7),
    drawForm(
      'M4-236C-80-262-200-304-318-310Q-368-304-358-248Q-346-276-322-276C-210-262-90-214 40-182Q16-204 4-236Z',
      BILL,
      12,
      {
        pattern: drawGlow(-346, -290, 90, 60, '#F03848', 1),
        lines: 'M-300-292Q-160-266-30-220',
        glints: 'M-270-298Q-170-282-90-254',
      },
    ),
    drawIrisEye({
      outline: 'M20-208L104-232Q106-184 62-183Q36-184 20-208Z',
      lash: 'M6-204L122-236',
      iris: [58, -207, 20],
      color: '#FF4830',
      scleraColor: '#FFF090',
      pupilRatio: 0.34,
    }),
    drawAt(56, -258, -6, 1, [
      drawForm('M-58-8L-84-70Q-20-92 90-36L62 4Z', UNIFORM, 14, {
        pattern: strokePath('M-60-12L66-2', SCARLET.base, 20),
        glints: 'M-62-68Q-10-72 40-50',
      }),
      drawForm('M-58-8L46 2Q-10 20-96 20Q-86 0-58-8Z', createMaterial('#34345C'), 4, {
        glints: 'M-78 12Q-50 2-20 5',
      }),
      drawForm(createStar(-36, -42, 20, 11, 7), BRASS, 4),
    ]),
  ];
}

function drawPerch(): Drawing {
  const foot = drawForm('M-8-60H12L10-10L44 30Q22 20 6 40Q-12 22-44 32L-10-12Z', POUCH, 7, {
    lines: 'M0-10L6 38M-4-10L-36 28',
  });
  const baluster = drawForm(
    'M-12 0H12Q4 14 16 32Q18 46 8 56H-8Q-18 46-16 32Q-4 14-12 0Z',
    TIMBER,
    8,
  );
  return [
    drawForm(
      'M-226 300L270 320L256 346L268 362L240 378L-200 360L-224 340L-212 326Z',
      createMaterial('#24808C'),
      10,
    ),
    sampleCurve('M-180 304L220 320', 6).map(({ point }) => drawAt(...point, 2, 1, baluster)),
    drawForm('M-260 272L296 294L280 306L304 314L286 330L-250 308L-268 296L-246 288Z', TIMBER, 11, {
      lines: 'M-220 288L-60 296M190 306L270 312',
    }),
    drawAt(-14, 272, -4, 1, [
      drawForm('M-86-6H80Q84 16 56 16H-66Q-90 14-86-6Z', SAND, 6),
      drawForm(
        'M-94-14H90L78 2L60-6L44 6L20-4L0 6L-24-4L-46 6L-64-4L-82 4Z',
        createMaterial('#68D048'),
        3,
      ),
      drawForm('M-88-14Q-84-44-40-44H40Q84-42 84-14Z', BILL, 8, {
        glints: 'M-60-22L-44-38M-30-22L-14-38',
      }),
    ]),
    drawAt(52, 252, 22, 0.8, foot),
    drawAt(160, 286, 0, 0.9, foot),
  ];
}

export default function drawCustomsOfficer(): Drawing {
  return [
    addContour([drawWings(), drawPerch(), drawBody(), drawHead()]),
    drawFlare(112, 56, 30, '#FFF0B0'),
  ];
}
