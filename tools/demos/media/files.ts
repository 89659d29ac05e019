import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** The fingerprint that each clip and its poster were rendered from, by video id. */
export type Manifest = Record<string, string>;

/** npm runs every script from the project's root. */
const CONTENT = path.resolve('content');
const MANIFEST = path.join(CONTENT, 'videos/manifest.json');
export const POSTER_INDEX = path.join(CONTENT, 'posters/index.ts');

export const clipFile = (videoId: string): string => path.join(CONTENT, `videos/${videoId}.mp4`);
export const posterFile = (videoId: string): string =>
  path.join(CONTENT, `posters/${videoId}.webp`);

export function readManifest(): Manifest {
  return existsSync(MANIFEST) ? (JSON.parse(readFileSync(MANIFEST, 'utf8')) as Manifest) : {};
}

export function writeManifest(manifest: Manifest): void {
  writeFileSync(MANIFEST, `${JSON.stringify(manifest, Object.keys(manifest).sort(), 2)}\n`);
}
