import { parseConfig } from './config';

it('uses defaults for unset and empty variables', () => {
  expect(parseConfig({ PLACES_FILE: 'places.json', HOST: '', PORT: '' })).toEqual({
    PLACES_FILE: 'places.json',
    HOST: '127.0.0.1',
    PORT: 8787,
    TRUSTED_PROXY_COUNT: 0,
    RATE_LIMIT_PER_MINUTE: 300,
  });
});

it.each([
  ['PLACES_FILE', ''],
  ['PORT', '65536'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => parseConfig({ PLACES_FILE: 'places.json', [name]: value })).toThrow(`${name}: `);
});
