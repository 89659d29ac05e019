import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { icons as collection } from '@iconify-json/game-icons';
import { z } from 'zod';

// Only the names of drawings are checked here, so a world can be drawn while it is half written.
const emblemNamesSchema = z.object({ emblem: z.string() }).transform(({ emblem }) => [emblem]);
const bossNamesSchema = z
  .record(z.string(), z.array(z.object({ drawing: z.string() })))
  .transform((pool) => Object.values(pool).flatMap((bosses) => bosses.map((boss) => boss.drawing)));

function readNames(file: string, schema: z.ZodType<string[]>): string[] {
  try {
    return schema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${file}: ${reason}`, { cause });
  }
}

function drawingsNamedIn(file: string, schema: z.ZodType<string[]>): [string, string][] {
  return readNames(file, schema).map((name) => {
    // Every drawing in the collection is a single <path>.
    const path = collection.icons[name]?.body?.match(/ d="([^"]+)"/)?.[1];
    if (!path) throw new Error(`${file}: game-icons has no drawing named "${name}"`);
    return [name, path];
  });
}

/** Writes a world's drawings.json and returns how many drawings it holds. */
export function writeDrawings(worldFolder: string): number {
  const drawings = Object.fromEntries([
    ...drawingsNamedIn(join(worldFolder, 'world.json'), emblemNamesSchema),
    ...drawingsNamedIn(join(worldFolder, 'bosses.json'), bossNamesSchema),
  ]);
  writeFileSync(join(worldFolder, 'drawings.json'), `${JSON.stringify(drawings, null, 2)}\n`);
  return Object.keys(drawings).length;
}
