// Usage: npm run catalog:check [-- directory]
import { join } from 'node:path';

import { checkContent } from './checkContent';
import { checkImages } from './rules/images';

async function checkCatalog(directory: string): Promise<void> {
  const { faults: contentFaults, exercises, themes, missions } = checkContent(directory);
  const faults = [...contentFaults, ...(await checkImages(themes, join(directory, 'themes')))];
  if (faults.length > 0) {
    console.error(faults.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(
      `No faults in ${exercises.length} exercises, ${missions.length} missions and ${themes.length} themes.`,
    );
  }
}

void checkCatalog(process.argv[2] ?? 'content');
