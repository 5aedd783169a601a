import { findPrefectureCode } from './findPrefectureCode';

test.each([
  ['Takegawara Onsen', 33.2775, 131.506, 44],
  ["200 m off Beppu's coast", 33.2775, 131.5115, 44],
  ['Hachijōjima', 33.1, 139.79, 13],
  ['Amami', 28.377, 129.494, 46],
  ['Naha', 26.212, 127.681, 47],
  ['Sapporo', 43.062, 141.354, 1],
  ['Kōchi', 33.559, 133.531, 39],
  ['Busan', 35.18, 129.075, null],
  ['the open Pacific', 32, 145, null],
  ['the North Pole', 90, 0, null],
])('%s (%d, %d) has prefecture code %s', (_name, lat, lng, expectedCode) => {
  expect(findPrefectureCode({ lat, lng })).toBe(expectedCode);
});
