import { toRomaji } from 'wanakana';

import { normalizeSearchText } from '../../../src/shared/utils/normalizeSearchText';

const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}'’]+/u;
const PHONETIC_WORD_PATTERN = /[ぁ-ゖー]+|[ァ-ヶー]+|[a-zÀ-ž][a-zÀ-ž\d'’]*/gi;

/**
 * Extends normalizeSearchText with the variants of Japanese place names: punctuation, ヶ against
 * ケ, long vowels (Kōbe, Koube, Kohbe, Kobe) and the syllabic n (Shimbashi, Shinbashi).
 */
export function createSearchKey(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^\p{L}\p{N}]|ー/gu, '')
    .replace(/ゖ/g, 'け')
    .replace(/o[ou]*h?/g, 'o')
    .replace(/([iu])\1+/g, '$1')
    .replace(/m(?=[bmp])/g, 'n');
}

export function createWordKeys(text: string): string[] {
  return text.split(WORD_SEPARATOR_PATTERN).map(createSearchKey).filter(Boolean);
}

/** Returns a Latin key for each kana or Latin word of `text`, and one for all of them joined. */
export function createLatinKeys(text: string): string[] {
  const words = (text.replace(/温泉/g, ' onsen ').match(PHONETIC_WORD_PATTERN) ?? []).map((word) =>
    toRomaji(word),
  );
  return [...words, words.join('')].map(createSearchKey).filter(Boolean);
}

/**
 * Keys are in lower case, so a capital marks the start of a Latin word: "Usa" is not a substring
 * of "Kusatsu". Japanese has neither case nor word boundaries, and matches anywhere.
 */
export function markWordStart(key: string): string {
  return key.charAt(0).toUpperCase() + key.slice(1);
}
