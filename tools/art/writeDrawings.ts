import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { icons as collection } from '@iconify-json/game-icons';
import { z } from 'zod';

// Only the emblem is validated here, so it can be extracted while the world is half written.
const emblemSchema = z.object({ emblem: z.string() });

function readEmblemName(file: string): string {
  try {
    return emblemSchema.parse(JSON.parse(readFileSync(file, 'utf8'))).emblem;
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${file}: ${reason}`, { cause });
  }
}

/** Writes a world's drawings.json and returns the name of its emblem. */
export function writeDrawings(worldDirectory: string): string {
  const worldFile = join(worldDirectory, 'world.json');
  const name = readEmblemName(worldFile);
  // Every drawing in the collection is a single <path>.
  const path = collection.icons[name]?.body?.match(/ d="([^"]+)"/)?.[1];
  if (!path) throw new Error(`${worldFile}: game-icons has no drawing named "${name}"`);
  const json = JSON.stringify({ [name]: path }, null, 2);
  writeFileSync(join(worldDirectory, 'drawings.json'), `${json}\n`);
  return name;
}
