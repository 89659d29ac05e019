import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { describeFailure, unwrapFailure } from '../../apps/backend/src/db/failures';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/tokkun_dev';
const URL_FORM = 'postgres://USER:PASSWORD@HOST:5432/tokkun_dev';
const NO_SUCH_DATABASE = '3D000';

export function devDatabaseUrl(): string {
  const url = process.env.DATABASE_URL || DEFAULT_URL;
  if (/^postgres(ql)?:\/\//.test(url) && URL.canParse(url)) return url;
  throw new Error(`DATABASE_URL must look like ${URL_FORM}`);
}

function siblingDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function runStatement(url: string, statement: string, timeout = 10_000): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: timeout });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function explainFailure(url: string, error: unknown): never {
  // The query is left out too, since a password may be given there.
  const address = Object.assign(new URL(url), { password: '', search: '' }).href;
  throw new Error(
    [
      `Cannot use PostgreSQL at ${address} (${describeFailure(error)}).`,
      'Start PostgreSQL there, or name a server and a user who may create databases:',
      `  export DATABASE_URL=${URL_FORM}`,
      'To try the app with no database server, run: npm run dev:app',
    ].join('\n'),
  );
}

async function createDatabase(url: string): Promise<void> {
  const name = escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  await runStatement(siblingDatabase(url, 'postgres'), `CREATE DATABASE ${name}`).catch(
    (error: unknown) => explainFailure(url, error),
  );
}

/** Creates the database if it is missing. A failure's message says what to do about it. */
export async function ensureDatabase(url: string, connectTimeout?: number): Promise<void> {
  await runStatement(url, 'SELECT 1', connectTimeout).catch((error: unknown) =>
    unwrapFailure(error).code === NO_SUCH_DATABASE
      ? createDatabase(url)
      : explainFailure(url, error),
  );
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database of its own, on the server that DATABASE_URL names. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `tokkun_scratch_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabase(devDatabaseUrl(), name);
  await createDatabase(url);
  return {
    url,
    drop: () =>
      runStatement(
        siblingDatabase(url, 'postgres'),
        `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
      ),
  };
}
