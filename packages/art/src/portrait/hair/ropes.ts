import type { Tones } from '../../color';
import { applyTransform, fillPath, outlinePath, strokePath, type Drawing } from '../../drawing';
import { repeatAlongPath } from '../pathData';
import type { RopeLayer } from './hairTypes';

// Motifs are drawn for a rope 20 wide that runs along the x axis.
const MOTIF_WIDTH = 20;
const PLAIT = 'M-10 -9Q4 -14 12 1Q-2 2 -10 -9ZM-2 9Q12 14 20 -1Q6 -2 -2 9Z';
const PLAIT_SHINE = 'M-4 -8Q3 -9 7 -3ZM4 8Q11 8 15 3Z';
const LOC_CREASE = 'M0 -10Q5 -4 3 3Q2 -4 0 -10ZM12 10Q16 5 15 -1Q13 5 12 10Z';
const LOC_SHINE = 'M4 3Q9 7 14 4Q9 2 4 3Z';

export function drawBraids({ lines, width, isShaded }: RopeLayer, tones: Tones): Drawing {
  const repeatMotif = (motif: string): string =>
    repeatAlongPath(motif, lines, width * 0.8, width / MOTIF_WIDTH);
  return [
    strokePath(lines, tones.line, width + 1),
    strokePath(lines, isShaded ? tones.deep : tones.shadow, width - 3),
    outlinePath(repeatMotif(PLAIT), isShaded ? tones.shadow : tones.base, tones.line, 1.3),
    !isShaded && fillPath(repeatMotif(PLAIT_SHINE), tones.light),
  ];
}

export function drawLocs({ lines, width, isShaded }: RopeLayer, tones: Tones): Drawing {
  const repeatMotif = (motif: string): string =>
    repeatAlongPath(motif, lines, width * 1.3, width / MOTIF_WIDTH);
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
