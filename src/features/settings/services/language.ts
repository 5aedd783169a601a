import { getLocales } from 'expo-localization';

import { i18n, type Language, resolveLanguage } from '@/shared/i18n';

export function getDeviceLanguage(): Language {
  return resolveLanguage(getLocales().map((locale) => locale.languageTag));
}

/** Null applies the device's language. */
export async function applyLanguage(language: Language | null): Promise<void> {
  const resolvedLanguage = language ?? getDeviceLanguage();
  if (resolvedLanguage !== i18n.language) await i18n.changeLanguage(resolvedLanguage);
}
