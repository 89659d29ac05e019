import {
  createLinearGradient,
  createTones,
  fillPath,
  shadePath,
  strokePath,
  type Drawing,
} from '@tokkun/art';

import { drawCopies } from '../../../parts/placement';
import { drawInk } from '../../../parts/taperedLines';

interface ShaderOptions {
  depth?: number;
  /** A print or marking, painted under the cast shadows. */
  pattern?: Drawing;
  /** The outlines of cast shadows. */
  shadows?: string;
  /** The centre lines of light brush strokes. */
  highlights?: string;
  /** The centre lines of dark brush strokes. */
  lines?: string;
  lineWidth?: number;
}

type Shader = (path: string, color: string, options?: ShaderOptions) => Drawing;

const CAST_SHADOW = '#1E1040';
const MIN_DROP_SHADOW_DEPTH = 12;
const MIN_FALLOFF_DEPTH = 20;
const LIGHT_FALLOFF = createLinearGradient(
  [
    [0.4, '#3020A0', 0],
    [1, '#3020A0', 0.28],
  ],
  60,
);

/** Cel shading with one `rim` light. The line goes under the fill, so overlapping subpaths merge. */
export function createShader(rim: string): Shader {
  return (
    path,
    color,
    { depth = 12, pattern, shadows, highlights, lines, lineWidth = 2.4 } = {},
  ) => {
    const tones = createTones(color);
    const detail = [
      depth >= MIN_FALLOFF_DEPTH && fillPath(path, LIGHT_FALLOFF),
      pattern,
      shadows !== undefined && fillPath(shadows, CAST_SHADOW, 0.4),
      highlights !== undefined && drawInk(highlights, tones.light, 8),
      lines !== undefined && drawInk(lines, tones.line, 3.6, 0.85),
    ];
    const dropShadow = drawCopies(
      `2 ${Math.min(10, depth * 0.5)}`,
      fillPath(path, CAST_SHADOW, 0.38),
    );
    return [
      depth >= MIN_DROP_SHADOW_DEPTH && dropShadow,
      strokePath(path, tones.line, lineWidth * 2),
      shadePath(path, tones, { depth, rim, detail, lineWidth: 0 }),
    ];
  };
}
