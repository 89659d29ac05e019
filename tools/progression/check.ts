import { openAsBlob } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { UNITS } from '@tokkun/rules';
import { openFile, readHistory } from '@tokkun/transfer';
import round from 'lodash/round';

import { replayWorkouts, type Comparison } from './replay';

function summarize(comparisons: readonly Comparison[]): Record<string, number> {
  const getPercent = (key: keyof Comparison): number =>
    (100 * comparisons.filter((comparison) => comparison[key]).length) / comparisons.length;
  return {
    performances: comparisons.length,
    'missed %': round(getPercent('suggestionMissed'), 1),
    'repeat missed %': round(getPercent('repeatMissed'), 1),
    ratio: round(getPercent('suggestionMissed') / getPercent('repeatMissed'), 3),
    'adds weight %': round(getPercent('addsWeight'), 1),
    'adds a rep %': round(getPercent('addsRep'), 1),
  };
}

async function main(): Promise<void> {
  const pathOption = { type: 'string', multiple: true } as const;
  const { values } = parseArgs({ options: { kg: pathOption, lb: pathOption } });
  if (!values.kg && !values.lb) throw new Error('Usage: progression:check --kg FILE --lb FILE ...');
  const imported: Comparison[][] = [];
  const planned: Comparison[][] = [];
  for (const unit of UNITS) {
    for (const path of values[unit] ?? []) {
      const file = await openAsBlob(resolve(process.env.INIT_CWD ?? '.', path));
      const { workouts } = await readHistory(await openFile(file), { unit });
      imported.push(replayWorkouts(workouts, { unit, isPlanned: false }));
      planned.push(replayWorkouts(workouts, { unit, isPlanned: true }));
    }
  }
  console.table({ imported: summarize(imported.flat()), planned: summarize(planned.flat()) });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
