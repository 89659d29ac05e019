import { KIND, KIND_BITS, type Canvas } from './canvas';
import { BACKGROUND, mixPixels, pixelOf } from './palette';

/** What lies under the drawn samples, one value for each pixel of the picture. */
export interface Backdrop {
  stage: Int32Array;
  shadow: Float32Array;
  fade: Float32Array;
}

const INK = pixelOf(0x15101e);
const SHADOW = pixelOf(0x0b0e14);
/** A step in depth of this many metres is an edge. */
const EDGE = 0.018;

/** Inks the canvas, with lines `pen` samples wide, and averages it down to the picture. */
export function finishPicture(
  canvas: Canvas,
  { stage, shadow, fade }: Backdrop,
  pen: number,
): Int32Array {
  const size = canvas.size >> 1;
  const picture = stage.slice();
  for (let pixel = 0; pixel < picture.length; pixel++) {
    const darkness = shadow[pixel] as number;
    if (darkness > 0) picture[pixel] = mixPixels(picture[pixel] as number, SHADOW, darkness);
  }
  for (let y = pen; y < size - pen; y++) {
    const first =
      Math.min(canvas.firstDrawn[2 * y] as number, canvas.firstDrawn[2 * y + 1] as number) >> 1;
    const last =
      Math.max(canvas.lastDrawn[2 * y] as number, canvas.lastDrawn[2 * y + 1] as number) >> 1;
    for (let x = first; x <= last; x++) {
      const pixel = y * size + x;
      const colour = average(
        canvas,
        2 * (y * canvas.size + x),
        pen,
        picture[pixel] as number,
        shadow[pixel] as number,
      );
      picture[pixel] = mixPixels(BACKGROUND, colour, fade[pixel] as number);
    }
  }
  return picture;
}

function average(
  canvas: Canvas,
  corner: number,
  pen: number,
  under: number,
  darkness: number,
): number {
  let redBlue = 0;
  let green = 0;
  for (let quarter = 0; quarter < 4; quarter++) {
    const sample = corner + (quarter & 1) + (quarter >> 1) * canvas.size;
    const kind = (canvas.region[sample] as number) & KIND_BITS;
    let colour = under;
    if (kind === KIND.mat) colour = mixPixels(canvas.colour[sample] as number, SHADOW, darkness);
    else if (kind !== KIND.empty)
      colour = inked(canvas, sample, pen, kind === KIND.figure ? 0.8 : 0.4);
    redBlue += colour & 0xff00ff;
    green += colour & 0xff00;
  }
  return ((redBlue >> 2) & 0xff00ff) | ((green >> 2) & 0xff00);
}

function inked(
  { size, depth, colour, region }: Canvas,
  sample: number,
  pen: number,
  weight: number,
): number {
  const plain = colour[sample] as number;
  if (standsOut(depth, sample, pen) || standsOut(depth, sample, pen * size))
    return mixPixels(plain, INK, weight);
  const own = region[sample];
  return own === region[sample + 1] && own === region[sample + size]
    ? plain
    : mixPixels(plain, INK, 0.5);
}

function standsOut(depth: Float32Array, sample: number, reach: number): boolean {
  return (
    2 * (depth[sample] as number) -
      (depth[sample - reach] as number) -
      (depth[sample + reach] as number) >
    EDGE
  );
}
