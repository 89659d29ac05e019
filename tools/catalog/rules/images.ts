import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { EXPRESSIONS, type Theme } from '@tokkun/contract';
import sumBy from 'lodash/sumBy';
import sharp from 'sharp';

import { faultIf, type Fault } from '../entry';

const MIN_BOSS_WIDTH = 720;
const MAX_TOTAL_BOSS_BYTES = 8_000_000;

interface ImageFile {
  path: string;
  isBoss: boolean;
  /** The theme's images.ts imports it. */
  isBundled: boolean;
}

function listImageFiles(theme: Theme, directory: string): ImageFile[] {
  const indexFile = join(directory, 'images.ts');
  const indexSource = existsSync(indexFile) ? readFileSync(indexFile, 'utf8') : '';
  const names = [
    ...Object.values(theme.bossPool)
      .flat()
      .map(({ id }) => `bosses/${id}`),
    ...theme.backdrops.map(({ id }) => `backdrops/${id}`),
    ...theme.cast.flatMap(({ id }) => EXPRESSIONS.map((expression) => `cast/${id}-${expression}`)),
  ];
  return names.map((name) => ({
    path: join(directory, `${name}.webp`),
    isBoss: name.startsWith('bosses/'),
    isBundled: indexSource.includes(`/${name}.webp`),
  }));
}

async function checkImage({ path, isBoss, isBundled }: ImageFile): Promise<Fault[]> {
  if (!existsSync(path)) return [`${path}: Missing; draw it and run npm run art:render`];
  const metadata = await sharp(path)
    .metadata()
    .catch(() => null);
  if (!metadata) return [`${path}: Is not an image`];
  const { width, hasAlpha } = metadata;
  return [
    ...faultIf(!isBundled, path, 'images.ts does not bundle it; run npm run art:render'),
    ...faultIf(
      isBoss && width < MIN_BOSS_WIDTH,
      path,
      `Is ${width} pixels wide; a boss needs ${MIN_BOSS_WIDTH}`,
    ),
    ...faultIf(isBoss && !hasAlpha, path, 'A boss needs a transparent background'),
  ];
}

/** Each theme's images are in `<themesDirectory>/<theme id>`. */
export async function checkImages(themes: Theme[], themesDirectory: string): Promise<Fault[]> {
  const files = themes.flatMap((theme) => listImageFiles(theme, join(themesDirectory, theme.id)));
  const bossFiles = files.filter(({ isBoss, path }) => isBoss && existsSync(path));
  const bossBytes = sumBy(bossFiles, ({ path }) => statSync(path).size);
  return [
    ...(await Promise.all(files.map(checkImage))).flat(),
    ...faultIf(
      bossBytes > MAX_TOTAL_BOSS_BYTES,
      themesDirectory,
      `The bosses come to ${bossBytes} bytes; keep them within ${MAX_TOTAL_BOSS_BYTES}`,
    ),
  ];
}
