import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { photoCollectionSchema } from '@/features/albums/schema';
import { PhotoViewerScreen } from '@/features/albums/screens/PhotoViewerScreen';

export default function PhotoViewerRoute(): ReactElement {
  const parameters = useLocalSearchParams<{ photoId: string }>();
  const collection = photoCollectionSchema.safeParse(parameters).data;
  if (collection === undefined) return <Redirect href="/albums" />;
  return <PhotoViewerScreen collection={collection} initialPhotoId={parameters.photoId} />;
}
