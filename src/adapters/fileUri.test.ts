import { fileURLToPath } from 'node:url';

import { array, assert, property, string } from 'fast-check';

import { toFilePath, toFileUri } from './fileUri';

const segmentArbitrary = string({ unit: 'grapheme', minLength: 1 }).filter(
  (segment) => !segment.includes('/') && segment !== '.' && segment !== '..',
);
const pathArbitrary = array(segmentArbitrary, { minLength: 1 }).map(
  (segments) => `/${segments.join('/')}`,
);

test.each(['/tmp/100% 湯 #1?.jpg', 'file:///tmp/100% 湯 #1?.jpg'])('encodes %s', (path) => {
  expect(toFileUri(path)).toBe('file:///tmp/100%25%20%E6%B9%AF%20%231%3F.jpg');
});

test('a URL parser reads the original path from toFileUri', () => {
  assert(property(pathArbitrary, (path) => fileURLToPath(toFileUri(path)) === path));
});

test('toFilePath inverts toFileUri', () => {
  assert(property(pathArbitrary, (path) => toFilePath(toFileUri(path)) === path));
});
