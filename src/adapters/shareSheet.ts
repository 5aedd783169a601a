import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/lib/dependencies';

export const shareSheet: ShareSheet = {
  // iOS ignores mimeType and derives the type from the file extension.
  async shareFile(uri, mimeType) {
    await shareAsync(uri, { mimeType });
  },
};
