import { assert, constantFrom, double, integer, property, string } from 'fast-check';

import { formatDecimalInput, parseDecimalInput } from './numberInput';

describe('a value below 1000', () => {
  test.each(['8.5', '8,5', '８．５', ' 8.5 ', '８。５', 'pH 8.5', '8.500', '8,500', '8.5℃'])(
    'reads %j as 8.5',
    (text) => {
      expect(parseDecimalInput(text)).toBe(8.5);
    },
  );

  test('keeps a minus sign, so that the range check sees it', () => {
    expect(parseDecimalInput('-1')).toBe(-1);
  });
});

describe('a price', () => {
  test.each(['1,200', '1.200', '¥1200', '１２００円', '1 200', '￥1,200', '1,200.00', '1200 yen'])(
    'reads %j as 1200',
    (text) => {
      expect(parseDecimalInput(text, [])).toBe(1200);
    },
  );

  test('reads 0 as 0, not as unset', () => {
    expect(parseDecimalInput('0', [])).toBe(0);
  });

  test('keeps the fraction of 12.5, so that the integer check sees it', () => {
    expect(parseDecimalInput('12.5', [])).toBe(12.5);
  });
});

test.each([
  ['1,730', '.', 1730],
  ['1,730', ',', 1.73],
  ['1.730', ',', 1730],
  ['31,6', '.', 31.6],
  ['0,500', '.', 0.5],
  ['32,300.5', ',', 32300.5],
  ['1.234.567', '.', 1234567],
])('reads the flow %j with decimal separator %j as %d', (text, separator, expectedValue) => {
  expect(parseDecimalInput(text, [separator])).toBe(expectedValue);
});

test.each(['', '  ', '\u3000'])('reads the blank text %j as unset', (text) => {
  expect(parseDecimalInput(text)).toBeNull();
});

test.each(['abc', '1e3', '0x10', '8..5', '1,2,3', '90-100', '円', '.', 'Infinity'])(
  'reads %j as NaN',
  (text) => {
    expect(parseDecimalInput(text)).toBeNaN();
  },
);

test('parsing a formatted value returns that value', () => {
  assert(
    property(
      double({ min: 0.001, max: 1e9, noNaN: true }),
      constantFrom('.', ','),
      (value, separator) => {
        expect(parseDecimalInput(formatDecimalInput(value, separator), [separator])).toBe(value);
      },
    ),
  );
});

test("reads a price in any locale's grouping", () => {
  assert(
    property(
      integer({ min: 0, max: 1e8 }),
      constantFrom('en', 'de', 'fr', 'ja'),
      (value, locale) => {
        expect(parseDecimalInput(value.toLocaleString(locale), [])).toBe(value);
      },
    ),
  );
});

test('never reads a number from text without a digit', () => {
  assert(
    property(
      string().filter((text) => !/\d/.test(text)),
      (text) => {
        expect(Number.isFinite(parseDecimalInput(text))).toBe(false);
      },
    ),
  );
});
