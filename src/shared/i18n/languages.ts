import { z } from 'zod';

export const languageSchema = z.enum(['ja', 'en', 'zh-Hans', 'zh-Hant', 'ko', 'es']);

export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'en';

export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ko: '한국어',
  es: 'Español',
};

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** Returns the first supported language among the device's BCP 47 tags, else English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return (
    languageTags.map(matchLanguage).find((language) => language !== undefined) ?? DEFAULT_LANGUAGE
  );
}

function matchLanguage(languageTag: string): Language | undefined {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split('-');
  if (primarySubtag !== 'zh') {
    return languageSchema.safeParse(primarySubtag).data;
  }
  // The script subtag takes precedence over the region: zh-Hans-HK is Simplified.
  const isTraditional =
    !subtags.includes('hans') &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}
