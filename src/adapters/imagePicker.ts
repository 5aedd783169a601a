import { Paths } from 'expo-file-system';
import {
  cleanSingle,
  type Image,
  openCamera,
  openPicker,
  type PickerErrorCode,
} from 'react-native-image-crop-picker';
import { z } from 'zod';

import type { ImagePicker, ImagePickResult } from '@/lib/dependencies';

import { toFilePath, toFileUri } from './fileUri';

// No size limit is passed, because both platforms would apply it on the UI thread.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  includeExif: true,
  compressImageQuality: 1,
  // The iOS default is an untranslated "Processing assets..." under the spinner.
  loadingLabelText: '',
} as const;

const RESULTS_BY_ERROR_CODE: Partial<Record<PickerErrorCode, ImagePickResult>> = {
  E_PICKER_CANCELLED: { status: 'cancelled' },
  E_NO_LIBRARY_PERMISSION: { status: 'permissionDenied' },
  E_NO_CAMERA_PERMISSION: { status: 'permissionDenied' },
  E_CAMERA_IS_NOT_AVAILABLE: { status: 'cameraUnavailable' },
  E_CANNOT_LAUNCH_CAMERA: { status: 'cameraUnavailable' },
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: { status: 'cameraUnavailable' },
};

/** Parses EXIF's `YYYY:MM:DD HH:MM:SS`, which has no UTC offset, in the device's time zone. */
const exifTimestampSchema = z
  .string()
  .transform((text) => text.replace(/^(\d{4}):(\d{2}):(\d{2}) /, '$1-$2-$3T'))
  .pipe(z.iso.datetime({ local: true }))
  .transform((localTimestamp) => new Date(localTimestamp).toISOString());

/** `creationDate` is set by the iOS library, `{Exif}` by the iOS camera, flat tags by Android. */
function readTakenAt({ creationDate, exif }: Image): string | null {
  if (creationDate) return new Date(Number(creationDate) * 1000).toISOString();
  const timestamp = exif?.['{Exif}']?.DateTimeOriginal ?? exif?.DateTimeDigitized ?? exif?.DateTime;
  return exifTimestampSchema.safeParse(timestamp).data ?? null;
}

/**
 * The parent of the document directory is named after the container on iOS, and after the package
 * on Android, where the app's external directories contain that name too.
 */
function isInsideAppStorage(path: string): boolean {
  return path.includes(`/${Paths.document.parentDirectory.name}/`);
}

export function createImagePicker(): ImagePicker {
  let isOpen = false;

  async function pickImages(presentPicker: () => Promise<Image[]>): Promise<ImagePickResult> {
    // A second native call would replace the pending promise, which would then never settle.
    if (isOpen) return { status: 'cancelled' };
    isOpen = true;
    try {
      const images = (await presentPicker()).map((image) => ({
        uri: toFileUri(image.path),
        takenAt: readTakenAt(image),
      }));
      return { status: 'picked', images };
    } catch (error) {
      const result = RESULTS_BY_ERROR_CODE[(error as { code: PickerErrorCode }).code];
      if (result === undefined) throw error;
      return result;
    } finally {
      isOpen = false;
    }
  }

  return {
    pickFromLibrary(maxCount) {
      return pickImages(async () => {
        const images = await openPicker({ ...PHOTO_OPTIONS, multiple: true, maxFiles: maxCount });
        // Without the system photo picker, Android opens a file picker that ignores maxFiles.
        return images.slice(0, maxCount);
      });
    },

    captureWithCamera() {
      return pickImages(async () => [await openCamera(PHOTO_OPTIONS)]);
    },

    async deleteTemporaryFiles(images) {
      // Android 9 and older return the gallery original, and cleanSingle deletes any path.
      const paths = images.map(({ uri }) => toFilePath(uri)).filter(isInsideAppStorage);
      // cleanSingle rejects for a file that the system has already deleted.
      await Promise.allSettled(paths.map((path) => cleanSingle(path)));
    },
  };
}
