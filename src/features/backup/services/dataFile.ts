import type { z } from 'zod';

import { type JournalEntry, visitRecordSchema } from '@/features/records';
import type { FileSystem } from '@/lib/dependencies';
import { groupBy } from '@/shared/utils/groupBy';

import {
  backupEntrySchema,
  DATA_FILE_NAME,
  dataFileSchema,
  SCHEMA_VERSION,
  versionHeaderSchema,
} from '../schema';
import type { BackupData, DataFile, ProgressListener } from '../types';
import { BackupError } from './BackupError';
import { assertWithinLimit } from './limits';
import { processInBatches } from './processInBatches';

const BYTE_ORDER_MARK = /^\uFEFF/;

const namedRecordSchema = visitRecordSchema.pick({ name: true });

export function serializeDataFile({
  manifest,
  entries,
  badgeAwards,
  settings,
}: BackupData): string {
  const dataFile: DataFile = {
    manifest,
    records: entries.map((entry) => entry.record),
    springCharts: entries.flatMap((entry) => entry.springChart ?? []),
    baths: entries.flatMap((entry) => entry.baths),
    photos: entries.flatMap((entry) => entry.photos),
    badgeAwards,
    settings,
  };
  return JSON.stringify(dataFile);
}

export async function readDataFile(
  fileSystem: FileSystem,
  uri: string,
  onProgress?: ProgressListener,
): Promise<BackupData> {
  onProgress?.({ step: 'checkingRecords', fraction: 0 });
  assertWithinLimit('dataFileBytes', await fileSystem.getFileSize(uri));
  return parseDataFile(await fileSystem.readText(uri), onProgress);
}

/** Rejects with a BackupError unless `text` holds a journal that can be inserted as it is. */
export async function parseDataFile(
  text: string,
  onProgress?: ProgressListener,
): Promise<BackupData> {
  const json = parseJson(text);
  // The version comes first: a newer one may have changed everything else.
  assertSupportedVersion(json);
  const dataFile = parseValue(dataFileSchema, json, DATA_FILE_NAME);
  assertCounts(dataFile);
  const entries = await parseEntries(dataFile, onProgress);

  const { manifest, badgeAwards, settings } = dataFile;
  const baths = entries.flatMap((entry) => entry.baths);
  const photos = entries.flatMap((entry) => entry.photos);
  assertUniqueValues('baths', baths, 'id');
  assertUniqueValues('photos', photos, 'id');
  assertUniqueValues('photos', photos, 'fileName');
  assertUniqueValues('badgeAwards', badgeAwards, 'badgeId');
  return { manifest, entries, badgeAwards, settings };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch (error) {
    throw new BackupError('corrupt', `Invalid JSON: ${String(error)}`, DATA_FILE_NAME);
  }
}

function assertSupportedVersion(json: unknown): void {
  const schemaVersion = versionHeaderSchema.safeParse(json).data?.manifest.schemaVersion;
  if (schemaVersion === undefined) {
    throw new BackupError('notBackup', `${DATA_FILE_NAME} has no valid manifest.schemaVersion`);
  }
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `Unsupported backup schemaVersion: ${schemaVersion} (maximum ${SCHEMA_VERSION})`,
    );
  }
}

/** `label` names `value` in the error's location. */
function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, label: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const location = `${label}, ${issue?.path.join('.')}`;
  throw new BackupError('invalidValue', `${location}: ${issue?.message}`, location);
}

function assertCounts(dataFile: DataFile): void {
  assertWithinLimit('recordCount', dataFile.records.length);
  assertWithinLimit('photoCount', dataFile.photos.length);
  for (const arrayName of ['records', 'photos'] as const) {
    const declaredCount = dataFile.manifest.counts[arrayName];
    const rowCount = dataFile[arrayName].length;
    if (declaredCount !== rowCount) {
      throw new BackupError(
        'countMismatch',
        `manifest.counts.${arrayName} is ${declaredCount}, but ${arrayName} has ${rowCount} rows`,
      );
    }
  }
}

function assertUniqueValues<Key extends string>(
  arrayName: keyof DataFile,
  rows: readonly Record<Key, string>[],
  key: Key,
): void {
  const seenValues = new Set<string>();
  for (const { [key]: value } of rows) {
    if (seenValues.has(value)) {
      const location = `${arrayName}, ${key} ${value}`;
      throw new BackupError('duplicateValue', `Duplicate value in ${location}`, location);
    }
    seenValues.add(value);
  }
}

async function parseEntries(
  dataFile: DataFile,
  onProgress?: ProgressListener,
): Promise<JournalEntry[]> {
  assertUniqueValues('records', dataFile.records, 'id');
  assertUniqueValues('springCharts', dataFile.springCharts, 'recordId');
  const charts = groupRowsByRecordId(dataFile, 'springCharts');
  const baths = groupRowsByRecordId(dataFile, 'baths');
  const photos = groupRowsByRecordId(dataFile, 'photos');

  function parseEntry(record: { id: string }): JournalEntry {
    const entry = {
      record,
      springChart: charts.get(record.id)?.[0] ?? null,
      baths: baths.get(record.id) ?? [],
      photos: photos.get(record.id) ?? [],
    };
    const label = namedRecordSchema.safeParse(record).data?.name ?? record.id;
    return parseValue(backupEntrySchema, entry, label);
  }

  const entries: JournalEntry[] = [];
  await processInBatches(
    dataFile.records,
    (batch) => {
      entries.push(...batch.map(parseEntry));
    },
    (fraction) => onProgress?.({ step: 'checkingRecords', fraction }),
  );
  return entries;
}

/** Throws when a row refers to a record that does not exist. */
function groupRowsByRecordId(
  dataFile: DataFile,
  arrayName: 'springCharts' | 'baths' | 'photos',
): Map<string, unknown[]> {
  const recordIds = new Set(dataFile.records.map((record) => record.id));
  const groups = groupBy(dataFile[arrayName], (row) => row.recordId);
  const unknownId = [...groups.keys()].find((recordId) => !recordIds.has(recordId));
  if (unknownId !== undefined) {
    const location = `${arrayName}, recordId ${unknownId}`;
    throw new BackupError('invalidValue', `Unknown record in ${location}`, location);
  }
  return groups;
}
