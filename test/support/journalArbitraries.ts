import * as fc from 'fast-check';

import { badgeAwardSchema } from '@/features/badges';
import { createId } from '@/lib/createId';
import { languageSchema } from '@/shared/i18n';

import { buildEntry } from '../../dev/fakes/journal/buildEntry';

const SPECIAL_CHARACTERS = [...'"\'\\%?;\r\n\t\u2028\u3000\uFFFD湯𠮷'];

function createTextArbitrary(maxLength) {
  // sql.js ends a string at U+0000 and drops a leading U+FEFF; no keyboard produces either.
  const codePoint = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 1 })
    .filter((character) => character !== '\0' && character !== '\uFEFF');
  return fc.string({
    unit: fc.oneof(codePoint, fc.constantFrom(...SPECIAL_CHARACTERS)),
    maxLength,
  });
}

/** Adding 0 turns -0, which neither SQLite nor JSON keeps, into 0. */
function createDecimalArbitrary(min, max) {
  return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

const timestamp = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const name = createTextArbitrary(100)
  .map((text) => text.trim())
  .filter((text) => text !== '');
const score = fc.option(fc.integer({ min: 1, max: 5 }));
const axisScore = fc.option(fc.integer({ min: 0, max: 5 }));
const treatment = fc.constantFrom('yes', 'no', 'unknown');

const photo = fc.record({
  theme: fc.constantFrom('food', 'scenery', 'facility'),
  favourite: fc.boolean(),
  width: fc.integer({ min: 1, max: 2048 }),
  height: fc.integer({ min: 1, max: 2048 }),
  takenAt: fc.option(timestamp),
  bytes: fc.array(fc.nat(255), { minLength: 1 }),
});

const commonFields = fc.record({
  name,
  facilityId: fc.constantFrom(createId(), createId(), createId()),
  visitedAt: timestamp.map((value) => value.slice(0, 10)),
  placeRef: fc.option(fc.constantFrom('node/1', 'node/2', 'way/3'), { freq: 2 }),
  prefectureCode: fc.option(fc.integer({ min: 1, max: 47 })),
  address: fc.option(createTextArbitrary(500)),
  rating: score,
  tattoo: fc.constantFrom('allowed', 'not_allowed', 'unknown'),
  priceYen: fc.option(fc.nat(100_000)),
  notes: createTextArbitrary(20_000),
  createdAt: timestamp,
  updatedAt: timestamp,
  photos: fc.array(photo, { maxLength: 20, size: 'max' }),
});

const pinFields = fc.oneof(
  fc.constant({}),
  fc.record({ lat: createDecimalArbitrary(-90, 90), lng: createDecimalArbitrary(-180, 180) }),
);

const springChart = fc.record({
  silkiness: axisScore,
  skinFeel: axisScore,
  stimulation: axisScore,
  smell: axisScore,
  colour: axisScore,
  moisture: axisScore,
  springType: fc.option(createTextArbitrary(200)),
  ph: fc.option(createDecimalArbitrary(0, 14)),
  sourceTempC: fc.option(createDecimalArbitrary(0, 100)),
  flowLpm: fc.option(createDecimalArbitrary(0, 1e6)),
  waterAdded: treatment,
  heated: treatment,
  recirculated: treatment,
  disinfected: treatment,
});

const onsenFields = fc.record({
  kind: fc.constant('onsen'),
  tripMemo: fc.option(createTextArbitrary(20_000)),
  innName: fc.option(createTextArbitrary(500)),
  innMemo: fc.option(createTextArbitrary(20_000)),
  springChart: fc.option(springChart),
});

const sentoFields = fc.record({
  kind: fc.constant('sento'),
  saunaTempC: fc.option(createDecimalArbitrary(40, 130)),
  coldBathTempC: fc.option(createDecimalArbitrary(0, 30)),
  outdoorCooling: fc.option(fc.boolean()),
  cleanliness: score,
  baths: fc.dictionary(name, fc.integer({ min: 1, max: 99 })),
});

/** Valid entries in any order. Each photo also has the `bytes` of its file. */
export const entriesArbitrary = fc.array(
  fc
    .tuple(commonFields, pinFields, fc.oneof(onsenFields, sentoFields))
    .map((fieldGroups) => buildEntry(Object.assign({}, ...fieldGroups))),
);

export const badgeAwardsArbitrary = fc.uniqueArray(
  fc.record({
    badgeId: fc.constantFrom(...badgeAwardSchema.shape.badgeId.options),
    earnedAt: timestamp,
  }),
  { selector: (award) => award.badgeId },
);

export const languageArbitrary = fc.option(fc.constantFrom(...languageSchema.options));
