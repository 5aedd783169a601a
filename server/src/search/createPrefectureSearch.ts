import {
  createDivisionKeys,
  createMunicipalityKeys,
  getPrefecture,
  type Prefecture,
} from './divisionKeys';
import { parseCityText } from './parseCityText';
import { createLatinKeys, createSearchKey, createWordKeys, markWordStart } from './searchKeys';
import type { FacilityKind } from '../../../src/lib/facilityKind';
import { MAX_RESULT_COUNT } from '../../../src/lib/placeSearch/contract';
import type { StoredPlace } from '../placesFile';

type PrefectureSearch = (city?: string, kind?: FacilityKind) => StoredPlace[];

interface Entry {
  place: StoredPlace;
  nameKey: string;
  /** All the entries of a municipality share one set. */
  municipalityKeys: Set<string>;
  searchText: string;
}

interface PrefectureIndex {
  prefectureKeys: string[];
  /** The keys of each municipality that has places. */
  municipalities: Set<string>[];
  allMunicipalityKeys: Set<string>;
  entries: Entry[];
  /** Narrows a substring search to the entries that contain its first character. */
  entriesByCharacter: Map<string, Entry[]>;
}

/** Indexes the `places` of one prefecture. Equally good matches keep the order of `places`. */
export function createPrefectureSearch(
  prefectureCode: number,
  places: StoredPlace[],
): PrefectureSearch {
  const prefecture = getPrefecture(prefectureCode);
  const index = buildIndex(prefecture, places);

  return (city = '', kind) => {
    const localText = city.replace(prefecture.name, ' ').trim();
    return (localText === '' ? places : findMatches(index, localText))
      .filter((place) => kind === undefined || place.kind === kind)
      .slice(0, MAX_RESULT_COUNT);
  };
}

function buildIndex(prefecture: Prefecture, places: StoredPlace[]): PrefectureIndex {
  const keysByMunicipality = new Map<string, Set<string>>();
  const entries = places.map((place): Entry => {
    const municipalityName = place.municipality.join('');
    const municipalityKeys =
      keysByMunicipality.get(municipalityName) ??
      new Set(createMunicipalityKeys(prefecture, place.municipality));
    keysByMunicipality.set(municipalityName, municipalityKeys);

    const names = [place.name, place.englishName ?? '', ...(place.alternateNames ?? [])];
    const keys = new Set([
      ...names.map(createSearchKey),
      ...names.flatMap(createWordKeys),
      ...names.flatMap(createLatinKeys),
      ...municipalityKeys,
      createSearchKey(place.address.replace(prefecture.name, '')),
    ]);
    const searchText = [...keys].map(markWordStart).join(' ');
    return { place, nameKey: createSearchKey(place.name), municipalityKeys, searchText };
  });

  const entriesByCharacter = new Map<string, Entry[]>();
  for (const entry of entries) {
    for (const character of new Set(entry.searchText.split(''))) {
      const characterEntries = entriesByCharacter.get(character) ?? [];
      characterEntries.push(entry);
      entriesByCharacter.set(character, characterEntries);
    }
  }

  const municipalities = [...keysByMunicipality.values()];
  return {
    prefectureKeys: createDivisionKeys(prefecture.name, prefecture.ruby),
    municipalities,
    allMunicipalityKeys: new Set(municipalities.flatMap((keys) => [...keys])),
    entries,
    entriesByCharacter,
  };
}

/** Returns places of exactly that name, then those in a municipality of that name, then the rest. */
function findMatches(index: PrefectureIndex, city: string): StoredPlace[] {
  const { terms, cityKey, hasMunicipalSuffix } = parseCityText(city, index.allMunicipalityKeys);
  if (terms.length === 0) return [];

  const namedMunicipalities = new Set(
    index.municipalities.filter((keys) => terms.every((term) => keys.has(term))),
  );
  const namesMunicipality = namedMunicipalities.size > 0;

  // "Oita" alone is the city. In "Beppu, Oita" it is the prefecture, which every entry matches.
  const isCityName = namesMunicipality || (hasMunicipalSuffix && terms.length === 1);
  const substrings = terms
    .filter((term) => isCityName || !index.prefectureKeys.includes(term))
    .map(markWordStart);

  const nameMatches: StoredPlace[] = [];
  const municipalityMatches: StoredPlace[] = [];
  const otherMatches: StoredPlace[] = [];
  for (const { place, nameKey, municipalityKeys } of findEntries(index, substrings)) {
    if (nameKey === cityKey) nameMatches.push(place);
    else if (namedMunicipalities.has(municipalityKeys)) municipalityMatches.push(place);
    else otherMatches.push(place);
  }

  // 灘区 means that ward alone, although 東灘区 contains it.
  const isMunicipalityOnly = namesMunicipality && hasMunicipalSuffix;
  return nameMatches.concat(municipalityMatches, isMunicipalityOnly ? [] : otherMatches);
}

function findEntries(index: PrefectureIndex, substrings: string[]): Entry[] {
  const [firstSubstring] = substrings;
  if (firstSubstring === undefined) return index.entries;

  const candidates = index.entriesByCharacter.get(firstSubstring.charAt(0)) ?? [];
  return candidates.filter(({ searchText }) =>
    substrings.every((substring) => searchText.includes(substring)),
  );
}
