import type { Database } from '@/lib/database/types';
import type { AppDependencies } from '@/lib/dependencies';
import { get, set } from 'idb-keyval';

const SNAPSHOT_KEY = 'snapshot';
const SNAPSHOT_DELAY_MS = 100;

export interface Snapshot {
  databaseBytes?: Uint8Array;
  files: Map<string, Uint8Array>;
  keyValueItems: Map<string, string>;
}

type Stores = Pick<AppDependencies, 'database' | 'keyValueStore'>;

export async function loadSnapshot(): Promise<Snapshot> {
  return (await get(SNAPSHOT_KEY)) ?? { files: new Map(), keyValueItems: new Map() };
}

/** Returns the same stores, changed to save a snapshot to IndexedDB shortly after each write. */
export function saveSnapshotAfterWrites(
  { database, keyValueStore }: Stores,
  takeSnapshot: () => Snapshot,
): Stores {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleSave(): void {
    clearTimeout(timer);
    timer = setTimeout(() => saveSnapshot(database, takeSnapshot), SNAPSHOT_DELAY_MS);
  }

  return {
    database: {
      ...database,
      runStatement: (sql, parameters) =>
        database.runStatement(sql, parameters).finally(scheduleSave),
      runTransaction: (task) => database.runTransaction(task).finally(scheduleSave),
    },
    keyValueStore: {
      ...keyValueStore,
      setItem: (key, value) => keyValueStore.setItem(key, value).finally(scheduleSave),
    },
  };
}

async function saveSnapshot(database: Database, takeSnapshot: () => Snapshot): Promise<void> {
  // The empty transaction waits for every write that is in progress.
  const snapshot = await database.runTransaction(async () => takeSnapshot());
  await set(SNAPSHOT_KEY, snapshot);
}
