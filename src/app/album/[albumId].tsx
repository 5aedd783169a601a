import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { albumIdSchema } from '@/features/albums/schema';
import { AlbumGridScreen } from '@/features/albums/screens/AlbumGridScreen';

export default function AlbumRoute(): ReactElement {
  const albumId = albumIdSchema.safeParse(useLocalSearchParams().albumId).data;
  return albumId ? <AlbumGridScreen albumId={albumId} /> : <Redirect href="/albums" />;
}
