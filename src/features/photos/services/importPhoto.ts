import { createId } from '@/lib/createId';
import type { PickedImage, ResizeOptions } from '@/lib/dependencies';
import { logError } from '@/lib/logError';

import type { DraftPhoto } from '../types';
import { createPhotoFileName, getPhotoUri, runWithPhotoFileLock } from './photoFiles';
import { createThumbnail, type ImageDependencies } from './thumbnails';

const PHOTO_OPTIONS: ResizeOptions = { maxLongEdge: 2048, quality: 0.8 };

/** Writes a resized copy of `image`, without EXIF, to the draft directory. */
export function importPhoto(
  dependencies: ImageDependencies,
  image: PickedImage,
): Promise<DraftPhoto> {
  const { fileSystem, imageResizer } = dependencies;
  return runWithPhotoFileLock(fileSystem, async () => {
    const { uri, width, height } = await imageResizer.resizeImage(image.uri, PHOTO_OPTIONS);
    const fileName = createPhotoFileName();
    const draftUri = getPhotoUri(fileSystem, 'draft', fileName);
    await fileSystem.moveFile(uri, draftUri);
    // A thumbnail is derived data, and is created again when it fails to load.
    await createThumbnail(dependencies, draftUri, fileName).catch(logError);
    return {
      id: createId(),
      fileName,
      theme: 'facility',
      favourite: false,
      width,
      height,
      takenAt: image.takenAt,
    };
  });
}
