import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };

/** The database or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

interface ConnectionOptions {
  poolSize?: number;
  onConnectionLost?: (error: Error) => void;
}

export function openDatabase(url: string, options: ConnectionOptions = {}): Database {
  const pool = new Pool({
    connectionString: url,
    max: options.poolSize,
    application_name: 'tokkun',
    connectionTimeoutMillis: 5_000,
    query_timeout: 10_000,
    keepAlive: true,
  });
  // An 'error' event with no listener ends the process. The client reports each loss, whether it
  // was idle or lent out, so the pool's second report of it needs no handling.
  pool.on('connect', (client) => client.on('error', (error) => options.onConnectionLost?.(error)));
  pool.on('error', () => {});
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** For commands, which connect, do one job and leave. */
export async function withDatabase<T>(url: string, work: (db: Database) => Promise<T>): Promise<T> {
  const db = openDatabase(url);
  try {
    return await work(db);
  } finally {
    await db.$client.end();
  }
}

/** Use this, not `db.transaction`, which never gives its connection back when BEGIN fails. */
export async function inTransaction<T>(
  db: Database,
  work: (tx: Queryable) => Promise<T>,
): Promise<T> {
  const client = await db.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(work);
  } finally {
    client.release();
  }
}
