import { type AppOptions, createApp } from './createApp';
import { buildPlace, getPositionNorthOfBeppu } from '../../test/fixtures';

const NEAR_PATH = '/v1/places/near?lat=33.28&lng=131.45';
const REGION_PATH = '/v1/places/region?prefectureCode=44&city=Beppu';

function createTestApp(overrides: Partial<AppOptions> = {}) {
  const writeLog = jest.fn();
  const app = createApp({
    places: [buildPlace(getPositionNorthOfBeppu(500))],
    rateLimitPerMinute: 300,
    trustedProxyCount: 0,
    writeLog,
    ...overrides,
  });
  const bindings = { incoming: { socket: { remoteAddress: '192.0.2.1' } } };
  const sendRequest = (path: string, headers = {}) => app.request(path, { headers }, bindings);
  return { app, sendRequest, writeLog };
}

afterEach(() => jest.useRealTimers());

describe('routes', () => {
  it('reports the place count at /health', async () => {
    const response = await createTestApp().sendRequest('/health');

    expect(await response.json()).toEqual({ status: 'ok', placeCount: 1 });
  });

  it('returns distanceM from the near route', async () => {
    const response = await createTestApp().sendRequest(NEAR_PATH);

    expect(await response.json()).toMatchObject({ places: [{ distanceM: 500 }] });
  });

  it('treats an empty city and kind as absent', async () => {
    const { sendRequest } = createTestApp();

    const response = await sendRequest('/v1/places/region?prefectureCode=44&city=&kind=');

    expect((await response.json()).places).toHaveLength(1);
  });

  it.each([
    ['lat', 'near?lng=131'],
    ['lat', 'near?lat=&lng=131'],
    ['lat', 'near?lat=91&lng=131'],
    ['lng', 'near?lat=33&lng=east'],
    ['kind', 'near?lat=33&lng=131&kind=sauna'],
    ['prefectureCode', 'region'],
    ['prefectureCode', 'region?prefectureCode=48'],
    ['prefectureCode', 'region?prefectureCode=1.5'],
    ['city', `region?prefectureCode=44&city=${'a'.repeat(101)}`],
  ])('names %s in the 400 response to %s', async (parameterName, path) => {
    const response = await createTestApp().sendRequest(`/v1/places/${path}`);

    expect(response.status).toBe(400);
    expect((await response.json()).error).toMatch(new RegExp(`^${parameterName}: `));
  });

  it.each([
    [NEAR_PATH, 'public, max-age=600'],
    [REGION_PATH, 'public, max-age=600'],
    ['/v1/places/near', 'no-store'],
    ['/unknown', 'no-store'],
    ['/health', 'no-store'],
  ])('answers %s with Cache-Control: %s', async (path, expectedHeader) => {
    const response = await createTestApp().sendRequest(path);

    expect(response.headers.get('Cache-Control')).toBe(expectedHeader);
  });
});

describe('rate limit', () => {
  it('answers 429 with Retry-After above the limit', async () => {
    const { sendRequest } = createTestApp({ rateLimitPerMinute: 1 });
    await sendRequest(NEAR_PATH);

    const response = await sendRequest(REGION_PATH);

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '60']);
  });

  it('resets after one minute', async () => {
    jest.useFakeTimers();
    const { sendRequest } = createTestApp({ rateLimitPerMinute: 1 });
    await sendRequest(NEAR_PATH);

    jest.advanceTimersByTime(60_000);

    expect((await sendRequest(NEAR_PATH)).status).toBe(200);
  });

  it.each([
    [0, 429],
    [1, 200],
  ])('with %i trusted proxies answers a new X-Forwarded-For with %i', async (count, status) => {
    const { sendRequest } = createTestApp({ rateLimitPerMinute: 1, trustedProxyCount: count });
    await sendRequest(NEAR_PATH, { 'X-Forwarded-For': '198.51.100.1' });

    const response = await sendRequest(NEAR_PATH, { 'X-Forwarded-For': '198.51.100.2' });

    expect(response.status).toBe(status);
  });

  it('does not apply to /health', async () => {
    const { sendRequest } = createTestApp({ rateLimitPerMinute: 1 });
    await sendRequest(NEAR_PATH);

    expect((await sendRequest('/health')).status).toBe(200);
  });
});

describe('log', () => {
  it.each([
    [NEAR_PATH, '/v1/places/near', 200],
    [REGION_PATH, '/v1/places/region', 200],
    ['/near/33.28,131.45', '/*', 404],
  ])('holds only the route, status and duration of %s', async (path, route, status) => {
    const { sendRequest, writeLog } = createTestApp();

    await sendRequest(path);

    expect(writeLog.mock.calls).toEqual([
      [{ event: 'request', route, status, durationMs: expect.any(Number) }],
    ]);
  });

  it('holds the name of an unexpected error but not its message', async () => {
    const { app, sendRequest, writeLog } = createTestApp();
    app.get('/failure', () => {
      throw new RangeError('Cannot search for 別府');
    });

    await sendRequest('/failure');

    expect(writeLog).toHaveBeenCalledWith(expect.objectContaining({ name: 'RangeError' }));
    expect(JSON.stringify(writeLog.mock.calls)).not.toContain('別府');
  });
});
