import { Mutex } from 'async-mutex';
import attempt from 'lodash/attempt';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../services/storage';

export type ReadableStore<Value> = Omit<StoreApi<Value>, 'setState'>;

export interface StoredValue<Value> extends ReadableStore<Value> {
  /** Shows the new value only once it is saved. */
  update(change: (current: Value) => Value): Promise<void>;
}

/** A small value kept under one key. The schema's `catch` says what an unreadable one becomes. */
export async function loadStoredValue<Value>(
  storage: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): Promise<StoredValue<Value>> {
  const saved = (await storage.getItem(key)) ?? 'null';
  const { setState, ...store } = createStore<Value>(() => schema.parse(attempt(JSON.parse, saved)));
  const queue = new Mutex();

  return {
    ...store,
    update: (change) =>
      queue.runExclusive(async () => {
        const next = change(store.getState());
        if (next === store.getState()) return;
        await storage.setItem(key, JSON.stringify(next));
        setState(next, true);
      }),
  };
}
