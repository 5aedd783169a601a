import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import fc from 'fast-check';

import { buildPlace } from './fixtures';
import { createHttpPlaceSearch } from '../../src/lib/placeSearch/createHttpPlaceSearch';
import { SEARCH_TIMEOUT_MS } from '../../src/lib/placeSearch/createPlaceSearch';
import { createApp } from '../src/http/createApp';
import { type RunningServer, startServer } from '../src/http/startServer';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the client against the server', () => {
  let server: RunningServer;

  beforeAll(async () => {
    const places = [
      buildPlace({ englishName: 'Takegawara Onsen' }),
      buildPlace({ name: 'King & Queen #1', kind: 'sento', lat: 33.29 }),
    ];
    const app = createApp({ places, rateLimitPerMinute: 300, trustedProxyCount: 0, writeLog() {} });
    server = await startServer(app, '127.0.0.1', 0);
  });

  afterAll(() => server.close());

  it('returns nearby places with distances from the unrounded position', async () => {
    expect(await createHttpPlaceSearch(server.url).searchNear(33.2804, 131.45, 'onsen')).toEqual([
      {
        placeRef: 'osm:node/1',
        name: '竹瓦温泉',
        englishName: 'Takegawara Onsen',
        address: '大分県別府市',
        lat: 33.28,
        lng: 131.45,
        kind: 'onsen',
        distanceM: 44,
      },
    ]);
  });

  it('filters a region by a Japanese city and kind', async () => {
    const places = await createHttpPlaceSearch(server.url).searchRegion(44, 'べっぷ', 'onsen');

    expect(places).toMatchObject([{ name: '竹瓦温泉' }]);
  });

  it('sends URL delimiters in city as text', async () => {
    const places = await createHttpPlaceSearch(server.url).searchRegion(44, '& Queen #1');

    expect(places).toMatchObject([{ name: 'King & Queen #1' }]);
  });

  it('gets a valid response for any city of at most 100 characters', async () => {
    const placeSearch = createHttpPlaceSearch(server.url);

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 50 }), async (city) => {
        expect((await placeSearch.searchRegion(44, city)).length).toBeLessThanOrEqual(2);
      }),
      { seed: 1010, numRuns: 50 },
    );
  });

  it('accepts a baseUrl with a trailing slash', async () => {
    expect(await createHttpPlaceSearch(`${server.url}/`).searchRegion(44)).toHaveLength(2);
  });

  it('rejects status 400 as refused', async () => {
    const search = createHttpPlaceSearch(server.url).searchRegion(48);

    await expect(search).rejects.toMatchObject({ reason: 'refused' });
  });
});

describe('the client against a faulty server', () => {
  const server = createServer();

  async function startFaultyServer(listener: RequestListener) {
    await once(server.once('request', listener).listen(0, '127.0.0.1'), 'listening');
    return createHttpPlaceSearch(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  }

  afterEach(() => server.removeAllListeners('request').close().closeAllConnections());

  it.each([
    ['HTML', '<html>Sign in to Wi-Fi</html>'],
    ['a place without coordinates', '{"places":[{"placeRef":"1","name":"A"}]}'],
    ['51 places', JSON.stringify({ places: Array(51).fill(buildPlace()) })],
  ])('rejects a body of %s as refused', async (_, body) => {
    const placeSearch = await startFaultyServer((_request, response) => response.end(body));

    await expect(placeSearch.searchRegion(44)).rejects.toMatchObject({ reason: 'refused' });
  });

  it('rejects a reset connection as offline', async () => {
    const placeSearch = await startFaultyServer((request) => request.socket.destroy());

    await expect(placeSearch.searchRegion(44)).rejects.toMatchObject({ reason: 'offline' });
  });

  it('rejects a connection that closes during the body as offline', async () => {
    const placeSearch = await startFaultyServer((_request, response) =>
      response.write('{"places":[', () => response.destroy()),
    );

    await expect(placeSearch.searchRegion(44)).rejects.toMatchObject({ reason: 'offline' });
  });

  it('rejects a stalled body as timeout', async () => {
    const placeSearch = await startFaultyServer((_request, response) => response.write('{'));
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    jest.useFakeTimers();
    const search = placeSearch.searchRegion(44);
    await fetchSpy.mock.results[0].value;

    jest.advanceTimersByTime(SEARCH_TIMEOUT_MS);

    await expect(search).rejects.toMatchObject({ reason: 'timeout' });
  });
});

it('rejects an empty baseUrl as refused without a request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await expect(createHttpPlaceSearch('').searchRegion(44)).rejects.toMatchObject({
    reason: 'refused',
  });
  expect(fetchSpy).not.toHaveBeenCalled();
});
