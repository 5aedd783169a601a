import { findTappedPrefectureCode, INSET_MAP_RECT, INSET_OFFSET } from './insetLayout';
import { projectCoordinate } from './projection';
import { fitViewport } from './viewport';

const viewport = fitViewport(INSET_MAP_RECT, { width: 390, height: 600 });
const naha = projectCoordinate({ lat: 26.212, lng: 127.681 });

test('a tap on Okinawa in the inset selects it', () => {
  expect(
    findTappedPrefectureCode({ x: naha.x + INSET_OFFSET.x, y: naha.y + INSET_OFFSET.y }, viewport),
  ).toBe(47);
});

test("a tap on Okinawa's true position, which is drawn as sea, selects nothing", () => {
  expect(findTappedPrefectureCode(naha, viewport)).toBeNull();
});

test('a tap a few points off the coast selects the nearest prefecture', () => {
  expect(findTappedPrefectureCode(projectCoordinate({ lat: 32, lng: 131.8 }), viewport)).toBe(45);
});
