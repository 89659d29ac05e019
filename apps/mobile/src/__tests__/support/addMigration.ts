import type { Migration } from '../../db/migrate';
import { migrations } from '../../db/migrations';

const mutableMigrations = migrations as Migration[];
const originalCount = migrations.length;
afterEach(() => void mutableMigrations.splice(originalCount));

/** Turns the app into a later version, with one more migration, until the test ends. */
export const addMigration = (migration: Migration) => void mutableMigrations.push(migration);
