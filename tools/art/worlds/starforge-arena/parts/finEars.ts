import {
  applyTransform,
  createSkinTones,
  drawSkinPiece,
  strokePath,
  type Drawing,
  type Piece,
} from '@tokkun/art';

const FIN: Piece = {
  shape: 'M0 -14Q24 -44 58 -44Q46 -26 44 -16Q56 -14 66 -4Q48 2 40 10Q46 20 46 34Q20 28 -4 34Z',
  shadow: 'M2 -6Q20 -22 38 -30L26 -8L44 -4L24 10L30 24L0 26Z',
  lines: 'M4 2Q26 -26 54 -41M4 8Q34 -4 62 -4M4 16Q26 20 44 32',
};

/** The fins and temple spots that Ma Mangle and Hob Halloo share, for the `face` layer. */
export function drawFinEars(skinColor: string): Drawing {
  const skin = createSkinTones(skinColor);
  const fin = drawSkinPiece(FIN, skin);
  return [
    applyTransform('translate(72 22)', fin),
    applyTransform('translate(-81 20) scale(-0.66 0.92)', fin),
    strokePath('M54 44h.1M44 53h.1M57 56h.1M-72 46h.1M-66 55h.1', skin.deep, 5.5, 0.55),
  ];
}
