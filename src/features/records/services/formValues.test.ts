import { assert, constantFrom, integer, option, property, record, string } from 'fast-check';

import { buildEntry } from '../../../../dev/fakes/journal/buildEntry';
import { entryInputSchema, recordFormSchema } from '../schema';
import { createFormValues, fromFormValues, hasHiddenValues, toFormValues } from './formValues';

const createDecimalArbitrary = (min, max) =>
  option(integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000));
const text = option(
  string({ unit: 'grapheme', minLength: 1 }).filter((value) => value.trim() !== ''),
);
const commonFields = {
  priceYen: option(integer({ min: 0, max: 100_000 })),
  address: text,
  notes: string({ unit: 'grapheme' }),
};

const fieldsByKind = {
  onsen: record({
    ...commonFields,
    innMemo: text,
    springChart: record({
      smell: integer({ min: 0, max: 5 }),
      springType: constantFrom(null, 'iron', 'custom', '含硫黄－ナトリウム泉'),
      ph: createDecimalArbitrary(0, 14),
      sourceTempC: createDecimalArbitrary(0, 100),
      flowLpm: createDecimalArbitrary(0, 2000),
    }),
  }),
  sento: record({
    ...commonFields,
    saunaTempC: createDecimalArbitrary(40, 130),
    coldBathTempC: createDecimalArbitrary(0, 30),
    outdoorCooling: constantFrom(true, false, null),
    baths: constantFrom({}, { jet: 2, 黒湯: 1 }),
  }),
};

test.each(['onsen', 'sento'])('an unedited %s entry survives the form and its draft', (kind) => {
  assert(
    property(fieldsByKind[kind], constantFrom('.', ','), (fields, decimalSeparator) => {
      const entry = entryInputSchema.parse(buildEntry({ ...fields, kind }));
      const draft = recordFormSchema.parse(
        JSON.parse(JSON.stringify(toFormValues(entry, decimalSeparator))),
      );

      expect(entryInputSchema.parse(fromFormValues(draft))).toEqual(entry);
    }),
  );
});

test.each([
  [{ kind: 'onsen' }, false],
  [{ kind: 'onsen', innName: '鶴の湯' }, false],
  [{ kind: 'onsen', saunaTempC: ' ' }, false],
  [{ kind: 'onsen', coldBathTempC: '0' }, true],
  [{ kind: 'onsen', saunaTempC: 'very hot' }, true],
  [{ kind: 'onsen', outdoorCooling: false }, true],
  [{ kind: 'sento', innName: '鶴の湯' }, true],
])('hasHiddenValues of %j is %s', (changes, expectedResult) => {
  expect(hasHiddenValues({ ...createFormValues('.'), ...changes })).toBe(expectedResult);
});
