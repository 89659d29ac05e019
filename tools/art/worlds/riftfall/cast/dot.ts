import {
  applyTransform,
  createLayers,
  CROWBAR,
  drawCharacter,
  drawParts,
  HAIR_STYLES,
  POCKETS,
  SCARF,
  STEEL,
  type Character,
  type Drawing,
  type Part,
} from '@tokkun/art';
import type { Expression } from '@tokkun/contract';

const NAVY = '#38466E';

const THERMOS: Part[] = [
  {
    shape: 'M-27 -84Q0 -92 25 -84L25 76Q0 86 -27 76L-27 -48L-21 -58L-27 -68Z',
    shadow: 'M-27 -84L-12 -87L-10 -58L-12 80L-27 76Z',
    highlights: 'M15 -80L15 -60L15 -40',
    lines: 'M-22 -58L-12 -60L-6 -68',
    color: '#4E9478',
  },
  {
    shape: 'M-22 -122Q0 -128 20 -122L26 -84Q0 -76 -28 -84Z',
    lines: 'M-26 -94Q0 -86 24 -94',
    finish: 'metal',
    color: STEEL,
  },
];

const DOT: Character = {
  age: 'elder',
  skinColor: '#F6D8C2',
  face: 'heavy',
  nose: 'straight',
  eyeShape: 'hooded',
  eyeColor: '#7FA892',
  hair: HAIR_STYLES.bob,
  hairColor: '#B9BCCB',
  browWidth: 7,
  build: 'sturdy',
  top: { color: NAVY, sleeves: 'long', neckline: 'crew' },
  headTilt: -2,
  gesture: 'shoulder',
  nearGesture: 'grip',
  rimColor: '#5AB8FF',
  facePoses: {
    calm: { mouth: 'smirk' },
    happy: { mouth: 'grin' },
    fierce: { mouth: 'snarl' },
  },
  layers: {
    ...createLayers([
      [POCKETS, NAVY, STEEL],
      [SCARF, '#DDA63A'],
    ]),
    prop: applyTransform('translate(0 -60) scale(1.1)', drawParts(CROWBAR, STEEL)),
    nearProp: drawParts(THERMOS, STEEL),
  },
};

export default function drawDot(expression: Expression): Drawing {
  return drawCharacter(DOT, expression);
}
