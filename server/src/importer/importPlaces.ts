import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import { buildPlaces } from './buildPlaces';
import { formatReport } from './formatReport';
import { boundariesSchema, createMunicipalityFinder } from './municipalities';
import { overpassResponseSchema } from './overpass';
import { selectBaths } from './selectBaths';
import { PLACES_FILE_VERSION, type PlacesFile, placesFileSchema } from '../placesFile';
import { readJsonFile } from '../readJsonFile';

const ATTRIBUTION =
  '© OpenStreetMap contributors, ODbL 1.0. 「国土数値情報（行政区域データ）」（国土交通省）を加工して作成';

interface ImportPaths {
  osm: string;
  municipalities: string;
  output: string;
}

/** Replaces `paths.output` and returns a report. After any failure the previous file is intact. */
export async function importPlaces(paths: ImportPaths): Promise<string> {
  const { elements } = await readJsonFile('--osm', paths.osm, overpassResponseSchema);
  const boundaries = await readJsonFile('--municipalities', paths.municipalities, boundariesSchema);

  const selection = selectBaths(elements, createMunicipalityFinder(boundaries));
  const places = buildPlaces(selection.baths, await readPreviousPlaceRefs(paths.output));
  const report = formatReport(selection, places);
  if (places.length === 0) throw new Error(`--osm ${paths.osm} has no usable element\n${report}`);

  const placesFile: PlacesFile = { version: PLACES_FILE_VERSION, attribution: ATTRIBUTION, places };
  await mkdir(dirname(paths.output), { recursive: true });
  await writeFileAtomic(paths.output, JSON.stringify(placesFile));
  return report;
}

/** The first import has no previous places file. */
async function readPreviousPlaceRefs(path: string): Promise<Set<string>> {
  const previousFile = await readJsonFile('--output', path, placesFileSchema).catch(() => null);
  return new Set(previousFile?.places.map((place) => place.placeRef));
}
