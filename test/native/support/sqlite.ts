import type { SqliteFiles } from '@tokkun/mobile/src/services/sqlite';

import { createNodeSqlite } from '../../../dev/node/nodeSqlite';
import { trackRequest } from './scheduler';

/** Statements are synchronous, but a page copy is not, so the scheduler must wait for it. */
export function createTrackedSqlite(directory: string): SqliteFiles {
  const files = createNodeSqlite(directory);
  return {
    ...files,
    async open(name) {
      const connection = await files.open(name);
      return { ...connection, copyFrom: (source) => trackRequest(connection.copyFrom(source)) };
    },
  };
}
