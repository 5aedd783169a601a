import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/lib/dependencies';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers disagree on the MIME type of a zip archive, so a filter would hide valid backups.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0]?.uri ?? null;
  },
};
