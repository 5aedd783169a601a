import { createFakePlaceSearch } from './createFakePlaceSearch';
import samplePlacesFile from './samplePlaces.json';

const OITA = 44;

afterEach(() => jest.useRealTimers());

describe('samplePlaces.json', () => {
  it('covers all 47 prefectures', () => {
    expect(new Set(samplePlacesFile.places.map((place) => place.prefectureCode)).size).toBe(47);
  });

  it('has a unique placeRef for each place', () => {
    const placeRefs = samplePlacesFile.places.map((place) => place.placeRef);

    expect(new Set(placeRefs).size).toBe(placeRefs.length);
  });
});

describe('createFakePlaceSearch', () => {
  it('returns the nearest place with the fields of the contract only', async () => {
    const [nearestPlace] = await createFakePlaceSearch('ok').searchNear(33.2775, 131.506);

    expect(nearestPlace).toEqual({
      placeRef: 'sample/takegawara-onsen',
      name: '竹瓦温泉',
      englishName: 'Takegawara Onsen',
      address: '大分県別府市元町',
      lat: 33.2775,
      lng: 131.506,
      kind: 'onsen',
      distanceM: 0,
    });
  });

  it('filters a region by city and kind', async () => {
    const places = await createFakePlaceSearch('ok').searchRegion(26, 'Kyōto', 'onsen');

    expect(places.map((place) => place.name)).toEqual(['くらま温泉']);
  });

  it('returns no places in mode empty', async () => {
    expect(await createFakePlaceSearch('empty').searchRegion(OITA)).toEqual([]);
  });

  it.each([
    ['offline', 'offline'],
    ['refuse', 'refused'],
  ] as const)('rejects in mode %s with reason %s', async (mode, reason) => {
    await expect(createFakePlaceSearch(mode).searchRegion(OITA)).rejects.toMatchObject({ reason });
  });

  it('times out after 10 s in mode slow', async () => {
    jest.useFakeTimers();
    const search = createFakePlaceSearch('slow').searchRegion(OITA);

    jest.advanceTimersByTime(10_000);

    await expect(search).rejects.toMatchObject({ reason: 'timeout' });
  });

  it('applies setMode to the next request', async () => {
    const placeSearch = createFakePlaceSearch('offline');

    placeSearch.setMode('ok');

    expect(await placeSearch.searchRegion(OITA, '竹瓦')).toHaveLength(1);
  });

  it('does not count a search that the cache answers', async () => {
    const placeSearch = createFakePlaceSearch('ok');

    await placeSearch.searchRegion(OITA);
    await placeSearch.searchRegion(OITA);

    expect(placeSearch.getRequestCount()).toBe(1);
  });
});
