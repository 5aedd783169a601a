import type { Place } from './contract';
import { createPlaceSearch, SEARCH_TIMEOUT_MS } from './createPlaceSearch';
import { PlaceSearchError } from './PlaceSearchError';

const TEN_MINUTES_MS = 600_000;

function buildPlace(name: string, lat: number): Place {
  return { placeRef: name, name, address: '', lat, lng: 131.5, kind: 'onsen' };
}

function createTestSearch(places = [buildPlace('竹瓦温泉', 33.28)]) {
  const sendRequest = jest.fn().mockResolvedValue(places);
  return { sendRequest, placeSearch: createPlaceSearch(sendRequest) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('searchNear', () => {
  it('sends coordinates rounded to three decimals', async () => {
    const { sendRequest, placeSearch } = createTestSearch();

    await placeSearch.searchNear(33.279412, 131.500689);

    expect(sendRequest.mock.calls[0][0].query).toEqual({ lat: 33.279, lng: 131.501 });
  });

  it('measures and sorts from the unrounded position', async () => {
    const { placeSearch } = createTestSearch([
      buildPlace('south', 33.28),
      buildPlace('north', 33.2805),
    ]);

    expect(await placeSearch.searchNear(33.2804, 131.5)).toMatchObject([
      { name: 'north', distanceM: 11 },
      { name: 'south', distanceM: 44 },
    ]);
  });

  it('measures cached places from the current position', async () => {
    const { sendRequest, placeSearch } = createTestSearch();
    await placeSearch.searchNear(33.28, 131.5);

    expect(await placeSearch.searchNear(33.2804, 131.5)).toMatchObject([{ distanceM: 44 }]);
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });
});

describe('cache', () => {
  it.each([
    [TEN_MINUTES_MS - 1, 1],
    [TEN_MINUTES_MS, 2],
  ])('repeating a query after %i ms gives a request count of %i', async (delayMs, expected) => {
    const { sendRequest, placeSearch } = createTestSearch();
    await placeSearch.searchRegion(44);

    jest.advanceTimersByTime(delayMs);
    await placeSearch.searchRegion(44);

    expect(sendRequest).toHaveBeenCalledTimes(expected);
  });

  it('keeps one entry for each prefectureCode, city and kind', async () => {
    const { sendRequest, placeSearch } = createTestSearch();

    await placeSearch.searchRegion(44);
    await placeSearch.searchRegion(43);
    await placeSearch.searchRegion(44, '別府');
    await placeSearch.searchRegion(44, '別府', 'sento');

    expect(sendRequest).toHaveBeenCalledTimes(4);
  });

  it('treats a blank city as no city', async () => {
    const { sendRequest, placeSearch } = createTestSearch();

    await placeSearch.searchRegion(44);
    await placeSearch.searchRegion(44, ' \u3000');

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('does not store a refusal', async () => {
    const { sendRequest, placeSearch } = createTestSearch();
    sendRequest.mockRejectedValueOnce(new PlaceSearchError('refused', 'status 500'));
    await expect(placeSearch.searchRegion(44)).rejects.toThrow(PlaceSearchError);

    expect(await placeSearch.searchRegion(44)).toHaveLength(1);
  });

  it('keeps other entries after a refusal', async () => {
    const { sendRequest, placeSearch } = createTestSearch();
    await placeSearch.searchRegion(44);
    sendRequest.mockRejectedValue(new PlaceSearchError('refused', 'status 500'));
    await expect(placeSearch.searchRegion(13)).rejects.toThrow(PlaceSearchError);

    expect(await placeSearch.searchRegion(44)).toHaveLength(1);
  });
});

describe('timeout', () => {
  it('aborts and rejects although the transport never settles', async () => {
    const { sendRequest, placeSearch } = createTestSearch();
    sendRequest.mockReturnValue(new Promise(() => {}));
    const search = placeSearch.searchRegion(44);

    jest.advanceTimersByTime(SEARCH_TIMEOUT_MS);

    await expect(search).rejects.toMatchObject({ reason: 'timeout' });
    expect(sendRequest.mock.calls[0][1].aborted).toBe(true);
  });

  it('accepts a response 1 ms before the timeout', async () => {
    const { sendRequest, placeSearch } = createTestSearch();
    sendRequest.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 9999, [])));
    const search = placeSearch.searchRegion(44);

    await jest.advanceTimersByTimeAsync(SEARCH_TIMEOUT_MS);

    expect(await search).toEqual([]);
  });

  it('leaves no timer after a response', async () => {
    await createTestSearch().placeSearch.searchRegion(44);

    expect(jest.getTimerCount()).toBe(0);
  });
});
