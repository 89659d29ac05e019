import { Mutex } from 'async-mutex';
import compact from 'lodash/compact';
import isError from 'lodash/isError';
import noop from 'lodash/noop';

import type { LocalServices } from '../account/accountBase';
import { isCorruptionError, isStorageFullError } from '../db/errors';
import type { OutgoingFile } from '../services/files';
import { UserError } from './errors';

export type ErrorSource = 'open' | 'action' | 'read' | 'render' | 'background';

const STORAGE_KEY = 'error-log';
const ENTRY_SEPARATOR = '\n\n';
const MAX_ENTRIES = 30;
const MAX_FRAMES = 8;

/** A message can quote a note, a name or a path, so only these fixed phrases of it are kept. */
const SAFE_PHRASES =
  /(CHECK|UNIQUE|NOT NULL|FOREIGN KEY) constraint failed|no such (table|column): [\w.]+|database is locked|disk I\/O error|broke a foreign key of \w+|Unknown exercise|Cannot read propert(y|ies)|is not a function/;
/** Captures a stack frame's function name, if any, and its position, but not its path. */
const STACK_FRAME = /^\s*at (?:(?:async )?([\w$.<>]+) \()?.*:(\d+:\d+)\)?$/gm;

const writeQueue = new Mutex();

function getSafeMessage(error: Error): string | undefined {
  if (isCorruptionError(error)) return 'database is corrupt';
  if (isStorageFullError(error)) return 'storage is full';
  return SAFE_PHRASES.exec(error.message)?.[0];
}

function describeError(error: unknown): string {
  if (!isError(error)) return `thrown ${typeof error}`;
  const stack = (error.stack ?? '').replace(error.message, '');
  const frames = [...stack.matchAll(STACK_FRAME)]
    .slice(0, MAX_FRAMES)
    .map(([, functionName = 'anonymous', position]) => `  at ${functionName} ${position}`);
  return [compact([error.name, getSafeMessage(error)]).join(': '), ...frames].join('\n');
}

/** Appends an unexpected error to the log on this phone. Never rejects. */
export async function logError(
  { appVersion, clock, storage }: LocalServices,
  source: ErrorSource,
  error: unknown,
): Promise<void> {
  console.warn(error);
  const time = new Date(clock.now()).toISOString();
  const entry = `${time} ${appVersion} ${source} ${describeError(error)}`;
  await writeQueue
    .runExclusive(async () => {
      const entries = (await storage.getItem(STORAGE_KEY))?.split(ENTRY_SEPARATOR) ?? [];
      const latestEntries = [...entries, entry].slice(-MAX_ENTRIES);
      await storage.setItem(STORAGE_KEY, latestEntries.join(ENTRY_SEPARATOR));
    })
    .catch(noop);
}

export async function exportErrorLog({ storage }: LocalServices): Promise<OutgoingFile> {
  const text = await writeQueue.runExclusive(() => storage.getItem(STORAGE_KEY));
  if (!text) throw new UserError('No errors have been recorded.');
  return { name: 'tokkun-errors.txt', mimeType: 'text/plain', text: `${text}\n` };
}
