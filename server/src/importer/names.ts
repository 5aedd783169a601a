import type { OsmTags } from './overpass';

export const JAPANESE_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;

/** Mappers' notes on position accuracy, parking, reopening or the part of a building. */
const NOTE_PATTERN = /\((座標[^)]*|P無|屋上P|営業再開|受付|浴槽施設|[男女]湯|銭湯|public bath)\)/g;

/** 稲荷湯 (Inari-yu), or the same without parentheses. */
const BILINGUAL_PATTERN = /^(.*[湯泉]) ?\(?([\p{Script=Latin} '-]+(?:yu|onsen|bath|spring))\)?$/iu;

const GENERIC_NAME_PATTERN =
  /^(温泉|銭湯|サウナ|岩盤浴|ゆ|(男|女|内|家族)湯|(露天|家族|貸切)?風呂|(大|共同|公衆)?浴場|onsen|sento|sauna|hot spring|public bath)$/i;

const ALTERNATE_NAME_TAG_PATTERN = /^((alt|official|short|old)_name(:.+)?|name:.+)$/;

export interface PlaceNames {
  name: string;
  englishName?: string;
  alternateNames: string[];
}

/** `name` is empty for an element without one. */
export function readNames(tags: OsmTags): PlaceNames {
  const taggedName = cleanName(tags.name);
  const japaneseName = cleanName(tags['name:ja']);
  const [, localName = taggedName, latinName = taggedName] =
    BILINGUAL_PATTERN.exec(taggedName) ?? [];

  const englishName = [cleanName(tags['name:en']), latinName].find(
    (candidate) => candidate && !JAPANESE_PATTERN.test(candidate) && !isGenericName(candidate),
  );
  // Some mappers fill name:ja with a reading in hiragana, or with English.
  const prefersJapaneseName = /[\p{Script=Han}\p{Script=Katakana}]/u.test(japaneseName);
  const taggedAlternates = Object.keys(tags)
    .filter((key) => ALTERNATE_NAME_TAG_PATTERN.test(key))
    .map((key) => cleanName(tags[key]));

  return {
    name: prefersJapaneseName ? japaneseName : localName || japaneseName || englishName || '',
    englishName,
    alternateNames: [localName, ...taggedAlternates].filter(Boolean),
  };
}

export function isGenericName(name: string): boolean {
  return GENERIC_NAME_PATTERN.test(name);
}

/** Joins the values of a multi-value name, which are the parts of one name: resort, then bath. */
function cleanName(value = ''): string {
  const parts = value
    // NFKC would turn the full-width tilde of ゆ～とぴあ into an ASCII one.
    .replace(/～/g, '〜')
    .normalize('NFKC')
    .replace(NOTE_PATTERN, '')
    .split(';')
    .map((part) => part.trim());
  return [...new Set(parts)].join(' ').replace(/\s+/g, ' ').trim();
}
