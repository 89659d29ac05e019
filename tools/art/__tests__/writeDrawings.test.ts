import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { themeSchema } from '@tokkun/contract';

import { writeDrawings } from '../writeDrawings';

let directory: string;
const writeJson = (name: string, value: unknown) =>
  writeFileSync(join(directory, name), JSON.stringify(value));
const readDrawings = () => JSON.parse(readFileSync(join(directory, 'drawings.json'), 'utf8'));

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'tokkun-world-'));
  writeJson('world.json', { emblem: 'galleon' });
  writeJson('drawings.json', { unused: 'M0 0' });
});
afterEach(() => rmSync(directory, { recursive: true }));

test('writes the emblem as path data, and nothing else', () => {
  writeDrawings(directory);
  const drawings = themeSchema.shape.drawings.parse(readDrawings());
  expect(Object.keys(drawings)).toEqual(['galleon']);
});

test.each(['giant-crab-king', 'constructor'])(
  'names the file that asks for "%s" and keeps the old drawings',
  (emblem) => {
    writeJson('world.json', { emblem });
    expect(() => writeDrawings(directory)).toThrow(
      `world.json: game-icons has no drawing named "${emblem}"`,
    );
    expect(readDrawings()).toEqual({ unused: 'M0 0' });
  },
);

test('names the file and the field when the emblem is missing', () => {
  writeJson('world.json', {});
  expect(() => writeDrawings(directory)).toThrow(/world\.json: .*emblem/s);
});
