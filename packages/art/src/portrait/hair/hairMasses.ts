import { mixColors, type Tones } from '../../color';
import {
  applyTransform,
  clipToPath,
  createLinearGradient,
  fillPath,
  outlinePath,
  strokePath,
  type Drawing,
} from '../../drawing';
import { formatPoint, getPolarPoint } from '../../paths';
import { placePath, samplePath, splitSubpaths, taperLines } from '../pathData';
import type { CurlLayer, LockLayer } from './hairTypes';

/** A ring of light round the crown, with teeth that follow the fall of the hair. */
const SHINE_BAND = [
  'M-90 -58Q-86 -76 -76 -90L-76 -82Q-70 -92 -61 -101L-62 -91L-52 -94L-42 -108L-44 -95L-32 -96L-25 -106L-26 -95L-12 -95L-6 -110L-4 -95L8 -94L12 -103L15 -93L30 -92L30 -105L38 -90L50 -87L49 -97L60 -84L70 -80L68 -90Q82 -76 90 -56',
  'L79 -68L80 -58L68 -72L58 -75L59 -62L48 -78L36 -80L34 -68L28 -81L14 -82L9 -64L5 -82L-8 -83L-15 -72L-16 -83L-30 -83L-42 -62L-39 -82L-52 -80L-61 -67L-60 -78L-72 -73L-83 -52L-81 -68Z',
].join('');

const CURL_MARK = 'M-5 2C-5 -5 4 -6 6 0C3 -3 -2 -3 -5 2Z';
/** Cycled through, so that neighbouring curls differ. */
const CURL_VARIATIONS = [1, 0.7, 1.15, 0.85, 1.25, 0.75, 0.95];

function getVariation(index: number): number {
  return CURL_VARIATIONS[index % CURL_VARIATIONS.length] ?? 1;
}

function drawMass(
  shape: string,
  tones: Tones,
  rimColor: string | undefined,
  detail: Drawing,
): Drawing {
  const { base, shadow, light, line } = tones;
  const litSide = createLinearGradient([
    [0, mixColors(base, light, 0.2)],
    [0.35, base],
    [1, mixColors(base, light, 0.34)],
  ]);
  const rim = createLinearGradient(
    [
      [0.68, shadow],
      [0.82, mixColors(light, rimColor ?? base, 0.7)],
    ],
    0,
  );
  return [
    outlinePath(shape, rim, line, 2.4),
    clipToPath(shape, [
      applyTransform('translate(-4 1)', fillPath(shape, shadow)),
      applyTransform('translate(-7 -4) scale(0.93 1)', fillPath(shape, litSide)),
      detail,
    ]),
    strokePath(shape, line, 1.5),
  ];
}

export function drawLocks(layer: LockLayer, tones: Tones, rimColor?: string): Drawing {
  const { shape, strands, shadow, shineOffset, highlights = '', flyaways } = layer;
  const shine = (shineOffset ? placePath(SHINE_BAND, shineOffset) : '') + taperLines(highlights, 7);
  return [
    flyaways !== undefined &&
      outlinePath(taperLines(flyaways, 4.5, 1), tones.base, tones.line, 1.2),
    drawMass(shape, tones, rimColor, [
      fillPath(shine, tones.light),
      shadow !== undefined && fillPath(shadow, tones.shadow),
      fillPath(taperLines(strands, 10, 0.2), tones.shadow),
      fillPath(taperLines(strands, 1.2, 1.4), mixColors(tones.deep, tones.line, 0.5)),
    ]),
  ];
}

export function createCurlOutline({
  outline,
  curlSize,
}: Pick<CurlLayer, 'outline' | 'curlSize'>): string {
  const subpaths = splitSubpaths(outline).map((subpath) => {
    const samples = samplePath(subpath, curlSize / 2).filter((_, index) =>
      [0, 2, 5, 7].includes(index % 9),
    );
    const curls = samples.map((start, index) => {
      const end = samples[index + 1] ?? samples[0] ?? start;
      const height = curlSize * 0.42 * getVariation(index);
      const controlPoints = [
        getPolarPoint(start.point, height, start.angle - 62),
        getPolarPoint(end.point, height, end.angle - 112),
        end.point,
      ];
      return `${index === 0 ? `M${formatPoint(start.point)}` : ''}C${controlPoints.map(formatPoint).join(' ')}`;
    });
    return `${curls.join('')}Z`;
  });
  return subpaths.join('');
}

function createCurlMarks(lines: string, curlSize: number): string {
  return splitSubpaths(lines)
    .flatMap((line) => samplePath(line, curlSize * 0.9))
    .map(({ point, angle }, index) => {
      const variation = getVariation(index);
      const position = getPolarPoint(point, (variation - 1) * curlSize, angle + 90);
      return placePath(
        CURL_MARK,
        position,
        angle + (getVariation(index + 3) - 1) * 130,
        (curlSize / 15) * variation,
      );
    })
    .join('');
}

export function drawCurls(layer: CurlLayer, tones: Tones, rimColor?: string): Drawing {
  return drawMass(createCurlOutline(layer), tones, rimColor, [
    layer.shadow !== undefined &&
      fillPath(
        createCurlOutline({ outline: layer.shadow, curlSize: layer.curlSize * 1.3 }),
        tones.shadow,
      ),
    fillPath(createCurlMarks(layer.strands, layer.curlSize), tones.deep),
    fillPath(createCurlMarks(layer.highlights, layer.curlSize), tones.light),
  ]);
}
