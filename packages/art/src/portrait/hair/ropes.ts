import type { Tones } from '../../color';
import { applyTransform, fillPath, outlinePath, strokePath, type Drawing } from '../../drawing';
import { repeatAlongPath } from '../pathData';
import type { RopeLayer } from './hairTypes';

// Motifs are drawn for a rope 20 wide that runs along the x axis.
const MOTIF_WIDTH = 20;
const PLAIT = 'M-10 -9Q4 -14 12 1Q-2 2 -10 -9ZM-2 9Q12 14 20 -1Q6 -2 -2 9Z';
const PLAIT_SHINE = 'M-4 -8Q3 -9 7 -3ZM4 8Q11 8 15 3Z';
const CHEVRON = 'M-6 -9L6 2M2 9L14 -2';
const CHEVRON_SHINE = 'M3 -6L8 -2';
const LOC_CREASE = 'M0 -11Q4 4 14 8Q7 0 0 -11Z';
const LOC_SHINE = 'M-3 -3Q0 5 7 8Q2 2 -3 -3Z';
/** A narrower braid is drawn with lines, which take a third of the path data of plaits. */
const MIN_PLAITED_WIDTH = 24;

export function drawBraids({ lines, width, isShaded }: RopeLayer, tones: Tones): Drawing {
  const repeatMotif = (motif: string): string =>
    repeatAlongPath(motif, lines, width * 0.8, width / MOTIF_WIDTH);
  const color = isShaded ? tones.shadow : tones.base;
  if (width < MIN_PLAITED_WIDTH) {
    return [
      strokePath(lines, tones.line, width + 1),
      strokePath(lines, color, width - 3),
      strokePath(repeatMotif(CHEVRON), tones.deep, 1.8),
      !isShaded && strokePath(repeatMotif(CHEVRON_SHINE), tones.light, 1.8, 0.7),
    ];
  }
  return [
    strokePath(lines, tones.line, width - 5),
    strokePath(lines, tones.shadow, width - 9),
    outlinePath(repeatMotif(PLAIT), color, tones.line, 1.6),
    !isShaded && fillPath(repeatMotif(PLAIT_SHINE), tones.light),
  ];
}

export function drawLocs({ lines, width, isShaded }: RopeLayer, tones: Tones): Drawing {
  const repeatMotif = (motif: string): string =>
    repeatAlongPath(motif, lines, width * 0.9, width / MOTIF_WIDTH);
  return [
    strokePath(lines, tones.line, width + 4),
    strokePath(lines, isShaded ? tones.deep : tones.shadow, width),
    applyTransform(
      'translate(-2 -2)',
      strokePath(lines, isShaded ? tones.shadow : tones.base, width - 6),
    ),
    fillPath(repeatMotif(LOC_CREASE), tones.line),
    !isShaded && fillPath(repeatMotif(LOC_SHINE), tones.light),
  ];
}
