import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import memoize from 'lodash/memoize';

import type { Athlete } from '../athletes';
import { sculptFigure, type Figure } from './figure';

const CACHE = path.join(import.meta.dirname, '../../../.cache/demos');
const SOURCES = [import.meta.dirname, path.join(import.meta.dirname, '../rig')];

/** Sculpting takes seconds, so its result is kept until the code behind it changes. */
export const loadFigure = memoize((athlete: Athlete): Figure => {
  const file = path.join(CACHE, `${athlete}-${hashSources(athlete)}.bin`);
  if (!existsSync(file)) {
    mkdirSync(CACHE, { recursive: true });
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, serialize(sculptFigure(athlete)));
    renameSync(draft, file);
  }
  return deserialize(readFileSync(file)) as Figure;
});

function hashSources(athlete: Athlete): string {
  const hash = createHash('sha256');
  for (const directory of [...SOURCES, path.join(import.meta.dirname, athlete)]) {
    const names = readdirSync(directory).filter((name) => name.endsWith('.ts'));
    for (const name of names) hash.update(readFileSync(path.join(directory, name)));
  }
  return hash.digest('hex').slice(0, 16);
}
