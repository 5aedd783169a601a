import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useDependencies } from '@/lib/dependencies';

import { getPhotoUri } from '../services/photoFiles';

interface FullPhotoProps extends Pick<ImageProps, 'style' | 'allowDownscaling'> {
  fileName: string;
}

/** A committed photo at its stored resolution. Lists and grids use Thumbnail instead. */
export function FullPhoto({ fileName, ...imageProps }: FullPhotoProps): ReactElement {
  const { fileSystem } = useDependencies();
  return (
    <Image
      testID="full-photo"
      source={{ uri: getPhotoUri(fileSystem, 'committed', fileName) }}
      recyclingKey={fileName}
      cachePolicy="memory"
      {...imageProps}
    />
  );
}
