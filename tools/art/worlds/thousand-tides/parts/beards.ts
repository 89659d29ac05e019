import { createRectangle, fillPath, type Drawing } from '@tokkun/art';

import { BRASS, drawForm, drawForms, type Material } from '../../../parts/form';
import { createLimb, createStripe, repeatAlongSpine } from '../../../parts/spines';

function drawBeardRing(): Drawing {
  return drawForm(createRectangle(-18, -54, 38, 108, 12), BRASS, 12);
}

export function drawFlowingBeard(spine: string, hair: Material): Drawing {
  const flicks = drawForms(
    ['M-50-30Q20-40 70-84Q60-30 30 0Z', 'M-20 30Q50 36 96 76Q90 24 50 0Z'],
    hair,
    8,
  );
  const strands = [-0.3, -0.08, 0.14, 0.32].map((offset) => createStripe(spine, offset, 0.03));
  return [
    repeatAlongSpine(spine, 6, flicks),
    drawForm(createLimb(spine), hair, 20, {
      pattern: [
        fillPath(createStripe(spine, -0.19, 0.12), hair.light),
        fillPath(strands.join(''), hair.deep, 0.6),
      ],
    }),
    repeatAlongSpine(spine, 4, drawBeardRing())[1],
  ];
}

export function drawBraidedBeard(spine: string, hair: Material): Drawing {
  const plait = drawForms(
    [
      'M-30 44C20 70 70 30 84-14C40-20-10-10-30 44Z',
      'M-66-44C-16-70 34-30 48 14C4 20-46 10-66-44Z',
    ],
    hair,
    14,
  );
  const tassel = [
    drawForm('M0-30Q60-64 124-42L88-18L152 10L88 18L110 56Q46 60 0 32Z', hair, 14),
    drawBeardRing(),
  ];
  return [
    repeatAlongSpine(spine, 8, plait).slice(0, -1).reverse(),
    repeatAlongSpine(spine, 2, tassel).at(-1),
  ];
}

export function drawCurlyBeard(spine: string, hair: Material): Drawing {
  const curls = drawForm(
    'M-40-44C-10-76 40-60 40-28C80-24 80 26 42 30C40 66-10 74-40 44Z',
    hair,
    14,
    { lines: 'M38-28C20-50-16-30 12-12M42 30C14 50-6 14 24 10' },
  );
  return repeatAlongSpine(spine, 9, curls).reverse();
}
