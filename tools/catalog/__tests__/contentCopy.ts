import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import escapeRegExp from 'lodash/escapeRegExp';
import set from 'lodash/set';

import { checkContent, checkExercisesAndMissions, checkWorlds } from '../checkContent';

export const CONTENT_FOLDER = join(__dirname, '../../../content');

const SCOPES = {
  all: { parts: ['exercises', 'missions', 'themes'], check: checkContent },
  training: { parts: ['exercises', 'missions'], check: checkExercisesAndMissions },
  worlds: { parts: ['themes'], check: checkWorlds },
};

/** Gives each test of the calling file its own copy of the catalog's `scope` to modify. */
export function contentCopy(scope: keyof typeof SCOPES = 'all') {
  const { parts, check } = SCOPES[scope];
  let folder: string;
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'tokkun-content-'));
    // The copied index files import the contract.
    symlinkSync(join(CONTENT_FOLDER, '../node_modules'), join(folder, 'node_modules'));
    for (const part of parts) {
      cpSync(join(CONTENT_FOLDER, part), join(folder, part), {
        recursive: true,
        filter: (source) => !source.endsWith('.webp'),
      });
    }
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  const read = (file: string) => JSON.parse(readFileSync(join(folder, file), 'utf8'));
  const write = (file: string, text: string) => writeFileSync(join(folder, file), text);
  return {
    folder: () => folder,
    copyImages: () =>
      cpSync(join(CONTENT_FOLDER, 'themes'), join(folder, 'themes'), { recursive: true }),
    read,
    write,
    remove: (path: string) => rmSync(join(folder, path), { recursive: true }),
    /** `undefined` removes the field. */
    change: (file: string, field: string, value: unknown) =>
      write(file, JSON.stringify(set(read(file), field, value))),
    faults: () => check(folder).faults.map((fault) => fault.replaceAll(`${folder}/`, '')),
  };
}

export function faultAt(file: string, field: string, words: string) {
  return expect.stringMatching(`^${escapeRegExp(`${file}: ${field}: `)}.*${escapeRegExp(words)}`);
}
