import type { Instant } from '@tokkun/rules';
import { checksumOf, FileError, type Pace } from '@tokkun/transfer';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { settingsSchema, type Settings } from '../../account/settings';
import type { Columns } from '../../db/backupRepo';
import { migrations } from '../../db/migrations';
import { createCorruptBackupError } from './backupErrors';
import { packColumn, packedColumnSchema, unpackColumn } from './packedColumn';

/** Format 1 holds schema version 4, and each migration since raises both. */
const SCHEMA_VERSION_OFFSET = 3;

export const getBackupFormat = (): number => migrations.length - SCHEMA_VERSION_OFFSET;

export interface BackupHead {
  createdAt: Instant;
  settings: Settings;
}

export interface Block {
  table: string;
  columns: Columns;
}

export interface Backup extends BackupHead {
  schemaVersion: number;
  blocks: Block[];
}

interface BackupWriter {
  add(block: Block): void;
  finish(): string;
}

/** Writes a block at a time, so that only the finished text is ever held whole. */
export function createBackupWriter({ createdAt, settings }: BackupHead): BackupWriter {
  const head = JSON.stringify({ app: 'tokkun', format: getBackupFormat(), createdAt, settings });
  const lines: string[] = [];
  let checksum = checksumOf(head);
  return {
    add({ table, columns }) {
      const line = JSON.stringify({ table, columns: mapValues(columns, packColumn) });
      lines.push(line);
      checksum = checksumOf(line, checksum);
    },
    finish: () =>
      `${head.slice(0, -1)},"blocks":[\n${lines.join(',\n')}\n],"checksum":${checksum}}\n`,
  };
}

const OPENING = /^\{\s*"app"\s*:\s*"tokkun"(?:\s*,\s*"format"\s*:\s*(\d+))?/;

const fileSchema = z.object({
  format: z.int().positive(),
  createdAt: z.number().nonnegative(),
  settings: settingsSchema,
  blocks: z.array(
    z.object({ table: z.string(), columns: z.record(z.string(), packedColumnSchema) }),
  ),
  checksum: z.number(),
});

function checkFormat(text: string): void {
  const [opening, format] = OPENING.exec(text) ?? [];
  if (text === '') throw new FileError('This file is empty. Choose another copy of your backup.');
  if (opening === undefined) {
    throw new FileError(
      'This is not a Tokkun backup. A backup’s name begins with “tokkun-backup”; a CSV file goes to “Import workouts” in Settings.',
    );
  }
  if (Number(format) > getBackupFormat()) {
    throw new FileError('This backup was made by a newer version of Tokkun. Update the app first.');
  }
}

export async function parseBackup(fileText: string, pace: Pace): Promise<Backup> {
  const text = fileText.trimStart();
  checkFormat(text);
  const json = attempt((): Record<string, unknown> => JSON.parse(text));
  if (isError(json)) {
    const hasEnding = /"checksum"\s*:\s*\d+\s*\}/.test(text);
    throw createCorruptBackupError(
      hasEnding ? 'part of it is garbled' : 'it is incomplete, as its end is cut off',
    );
  }
  const { data } = fileSchema.safeParse(json);
  if (!data) throw createCorruptBackupError('a part of it is missing or was changed');

  const { blocks: _blocks, checksum: _checksum, ...head } = json;
  const blocks: Block[] = [];
  let checksum = checksumOf(JSON.stringify(head));
  for (const [index, block] of data.blocks.entries()) {
    checksum = checksumOf(JSON.stringify(block), checksum);
    blocks.push({ table: block.table, columns: mapValues(block.columns, unpackColumn) });
    await pace(index / data.blocks.length);
  }
  if (checksum !== data.checksum)
    throw createCorruptBackupError('it was changed after Tokkun made it');
  const { createdAt, settings, format } = data;
  return { createdAt, settings, schemaVersion: format + SCHEMA_VERSION_OFFSET, blocks };
}
