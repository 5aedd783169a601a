import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer, ImageSize, ResizedImage } from '@/lib/dependencies';

/** Both platforms apply the EXIF orientation on load, so the size is that of the upright image. */
async function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<ResizedImage> {
  const image = await context.renderAsync();
  try {
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: file.uri, width: file.width, height: file.height };
  } finally {
    image.release();
  }
}

export const imageResizer: ImageResizer = {
  async resizeImage(sourceUri, { maxLongEdge, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      const { width, height } = await measureImage(context);
      // resize() enlarges smaller images, and keeps the aspect ratio only when given one edge.
      if (Math.max(width, height) > maxLongEdge) {
        context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
      }
      return await saveJpeg(context, quality);
    } finally {
      // The context holds a full-size bitmap until it is released or garbage-collected.
      context.release();
    }
  },
};
