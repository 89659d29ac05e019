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

import { sculptFigure, type Figure } from './figure';

const CACHE = path.join(import.meta.dirname, '../../../.cache/demos');
const SOURCES = [import.meta.dirname, path.join(import.meta.dirname, '../rig')];

/** Sculpting takes seconds, so its result is kept until the code behind it changes. */
export function loadFigure(): Figure {
  const file = path.join(CACHE, `figure-${hashOfSources()}.bin`);
  if (!existsSync(file)) {
    mkdirSync(CACHE, { recursive: true });
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, serialize(sculptFigure()));
    renameSync(draft, file);
  }
  return deserialize(readFileSync(file)) as Figure;
}

function hashOfSources(): string {
  const hash = createHash('sha256');
  for (const folder of SOURCES) {
    const names = readdirSync(folder).filter((name) => name.endsWith('.ts'));
    for (const name of names) hash.update(readFileSync(path.join(folder, name)));
  }
  return hash.digest('hex').slice(0, 16);
}
