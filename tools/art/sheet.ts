// Usage: npm run art:sheet [-- [--blind] prefix ...], where a prefix is like riftfall/bosses or hero/gear
import { parseArgs } from 'node:util';

import shuffle from 'lodash/shuffle';

import { selectByPrefix } from './selectByPrefix';
import { listHeroSheets } from './sheets/heroSheets';
import { listWorldSheets } from './sheets/worldSheets';
import { writeSheet, type Sheet } from './sheets/writeSheet';

const OUTPUT_DIRECTORY = 'screenshots/art';

/** Shuffles and numbers the cells, so that a drawing must be recognised without its name. */
function hideNames(sheet: Sheet): Sheet {
  const cells = shuffle(sheet.cells).map((cell, index) => ({ ...cell, name: String(index + 1) }));
  return { ...sheet, name: `${sheet.name}-blind`, cells };
}

async function writeSheets(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { blind: { type: 'boolean' } },
    allowPositionals: true,
  });
  const sheets = selectByPrefix([...listHeroSheets(), ...listWorldSheets()], positionals);
  for (const sheet of values.blind ? sheets.map(hideNames) : sheets) {
    const outputFile = `${OUTPUT_DIRECTORY}/${sheet.name}.png`;
    await writeSheet(sheet, outputFile);
    console.log(outputFile);
  }
}

void writeSheets();
