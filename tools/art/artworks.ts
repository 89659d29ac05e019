import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import type { Drawing, ViewBox } from '@tokkun/art';
import { EXPRESSIONS, type Expression } from '@tokkun/contract';

export const THEMES_DIRECTORY = join(__dirname, '../../content/themes');
const SOURCE_DIRECTORY = join(__dirname, 'worlds');

export const ART_KINDS = ['bosses', 'backdrops', 'cast'] as const;
export type ArtKind = (typeof ART_KINDS)[number];

/** Each kind's coordinate system, and the pixel width of its images. */
export const CANVASES: Record<ArtKind, { viewBox: ViewBox; width: number }> = {
  bosses: { viewBox: [-400, -400, 800, 800], width: 768 },
  backdrops: { viewBox: [0, 0, 800, 1600], width: 800 },
  cast: { viewBox: [-280, -255, 580, 725], width: 720 },
};

export interface Artwork {
  /** The image's file name, without the extension. */
  name: string;
  draw(): Drawing;
}

export function listWorldIds(): string[] {
  return readdirSync(THEMES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** Each file in `worlds/<worldId>/<kind>` is named by its id, and its default export draws it. */
export function listArtworks(worldId: string, kind: ArtKind): Artwork[] {
  const directory = join(SOURCE_DIRECTORY, worldId, kind);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames.flatMap((fileName) => {
    const id = basename(fileName, '.ts');
    const draw = (expression?: Expression): Drawing =>
      createRequire(__filename)(join(directory, fileName)).default(expression);
    if (kind !== 'cast') return [{ name: id, draw }];
    return EXPRESSIONS.map((expression) => ({
      name: `${id}-${expression}`,
      draw: () => draw(expression),
    }));
  });
}
