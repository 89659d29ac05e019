import { writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

/** Writes generated source as `npm run lint` expects it. */
export async function writeFormattedFile(filepath: string, source: string): Promise<void> {
  writeFileSync(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}
