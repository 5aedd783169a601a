import { getLocales } from 'expo-localization';

import type { KeyValueStore } from '@/lib/dependencies';
import { i18n, type Language, resolveLanguage } from '@/shared/i18n';

import { type Settings, settingsSchema } from '../schema';

/** A value that is missing or invalid reads as null. */
export async function readSettings(store: KeyValueStore): Promise<Settings> {
  const { language, lastBackupAt } = settingsSchema.shape;
  return {
    language: language.catch(null).parse(await store.getItem('language')),
    lastBackupAt: lastBackupAt.catch(null).parse(await store.getItem('lastBackupAt')),
  };
}

/** Stores each setting under its own key, and applies a changed language at once. */
export async function updateSettings(
  store: KeyValueStore,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await store.setItem(key, value ?? '');
  }
  if (changes.language !== undefined) await applyLanguage(changes.language);
}

export function getDeviceLanguage(): Language {
  return resolveLanguage(getLocales().map((locale) => locale.languageTag));
}

export async function applyLanguage(language: Language | null): Promise<void> {
  await i18n.changeLanguage(language ?? getDeviceLanguage());
}
