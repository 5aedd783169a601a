import { set } from 'react-hook-form';

import { i18n } from '@/shared/i18n';

import { createFormValues } from './formValues';
import { validateFormValues } from './validateFormValues';

function validateField(fieldName, value, kind = 'onsen') {
  const initialValues = createFormValues('.');
  const values = {
    ...initialValues,
    kind,
    name: '竹瓦温泉',
    springChart: { ...initialValues.springChart },
  };
  set(values, fieldName, value);
  return validateFormValues(values, initialValues.visitedAt, i18n.t).get(fieldName);
}

describe.each([
  ['springChart.ph', 'onsen', 0, 14],
  ['springChart.sourceTempC', 'onsen', 0, 100],
  ['saunaTempC', 'sento', 40, 130],
  ['coldBathTempC', 'sento', 0, 30],
  ['priceYen', 'onsen', 0, 100_000],
])('%s', (fieldName, kind, min, max) => {
  test.each([min, max])('accepts %d', (value) => {
    expect(validateField(fieldName, String(value), kind)).toBeUndefined();
  });

  test.each([min - 1, max + 1, 'hot'])('rejects %s with its range', (value) => {
    expect(validateField(fieldName, String(value), kind)).toBe(
      `Enter a number from ${min} to ${max.toLocaleString('en')}.`,
    );
  });
});

test('rejects a negative flow with its minimum', () => {
  expect(validateField('springChart.flowLpm', '-1')).toBe('Enter a number of 0 or more.');
});

test('rejects a price of 12.5', () => {
  expect(validateField('priceYen', '12.5')).toBe('Enter a whole number, without decimals.');
});

test('accepts a name of 100 supplementary characters', () => {
  expect(validateField('name', '𠮷'.repeat(100))).toBeUndefined();
});

test('rejects a name of 101 supplementary characters', () => {
  expect(validateField('name', '𠮷'.repeat(101))).toBe('Use 100 characters or fewer.');
});

test.each(['', '   ', '\u3000\u3000'])('rejects the blank name %j', (name) => {
  expect(validateField('name', name)).toBe('Enter a name.');
});

test('rejects notes above 20,000 characters', () => {
  expect(validateField('notes', '湯'.repeat(20_001))).toBe('Use 20,000 characters or fewer.');
});

test('rejects a date that was changed to the future', () => {
  expect(validateField('visitedAt', '2999-01-01')).toBe('Choose today or an earlier date.');
});

test("ignores an invalid value in the other kind's hidden fields", () => {
  expect(validateField('saunaTempC', '150', 'onsen')).toBeUndefined();
});
