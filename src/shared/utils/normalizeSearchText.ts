const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Folds the differences that people ignore when they search: character width, letter case, Latin
 * diacritics, katakana against hiragana, and white space.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s]/g, '')
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .normalize('NFC');
}
