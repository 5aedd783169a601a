import { Platform } from 'react-native';
import {
  BEST_SPEED,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type { ZipArchive } from '@/lib/dependencies';

import { toFilePath } from './fileUri';

// Deflating JPEG data is slow and saves nothing. At level 0, however, iOS writes stored entries
// with a data descriptor, which streaming zip readers cannot extract.
const COMPRESSION_LEVEL = Platform.OS === 'android' ? NO_COMPRESSION : BEST_SPEED;

export const zipArchive: ZipArchive = {
  async createArchive(sourceUris, targetUri) {
    await zip(sourceUris.map(toFilePath), toFilePath(targetUri), COMPRESSION_LEVEL);
  },

  async listEntries(archiveUri) {
    return listContents(toFilePath(archiveUri));
  },

  async extractArchive(archiveUri, targetDirectoryUri, onProgress) {
    // The library emits an event for each entry, and resets the progress to 0 after a failure.
    let reportedPercent = 0;
    const subscription = subscribe(({ progress }) => {
      const percent = Math.floor(progress * 100);
      if (percent > reportedPercent) {
        reportedPercent = percent;
        onProgress(percent / 100);
      }
    });
    try {
      await unzip(toFilePath(archiveUri), toFilePath(targetDirectoryUri));
    } finally {
      subscription.remove();
    }
  },
};
