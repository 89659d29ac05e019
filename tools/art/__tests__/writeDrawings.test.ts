import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { themeSchema } from '@tokkun/contract';

import { writeDrawings } from '../writeDrawings';

let folder: string;
const write = (name: string, value: unknown) =>
  writeFileSync(join(folder, name), JSON.stringify(value));
const readDrawings = () => JSON.parse(readFileSync(join(folder, 'drawings.json'), 'utf8'));

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'tokkun-world-'));
  write('world.json', { emblem: 'galleon' });
  write('bosses.json', { E: [{ drawing: 'crab' }], D: [{ drawing: 'giant-squid' }] });
  write('drawings.json', { unused: 'M0 0' });
});
afterEach(() => rmSync(folder, { recursive: true }));

test('writes the emblem and the bosses as path data, and nothing else', () => {
  expect(writeDrawings(folder)).toBe(3);
  const drawings = themeSchema.shape.drawings.parse(readDrawings());
  expect(Object.keys(drawings)).toEqual(['galleon', 'crab', 'giant-squid']);
});

test.each(['giant-crab-king', 'constructor'])(
  'names the file that asks for "%s" and keeps the old drawings',
  (drawing) => {
    write('bosses.json', { E: [{ drawing }] });
    expect(() => writeDrawings(folder)).toThrow(
      `bosses.json: game-icons has no drawing named "${drawing}"`,
    );
    expect(readDrawings()).toEqual({ unused: 'M0 0' });
  },
);

test('names the file and the field when the emblem is missing', () => {
  write('world.json', {});
  expect(() => writeDrawings(folder)).toThrow(/world\.json: .*emblem/s);
});
