import { buildSegmentPath, createRange, getAngleDegrees } from './geometry';

test.each([
  { end: [20, 10], expectedDegrees: 0 },
  { end: [10, 20], expectedDegrees: 90 },
  { end: [20, 0], expectedDegrees: -45 },
])('getAngleDegrees from [10, 10] to $end is $expectedDegrees', ({ end, expectedDegrees }) => {
  expect(getAngleDegrees([10, 10], end)).toBeCloseTo(expectedDegrees);
});

test('buildSegmentPath tapers from startRadius to a rounded cap of endRadius', () => {
  expect(buildSegmentPath([10, 0], [10, 20], 6, 4)).toBe(
    'M16.00 0.00 L14.00 20.00 A4 4 0 0 1 6.00 20.00 L4.00 0.00',
  );
});

test('createRange includes start and excludes end', () => {
  expect(createRange(10, 40, 10)).toEqual([10, 20, 30]);
});

test('createRange is empty when start equals end', () => {
  expect(createRange(40, 40, 10)).toEqual([]);
});
