import { mixColors, type Tones } from '../../color';
import {
  clipToPath,
  createLinearGradient,
  fillPath,
  outlinePath,
  type Drawing,
} from '../../drawing';
import type { Character } from '../characterTypes';
import { placePath, repeatAlongPath, taperLines } from '../pathData';
import { drawPiece, LINE_WIDTH } from '../piece';
import { createCelTones } from '../tones';
import { createCurlOutline, drawCurls, drawLocks } from './hairMasses';
import type { HairLayer, HairStyle, InnerLayer, ShavedLayer } from './hairTypes';
import { drawBraids, drawLocs } from './ropes';

const BELOW_HAT =
  'M-98 -66L112 -66C130 -30 190 0 300 20L300 520L-300 520L-300 20C-180 0 -116 -30 -98 -66Z';
const BRISTLES = 'M0 -8L2 0L0 7L-2 0ZM5 -2L7 3L5 10L4 3Z';

function drawInnerHair({ shape, strands }: InnerLayer, tones: Tones): Drawing {
  const paint = createLinearGradient([
    [0.3, tones.deep],
    [1, mixColors(tones.shadow, tones.base, 0.3)],
  ]);
  return [
    outlinePath(shape, paint, tones.line, LINE_WIDTH),
    fillPath(taperLines(strands, 2.2, 1), tones.line),
  ];
}

function drawShavedHair(
  { shape, partings, highlights }: ShavedLayer,
  tones: Tones,
  skinColor: string,
): Drawing {
  const paint = createLinearGradient([
    [0.1, tones.base],
    [0.5, mixColors(tones.shadow, skinColor, 0.15)],
    [1, mixColors(tones.shadow, skinColor, 0.65)],
  ]);
  return [
    outlinePath(shape, paint, tones.deep, 1.2),
    highlights !== undefined &&
      fillPath(repeatAlongPath(BRISTLES, highlights, 11), tones.light, 0.6),
    partings !== undefined && fillPath(taperLines(partings, 4), skinColor),
  ];
}

function drawHairLayer(
  layer: HairLayer,
  tones: Tones,
  { rimColor, skinColor }: Character,
): Drawing {
  switch (layer.kind) {
    case 'locks':
      return drawLocks(layer, tones, rimColor);
    case 'curls':
      return drawCurls(layer, tones, rimColor);
    case 'inner':
      return drawInnerHair(layer, tones);
    case 'braids':
      return drawBraids(layer, tones);
    case 'locs':
      return drawLocs(layer, tones);
    case 'shaved':
      return drawShavedHair(layer, tones, skinColor);
    case 'piece':
      return drawPiece(layer, layer.color ?? tones.base, tones.light);
  }
}

export function drawHairLayers(layers: HairLayer[], character: Character): Drawing {
  const tones = createCelTones(character.hairColor);
  const drawing = layers.map((layer) => drawHairLayer(layer, tones, character));
  return character.isHairCovered ? clipToPath(BELOW_HAT, drawing) : drawing;
}

/** The shadow that the front hair casts on the face. */
export function createHairShadow({ front }: HairStyle): string {
  const outlines = front.map((layer) => {
    if (layer.kind === 'curls') return createCurlOutline(layer);
    if ('width' in layer) return taperLines(layer.lines, layer.width, 1);
    return layer.kind === 'shaved' ? '' : layer.shape;
  });
  return placePath(outlines.join(''), [4, 12]);
}
