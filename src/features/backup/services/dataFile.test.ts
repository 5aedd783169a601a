import * as fc from 'fast-check';

import { createId } from '@/lib/createId';

import { BackupError } from './BackupError';
import { parseDataFile } from './dataFile';
import { BACKUP_LIMITS } from './limits';
import {
  buildArchive,
  buildBackupEntries,
  readDataJson,
} from '../../../../test/support/backupArchives';

const entries = buildBackupEntries();
let archive;

beforeAll(async () => {
  archive = await buildArchive(entries);
});

function parseEditedJson(mutateJson) {
  const json = readDataJson(archive);
  mutateJson(json);
  return parseDataFile(JSON.stringify(json));
}

function copyRow(row, count) {
  return Array.from({ length: count }, () => ({ ...row, id: createId() }));
}

test('groups the flat arrays by record', async () => {
  const data = await parseDataFile(JSON.stringify(readDataJson(archive)));

  expect(data.entries).toEqual(entries);
});

test('accepts a visitedAt in the future', async () => {
  const data = await parseEditedJson((json) => (json.records[0].visitedAt = '2999-01-01'));

  expect(data.entries[0].record.visitedAt).toBe('2999-01-01');
});

test('ignores unknown fields', async () => {
  const data = await parseEditedJson((json) => (json.records[0].comment = 'edited'));

  expect(data.entries).toEqual(entries);
});

test('reports a newer schemaVersion before any other difference', async () => {
  const text = JSON.stringify({ manifest: { schemaVersion: 2 }, visits: {} });

  await expect(parseDataFile(text)).rejects.toMatchObject({
    reason: 'newerVersion',
    message: 'Unsupported backup schemaVersion: 2 (maximum 1)',
  });
});

test.each(['null', '[]', '{"items":[]}'])('rejects %s as notBackup', async (text) => {
  await expect(parseDataFile(text)).rejects.toMatchObject({ reason: 'notBackup' });
});

test.each(['', '{"manifest":{"schemaVersion":1'])('rejects %j as corrupt', async (text) => {
  await expect(parseDataFile(text)).rejects.toMatchObject({ reason: 'corrupt' });
});

test.each([
  ['a fileName of ../x', (json) => (json.photos[0].fileName = '../x')],
  ['a schemaVersion that is text', (json) => (json.manifest.schemaVersion = '1')],
  ['a nonexistent date', (json) => (json.records[0].visitedAt = '2025-02-30')],
  ['a missing field', (json) => delete json.records[0].notes],
  ['a missing array', (json) => delete json.baths],
  ['a row that is null', (json) => (json.records[0] = null)],
  ['lat without lng', (json) => (json.records[0].lng = null)],
  ['lng without lat', (json) => (json.records[0].lat = null)],
  ['a chart on a bathhouse', (json) => (json.records[0].kind = 'sento')],
  ['a chart of an unknown record', (json) => (json.springCharts[0].recordId = createId())],
  ['a bath of an unknown record', (json) => (json.baths[0].recordId = createId())],
  ['a photo of an unknown record', (json) => (json.photos[0].recordId = createId())],
  ['two photos with one order', (json) => (json.photos[1].order = 0)],
  ['a photo order past the limit of 20 photos', (json) => (json.photos[1].order = 20)],
  ['51 baths on one record', (json) => (json.baths = copyRow(json.baths[0], 51))],
  ['an unknown badge', (json) => (json.badgeAwards[0].badgeId = 'unknown')],
  ['an unknown language', (json) => (json.settings.language = 'fr')],
])('rejects %s as invalidValue', async (_description, mutateJson) => {
  await expect(parseEditedJson(mutateJson)).rejects.toMatchObject({ reason: 'invalidValue' });
});

test.each([
  ['record id', (json) => (json.records[1].id = json.records[0].id)],
  ['bath id', (json) => (json.baths[1].id = json.baths[0].id)],
  ['photo id', (json) => (json.photos[2].id = json.photos[0].id)],
  ['fileName', (json) => (json.photos[2].fileName = json.photos[0].fileName)],
  ['chart', (json) => json.springCharts.push(json.springCharts[0])],
  ['badge award', (json) => json.badgeAwards.push(json.badgeAwards[0])],
])('rejects a duplicate %s', async (_description, mutateJson) => {
  await expect(parseEditedJson(mutateJson)).rejects.toMatchObject({ reason: 'duplicateValue' });
});

test.each(['records', 'photos'])('rejects counts.%s that disagrees with the rows', async (name) => {
  const parsing = parseEditedJson((json) => (json.manifest.counts[name] += 1));

  await expect(parsing).rejects.toMatchObject({ reason: 'countMismatch' });
});

test.each([
  ['records', BACKUP_LIMITS.recordCount, { id: '' }],
  ['photos', BACKUP_LIMITS.photoCount, { recordId: '' }],
])('rejects more %s than %d before validating them', async (name, limit, row) => {
  const parsing = parseEditedJson((json) => (json[name] = Array(limit + 1).fill(row)));

  await expect(parsing).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('names the record and the field of an invalid value', async () => {
  const parsing = parseEditedJson((json) => (json.records[1].saunaTempC = 150));

  await expect(parsing).rejects.toMatchObject({ location: '小杉湯, record.saunaTempC' });
});

test('rejects any JSON value in place of a row with a BackupError', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('records', 'springCharts', 'baths', 'photos', 'badgeAwards'),
      fc.jsonValue(),
      async (arrayName, value) => {
        const parsing = parseEditedJson((json) => (json[arrayName][0] = value));

        await expect(parsing).rejects.toBeInstanceOf(BackupError);
      },
    ),
  ));

test('ignores a byte order mark that readText retained', async () => {
  const data = await parseDataFile(`\uFEFF${JSON.stringify(readDataJson(archive))}`);

  expect(data.entries).toEqual(entries);
});
