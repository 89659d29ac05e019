import { cpSync, mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { themes } from '@tokkun/content';
import sharp from 'sharp';

import { checkImages } from '../rules/images';
import { CONTENT_FOLDER } from './contentCopy';

const BOSS = 'bosses/letterbox-hound.webp';

let directory;
const getPath = (file) => join(directory, 'riftfall', file);
const listFaults = () => checkImages([themes[0]], directory);

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'tokkun-images-'));
  cpSync(join(CONTENT_FOLDER, 'themes/riftfall'), getPath(''), { recursive: true });
});
afterEach(() => rmSync(directory, { recursive: true }));

test.each([BOSS, 'backdrops/rooftops.webp', 'cast/dot-sad.webp'])('%s must exist', async (file) => {
  rmSync(getPath(file));
  expect(await listFaults()).toEqual([expect.stringContaining(`${file}: Missing`)]);
});

test('an image must be readable', async () => {
  writeFileSync(getPath(BOSS), 'text');
  expect(await listFaults()).toEqual([expect.stringContaining('Is not an image')]);
});

test('an image must be bundled', async () => {
  writeFileSync(getPath('images.ts'), '');
  expect(await listFaults()).toContainEqual(expect.stringContaining(`${BOSS}: images.ts`));
});

test.each([
  [720, 0, []],
  [719, 0, [expect.stringContaining('719 pixels wide')]],
  [720, 1, [expect.stringContaining('transparent')]],
])('checks a boss of %i pixels with a background alpha of %i', async (width, alpha, expected) => {
  const background = { r: 0, g: 0, b: 0, alpha };
  await sharp({ create: { width, height: 8, channels: 4, background } }).toFile(getPath(BOSS));
  expect(await listFaults()).toEqual(expected);
});

test('the bosses may not exceed 8 MB in all', async () => {
  truncateSync(getPath(BOSS), 8_000_000);
  expect(await listFaults()).toEqual([expect.stringContaining('keep them within 8000000')]);
});
