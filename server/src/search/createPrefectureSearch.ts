import { createDivisionKeys, createMunicipalityKeys, getPrefecture } from './divisionKeys';
import { parseCityText } from './parseCityText';
import { createLatinKeys, createSearchKey, createSubstring, joinSearchKeys } from './searchKeys';
import type { FacilityKind } from '../../../src/lib/facilityKind';
import { MAX_RESULT_COUNT } from '../../../src/lib/placeSearch/contract';
import type { StoredPlace } from '../placesFile';

type PrefectureSearch = (city?: string, kind?: FacilityKind) => StoredPlace[];

interface Entry {
  place: StoredPlace;
  nameKey: string;
  /** One array is shared by all the entries of a municipality. */
  municipalityKeys: string[];
  searchText: string;
}

/** Indexes the `places` of one prefecture. Equally good matches keep the order of `places`. */
export function createPrefectureSearch(
  prefectureCode: number,
  places: StoredPlace[],
): PrefectureSearch {
  const prefecture = getPrefecture(prefectureCode);
  const prefectureKeys = createDivisionKeys(prefecture.name, prefecture.ruby);
  const keysByMunicipality = new Map<string, string[]>();

  const entries = places.map((place): Entry => {
    const municipalityName = place.municipality.join('');
    const municipalityKeys =
      keysByMunicipality.get(municipalityName) ??
      createMunicipalityKeys(prefecture, place.municipality);
    keysByMunicipality.set(municipalityName, municipalityKeys);

    const names = [place.name, place.englishName ?? '', ...(place.alternateNames ?? [])];
    const searchText = joinSearchKeys([
      ...names.map(createSearchKey),
      ...names.flatMap(createLatinKeys),
      ...municipalityKeys,
      createSearchKey(place.address.replace(prefecture.name, '')),
    ]);
    return { place, nameKey: createSearchKey(place.name), municipalityKeys, searchText };
  });

  function findMatches(city: string): Entry[] {
    const { terms, hasMunicipalSuffix } = parseCityText(city);
    if (terms.length === 0) return [];

    const namedMunicipalities = [...keysByMunicipality.values()].filter((keys) =>
      terms.every((term) => keys.includes(term)),
    );
    const namesMunicipality = namedMunicipalities.length > 0;
    const isInNamedMunicipality = (entry: Entry): boolean =>
      namedMunicipalities.includes(entry.municipalityKeys);
    if (namesMunicipality && hasMunicipalSuffix) return entries.filter(isInNamedMunicipality);

    // "Oita" alone is the city. In "Beppu, Oita" it is the prefecture, which every entry matches.
    const isCityName = namesMunicipality || (hasMunicipalSuffix && terms.length === 1);
    const substrings = terms
      .filter((term) => isCityName || !prefectureKeys.includes(term))
      .map(createSubstring);
    const cityKey = createSearchKey(city);
    const getRank = (entry: Entry): number => {
      if (entry.nameKey === cityKey) return 0;
      return isInNamedMunicipality(entry) ? 1 : 2;
    };

    return entries
      .filter((entry) => substrings.every((substring) => entry.searchText.includes(substring)))
      .sort((first, second) => getRank(first) - getRank(second));
  }

  return (city = '', kind) => {
    const localText = city.replace(prefecture.name, ' ').trim();
    return (localText === '' ? entries : findMatches(localText))
      .filter((entry) => kind === undefined || entry.place.kind === kind)
      .slice(0, MAX_RESULT_COUNT)
      .map((entry) => entry.place);
  };
}
