import type { SqliteFiles } from '@tokkun/mobile/src/services/sqlite';

import { watchSqlite } from '../../watchSqlite';
import { controls } from '../controls';

/** Fails every write to `files` while the `diskFull` control is set. */
export function withDiskFullControl(files: SqliteFiles): SqliteFiles {
  return watchSqlite(files, (statement) => {
    if (controls.getState().diskFull && /\b(INSERT|UPDATE|DELETE|REPLACE)\b/.test(statement)) {
      throw new Error('database or disk is full');
    }
  });
}
