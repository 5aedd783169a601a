import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { importPlaces } from './importPlaces';
import { buildPlace, buildTopology } from '../../test/fixtures';
import { placesFileSchema } from '../placesFile';

const POSITION = { lat: 33.28, lon: 131.45 };
const TAGS = { amenity: 'public_bath', name: '竹瓦温泉' };
const NODE = { type: 'node', id: 1, ...POSITION, tags: TAGS };
const WAY = { type: 'way', id: 2, center: POSITION, tags: TAGS };

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'yuato-import-'));
});

afterEach(() => rm(directory, { recursive: true }));

async function runImport(response: string | object, topology = buildTopology([{}])) {
  const osm = join(directory, 'osm.json');
  const municipalities = join(directory, 'municipalities.json');
  await writeFile(osm, typeof response === 'string' ? response : JSON.stringify(response));
  await writeFile(municipalities, JSON.stringify(topology));
  return importPlaces({ osm, municipalities, output: join(directory, 'output/places.json') });
}

async function readPlaces() {
  const text = await readFile(join(directory, 'output/places.json'), 'utf8');
  return placesFileSchema.parse(JSON.parse(text)).places;
}

it('writes a places file that the server accepts', async () => {
  await runImport({ elements: [NODE] });

  expect(await readPlaces()).toEqual([buildPlace()]);
});

it('reads a file that starts with a byte order mark', async () => {
  await runImport(`\uFEFF${JSON.stringify({ elements: [NODE] })}`);

  expect(await readPlaces()).toHaveLength(1);
});

it('keeps a published placeRef when a duplicate is mapped later', async () => {
  await runImport({ elements: [WAY] });

  await runImport({ elements: [NODE, WAY] });

  expect(await readPlaces()).toMatchObject([{ placeRef: 'osm:way/2' }]);
});

it('accounts for every element in the report', async () => {
  const report = await runImport({
    elements: [
      NODE,
      { ...WAY, tags: { ...TAGS, 'bath:type': 'onsen' } },
      { ...NODE, id: 3, tags: { amenity: 'public_bath' } },
      { ...NODE, id: 4, lat: 35.2, lon: 129.1 },
      { type: 'relation', id: 5, tags: TAGS },
    ],
  });

  expect(report.split('\n')).toEqual([
    'Elements read: 5',
    'Dropped: 3',
    '  no position: 1',
    '  outside the boundaries: 1',
    '  unnamed: 1',
    'Merged as duplicates: 1',
    'Places: 1',
    '  onsen: 1',
    '  sento: 0',
    'Name rule agrees with the tagged kind:',
    '  onsen: 1 of 1',
    '  sento: 0 of 0',
  ]);
});

it.each([
  ['an empty file', '', /--osm .*osm\.json: .*JSON/],
  ['an HTML error page', '<html>504</html>', /--osm .*osm\.json: .*JSON/],
  ['GeoJSON', { type: 'FeatureCollection', features: [] }, /--osm .*: elements: /],
  ['no elements', { elements: [] }, /response is empty/],
  ['an invalid latitude', { elements: [{ ...NODE, lat: 131 }] }, /elements\.0\.lat: /],
  ['only unusable elements', { elements: [{ ...NODE, tags: {} }] }, /no usable element/],
  [
    'a partial response',
    { elements: [WAY], remark: 'runtime error: Query timed out' },
    /did not complete: runtime error: Query timed out/,
  ],
])('rejects %s and keeps the previous output', async (_, response, expectedMessage) => {
  await runImport({ elements: [NODE] });

  await expect(runImport(response)).rejects.toThrow(expectedMessage);
  expect(await readPlaces()).toEqual([buildPlace()]);
});

it.each([
  ['GeoJSON', { type: 'FeatureCollection', features: [] }],
  ['prefectures only', buildTopology([{ N03_004: null, N03_007: null }])],
])('names --municipalities when the file holds %s', async (_, topology) => {
  await expect(runImport({ elements: [NODE] }, topology)).rejects.toThrow('--municipalities');
});
