import type { KeyValueStore } from '@/lib/dependencies';

import { type Settings, settingsSchema } from '../schema';

/** A value that is missing or invalid reads as null. */
export async function readSettings(store: KeyValueStore): Promise<Settings> {
  const { language, lastBackupAt } = settingsSchema.shape;
  return {
    language: language.catch(null).parse(await store.getItem('language')),
    lastBackupAt: lastBackupAt.catch(null).parse(await store.getItem('lastBackupAt')),
  };
}

/** Stores each setting under its own key, so that concurrent updates do not overwrite each other. */
export async function updateSettings(
  store: KeyValueStore,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await store.setItem(key, value ?? '');
  }
}
