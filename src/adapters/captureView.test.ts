import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureView } from './captureView';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};
const SIZE = { width: 1080, height: 1351 };

jest
  .mocked(captureRef)
  .mockResolvedValue(Platform.select({ ios: '/tmp/a b.png', android: 'file:///tmp/a%20b.png' }));

test.each([2, 3])(
  'requests a PNG of the exact pixel size at a pixel ratio of %i',
  async (ratio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
    const pixelsPerUnit = Platform.OS === 'ios' ? ratio : 1;

    await captureView(VIEW, SIZE);

    const [, { format, width, height }] = jest.mocked(captureRef).mock.lastCall;
    expect([format, width * pixelsPerUnit, height * pixelsPerUnit]).toEqual(['png', 1080, 1351]);
  },
);

test('returns a URI that is encoded once', async () => {
  expect(await captureView(VIEW, SIZE)).toBe('file:///tmp/a%20b.png');
});
