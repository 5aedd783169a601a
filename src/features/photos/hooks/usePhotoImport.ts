import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { type PickedImage, useDependencies } from '@/lib/dependencies';
import { logError } from '@/lib/logError';

import { importPhoto } from '../services/importPhoto';
import type { DraftPhoto } from '../types';

const MUTATION_KEY = ['photoImport'];

export type PhotoSource = 'library' | 'camera';

export type PhotoImportFailure =
  | { reason: 'libraryDenied' | 'cameraDenied' | 'cameraUnavailable' | 'pickerFailed' }
  | { reason: 'unreadable'; failedCount: number };

interface PhotoImport {
  startImport: (source: PhotoSource) => void;
  /** `position` counts from 1. Null unless photos are being resized. */
  progress: { position: number; total: number } | null;
  failure: PhotoImportFailure | null;
}

/** Calls `onImport` after each photo, so that the draft holds it before the next one starts. */
export function usePhotoImport(
  maxCount: number,
  onImport: (photo: DraftPhoto) => void,
): PhotoImport {
  const dependencies = useDependencies();
  const { imagePicker } = dependencies;
  const [progress, setProgress] = useState<PhotoImport['progress']>(null);

  async function importImages(images: PickedImage[]): Promise<PhotoImportFailure | null> {
    let failedCount = 0;
    for (const [index, image] of images.entries()) {
      setProgress({ position: index + 1, total: images.length });
      const photo = await importPhoto(dependencies, image).catch(logError);
      if (photo) onImport(photo);
      else failedCount += 1;
    }
    setProgress(null);
    await imagePicker.deleteTemporaryFiles(images).catch(logError);
    return failedCount > 0 ? { reason: 'unreadable', failedCount } : null;
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (source: PhotoSource): Promise<PhotoImportFailure | null> => {
      const result = await (source === 'library'
        ? imagePicker.pickFromLibrary(maxCount)
        : imagePicker.captureWithCamera());
      switch (result.status) {
        case 'picked':
          return importImages(result.images);
        case 'cancelled':
          return null;
        case 'permissionDenied':
          return { reason: `${source}Denied` };
        case 'cameraUnavailable':
          return { reason: 'cameraUnavailable' };
      }
    },
  });

  return {
    startImport: mutation.mutate,
    progress,
    failure: mutation.isError ? { reason: 'pickerFailed' } : (mutation.data ?? null),
  };
}

export function useIsImportingPhotos(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
