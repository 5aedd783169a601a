import { createSearchKey, createWordKeys } from './searchKeys';

const MUNICIPAL_WORDS = new Set('shi ku cho machi mura son city ward town village'.split(' '));

/** Words that people add to a name, but that the data may write in kanji or omit. */
const GENERIC_WORDS = new Set([
  ...MUNICIPAL_WORDS,
  ...'ken fu to prefecture japan onsen sento no yu hot spring springs'.split(' '),
]);

interface CityTerms {
  /** Search keys that a place must all match. */
  terms: string[];
  /** The key of the whole text. */
  cityKey: string;
  /** True for 別府市, Beppu-shi and Beppu City. */
  hasMunicipalSuffix: boolean;
}

export function parseCityText(text: string, municipalityKeys: Set<string>): CityTerms {
  const words = joinCompoundNames(createWordKeys(text), municipalityKeys);
  const specificWords = words
    .map((word) => word.replace(/(温泉|おんせん)$/, ''))
    .filter((word) => word !== '' && !GENERIC_WORDS.has(word));
  const lastWord = words.at(-1) ?? '';

  return {
    terms: specificWords.length > 0 ? specificWords : words,
    cityKey: createSearchKey(text),
    hasMunicipalSuffix: MUNICIPAL_WORDS.has(lastWord) || /[市区町村郡]$/.test(lastWord),
  };
}

/** Joins adjacent words that name one municipality, as in Minami-Aso or Nasu Shiobara. */
function joinCompoundNames(words: string[], municipalityKeys: Set<string>): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const compoundName = (joinedWords.at(-1) ?? '') + word;
    if (municipalityKeys.has(compoundName) && !MUNICIPAL_WORDS.has(word)) {
      joinedWords.splice(-1, 1, compoundName);
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}
