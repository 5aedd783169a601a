import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchive } from '@/lib/dependencies';

import { toFilePath } from './fileUri';

export const zipArchive: ZipArchive = {
  async createArchive(sourceUris, targetUri) {
    await zip(sourceUris.map(toFilePath), toFilePath(targetUri), BEST_SPEED);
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
