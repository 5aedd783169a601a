import { findPrefectureCode } from '@/features/prefectures';
import { clearAxisScores, fromChartFormValues, toChartFormValues } from '@/features/springChart';
import { createId } from '@/lib/createId';
import type { Coordinate } from '@/lib/geo';
import { getToday } from '@/shared/utils/calendarDate';
import {
  type DecimalSeparator,
  formatDecimalInput,
  parseDecimalInput,
} from '@/shared/utils/numberInput';

import { bathPresetSchema } from '../schema';
import type { EntryInput, PlaceParameters, RecordFormValues } from '../types';

const UNSET_ONSEN_FIELDS = {
  tripMemo: '',
  innName: '',
  innMemo: '',
  springChart: toChartFormValues(null, '.'),
};
const UNSET_SENTO_FIELDS = {
  saunaTempC: '',
  coldBathTempC: '',
  outdoorCooling: null,
  cleanliness: null,
  baths: [],
};

export function getRecordPin({ lat, lng }: EntryInput['record']): Coordinate | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function createFormValues(
  decimalSeparator: DecimalSeparator,
  place?: PlaceParameters,
): RecordFormValues {
  const pin = place ? { lat: place.lat, lng: place.lng } : null;
  return {
    id: createId(),
    facilityId: createId(),
    kind: place?.kind ?? 'onsen',
    name: place?.name ?? '',
    visitedAt: getToday(),
    pin,
    placeRef: place?.placeRef ?? null,
    linkedName: place?.name ?? null,
    prefectureCode: pin && findPrefectureCode(pin),
    address: place?.address ?? '',
    rating: null,
    tattoo: 'unknown',
    priceYen: '',
    notes: '',
    photos: [],
    ...UNSET_ONSEN_FIELDS,
    ...UNSET_SENTO_FIELDS,
    decimalSeparator,
  };
}

export function toFormValues(
  { record, springChart, baths, photos }: EntryInput,
  decimalSeparator: DecimalSeparator,
): RecordFormValues {
  return {
    ...record,
    pin: getRecordPin(record),
    linkedName: null,
    address: record.address ?? '',
    priceYen: formatDecimalInput(record.priceYen, decimalSeparator),
    tripMemo: record.tripMemo ?? '',
    innName: record.innName ?? '',
    innMemo: record.innMemo ?? '',
    saunaTempC: formatDecimalInput(record.saunaTempC, decimalSeparator),
    coldBathTempC: formatDecimalInput(record.coldBathTempC, decimalSeparator),
    springChart: toChartFormValues(springChart, decimalSeparator),
    baths: baths.map((bath) => ({
      ...bath,
      preset: bathPresetSchema.safeParse(bath.kindLabel).data ?? null,
    })),
    photos,
    decimalSeparator,
  };
}

/** Starts today's visit from an earlier one: the facility's facts stay, that day's impressions go. */
export function toRepeatVisitValues(
  entry: EntryInput,
  decimalSeparator: DecimalSeparator,
): RecordFormValues {
  const repeatedEntry: EntryInput = {
    record: {
      ...entry.record,
      id: createId(),
      visitedAt: getToday(),
      rating: null,
      cleanliness: null,
      notes: '',
      tripMemo: null,
      innName: null,
      innMemo: null,
    },
    springChart: entry.springChart && clearAxisScores(entry.springChart),
    baths: entry.baths.map((bath) => ({ ...bath, id: createId() })),
    photos: [],
  };
  return { ...toFormValues(repeatedEntry, decimalSeparator), linkedName: entry.record.name };
}

/** Returns the unvalidated entry without the other kind's fields. Unparsable numbers are NaN. */
export function fromFormValues(values: RecordFormValues): EntryInput {
  return convertAllFields({
    ...values,
    ...(values.kind === 'onsen' ? UNSET_SENTO_FIELDS : UNSET_ONSEN_FIELDS),
  });
}

/** True when saving would discard something that was entered for the other kind. */
export function hasHiddenValues(values: RecordFormValues): boolean {
  // JSON would write NaN, which stands for unparsable text, as null.
  const serializeEntry = (entry: EntryInput): string =>
    JSON.stringify(entry, (_key, value) => (Number.isNaN(value) ? 'NaN' : value));
  return serializeEntry(convertAllFields(values)) !== serializeEntry(fromFormValues(values));
}

function convertAllFields({
  pin,
  springChart,
  baths,
  photos,
  decimalSeparator,
  ...values
}: RecordFormValues): EntryInput {
  const recordId = values.id;
  return {
    record: {
      ...values,
      lat: pin?.lat ?? null,
      lng: pin?.lng ?? null,
      address: toOptionalText(values.address),
      // Yen has no fraction, so "1.200" and "1,200" are both 1200 in every language.
      priceYen: parseDecimalInput(values.priceYen, []),
      tripMemo: toOptionalText(values.tripMemo),
      innName: toOptionalText(values.innName),
      innMemo: toOptionalText(values.innMemo),
      saunaTempC: parseDecimalInput(values.saunaTempC),
      coldBathTempC: parseDecimalInput(values.coldBathTempC),
    },
    springChart: fromChartFormValues(springChart, recordId, decimalSeparator),
    baths: baths.map(({ id, kindLabel, count }) => ({ id, recordId, kindLabel, count })),
    photos: photos.map((photo, order) => ({ ...photo, recordId, order })),
  };
}

/** Keeps leading white space: a Japanese paragraph is indented with U+3000. */
function toOptionalText(text: string): string | null {
  return text.trim() === '' ? null : text;
}
