import { openAsBlob } from 'node:fs';
import { access } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { exercises } from '@tokkun/content';
import { UNITS } from '@tokkun/rules';
import {
  createFileMatcher,
  DATE_ORDERS,
  openFile,
  readHistory,
  summarize,
  UnansweredError,
  type HistorySummary,
  type Source,
} from '@tokkun/transfer';
import round from 'lodash/round';
import { z } from 'zod';

const FLAGS: Record<UnansweredError['question'], string> = {
  unit: `--unit ${UNITS.join('|')}`,
  dateOrder: `--dates ${DATE_ORDERS.join('|')}`,
};
const USAGE = `Usage: npm run -s import:check -- FILE [${FLAGS.unit}] [${FLAGS.dateOrder}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({ unit: z.enum(UNITS).optional(), dates: z.enum(DATE_ORDERS).optional() }),
});

type Report = HistorySummary & { source: Source; skipped: number; measurements: number };

/** What importing a file into an empty account would bring. Its path is relative to `folder`. */
export async function checkFile(args: string[], folder: string): Promise<Report> {
  const options = { unit: { type: 'string' }, dates: { type: 'string' } } as const;
  const { data } = argumentsSchema.safeParse(parseArgs({ args, options, allowPositionals: true }));
  if (!data) throw new Error(USAGE);

  const path = resolve(folder, data.positionals[0]);
  // The error of `openAsBlob` names neither the path nor the cause.
  await access(path);
  const file = await openFile(await openAsBlob(path));
  const history = await readHistory(file, { unit: data.values.unit, dateOrder: data.values.dates });
  const match = createFileMatcher(exercises, history.workouts);
  const { workouts, sets, ...rest } = summarize(history.workouts, match);
  return {
    source: history.source,
    workouts,
    sets,
    skipped: history.skippedCount,
    ...rest,
    volumeKg: round(rest.volumeKg, 2),
    measurements: history.measurements.length,
  };
}

export function explain(error: Error): string {
  return error instanceof UnansweredError
    ? `${error.message} Say which with ${FLAGS[error.question]}.`
    : error.message;
}
