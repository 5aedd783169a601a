import type { CaptureView, ImageResizer } from '@/lib/dependencies';
import { captureRef } from 'react-native-view-shot';

import { writeBlob } from './browserFiles';
import type { MemoryFileSystem } from '../fakes/createMemoryFileSystem';

export function createCanvasImageResizer(fileSystem: MemoryFileSystem): ImageResizer {
  return {
    resizeImage: async (sourceUri, { maxLongEdge, quality }) => {
      const bitmap = await createImageBitmap(new Blob([fileSystem.readBytes(sourceUri).slice()]));
      const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      const resized = await createImageBitmap(bitmap, {
        resizeWidth: width,
        resizeHeight: height,
        resizeQuality: 'high',
      });
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(resized, 0, 0);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: await writeBlob(fileSystem, jpeg, 'resized.jpg'), width, height };
    },
  };
}

export function createBrowserCaptureView(fileSystem: MemoryFileSystem): CaptureView {
  return async (view, size) => {
    const dataUri = await captureRef(view, { ...size, format: 'png', result: 'data-uri' });
    return writeBlob(fileSystem, await fetch(dataUri), 'capture.png');
  };
}
