import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** Replaces a closed database with a file made elsewhere, which must not be in WAL mode. */
export async function installDatabase(name: string, file: Blob): Promise<void> {
  const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
  const destDatabase = await openDatabaseAsync(name, { useNewConnection: true });
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
  await destDatabase.closeAsync();
}
