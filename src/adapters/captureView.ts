import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageSize } from '@/lib/dependencies';

import { toFileUri } from './fileUri';

/** Android takes pixels and returns a URI; iOS takes points and returns a path. */
export async function captureView(view: View, { width, height }: ImageSize): Promise<string> {
  if (Platform.OS === 'android') return captureRef(view, { format: 'png', width, height });

  const scale = PixelRatio.get();
  const sizeInPoints = { width: width / scale, height: height / scale };
  return toFileUri(await captureRef(view, { format: 'png', ...sizeInPoints }));
}
