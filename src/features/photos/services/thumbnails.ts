import type { AppDependencies, ResizeOptions } from '@/lib/dependencies';

import { getPhotoUri, runWithPhotoFileLock } from './photoFiles';

const THUMBNAIL_OPTIONS: ResizeOptions = { maxLongEdge: 384, quality: 0.8 };

export type ImageDependencies = Pick<AppDependencies, 'fileSystem' | 'imageResizer'>;

export async function createThumbnail(
  { fileSystem, imageResizer }: ImageDependencies,
  sourceUri: string,
  fileName: string,
): Promise<void> {
  const thumbnail = await imageResizer.resizeImage(sourceUri, THUMBNAIL_OPTIONS);
  const targetUri = getPhotoUri(fileSystem, 'thumbnail', fileName);
  await fileSystem.deleteFile(targetUri);
  await fileSystem.moveFile(thumbnail.uri, targetUri);
}

/** Replaces a missing or unreadable thumbnail, unless `signal` is aborted while it waits its turn. */
export function recreateThumbnail(
  dependencies: ImageDependencies,
  fileName: string,
  signal: AbortSignal,
): Promise<void> {
  const { fileSystem } = dependencies;
  return runWithPhotoFileLock(fileSystem, async () => {
    if (signal.aborted) return;
    const committedUri = getPhotoUri(fileSystem, 'committed', fileName);
    const isCommitted = await fileSystem.fileExists(committedUri);
    await createThumbnail(
      dependencies,
      isCommitted ? committedUri : getPhotoUri(fileSystem, 'draft', fileName),
      fileName,
    );
  });
}
