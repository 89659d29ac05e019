import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findDevSources } from './findDevSources';

const BUNDLE_DIRECTORY = 'apps/mobile/dist/_expo/static/js';

for (const platform of ['ios', 'android']) {
  const directory = join(BUNDLE_DIRECTORY, platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) throw new Error(`No source map found in ${directory}.`);

  const sourceMap: unknown = JSON.parse(readFileSync(join(directory, sourceMapName), 'utf8'));
  const devSources = findDevSources(sourceMap);
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development files: ${devSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle contains no development files.`);
}
