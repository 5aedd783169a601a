import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/lib/dependencies';
import { joinUri } from '@/lib/joinUri';

import { fileSystem } from './fileSystem';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // The library leaves its partial copy behind when the disk fills up.
    await fileSystem.deleteDirectory(joinUri(fileSystem.cacheDirectoryUri, 'DocumentPicker'));
    // Providers disagree on the MIME type of a zip archive, so a filter would hide valid backups.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0]?.uri ?? null;
  },
};
