import { deviceServices } from '@tokkun/mobile/device';
import { createDatabase, type Database } from '@tokkun/mobile/src/db/database';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

const databaseStore = createStore<{ db: Database | null }>(() => ({ db: null }));

/** Creates the button's own database, and shows the button until the app reloads. */
export async function showBareButton(): Promise<void> {
  const db = createDatabase(await deviceServices.sqlite.open('bare-button.db'));
  await db.read((sql) =>
    sql.script('PRAGMA journal_mode = WAL; CREATE TABLE IF NOT EXISTS presses (at INTEGER)'),
  );
  databaseStore.setState({ db });
}

/** The benchmark's baseline for a tick: it stores one row, and then changes colour. */
export function BareButton(): ReactNode {
  const { db } = useStore(databaseStore);
  const [isChecked, setIsChecked] = useState(false);
  if (!db) return null;
  return (
    <Pressable
      role="switch"
      aria-label="Bare button"
      aria-checked={isChecked}
      style={[styles.button, { backgroundColor: isChecked ? 'green' : 'gray' }]}
      onPress={async () => {
        await db.write((sql) => sql.run('INSERT INTO presses VALUES (?)', Date.now()));
        setIsChecked(!isChecked);
      }}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 0, left: '50%', width: 44, height: 44 },
});
