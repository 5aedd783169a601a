import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useDependencies } from '@/lib/dependencies';
import { createThemedStyles, useColors } from '@/shared/theme';

import { getPhotoUri } from '../services/photoFiles';
import { recreateThumbnail } from '../services/thumbnails';

interface ThumbnailProps {
  fileName: string;
  /** Must set the size. */
  style: StyleProp<ViewStyle>;
}

interface Recreation {
  fileName: string;
  status: 'pending' | 'succeeded' | 'failed';
}

/** Shows a photo's thumbnail, and creates it again when it fails to load. */
export function Thumbnail({ fileName, style }: ThumbnailProps): ReactElement {
  const dependencies = useDependencies();
  const styles = useStyles();
  const colors = useColors();
  const [recreation, setRecreation] = useState<Recreation | null>(null);
  // A recycled list cell keeps its state and receives another fileName.
  const status = recreation?.fileName === fileName ? recreation.status : 'unnecessary';

  useEffect(() => {
    if (status !== 'pending') return;
    const controller = new AbortController();
    const finishWith = (result: Recreation['status']): void => {
      if (!controller.signal.aborted) setRecreation({ fileName, status: result });
    };
    recreateThumbnail(dependencies, fileName, controller.signal).then(
      () => finishWith('succeeded'),
      () => finishWith('failed'),
    );
    return () => controller.abort();
  }, [dependencies, fileName, status]);

  return (
    <View style={[styles.frame, style]}>
      {status === 'failed' && <ImageOff size={24} color={colors.textSecondary} />}
      {(status === 'unnecessary' || status === 'succeeded') && (
        <Image
          testID="thumbnail"
          source={{ uri: getPhotoUri(dependencies.fileSystem, 'thumbnail', fileName) }}
          recyclingKey={fileName}
          // The disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          onError={() =>
            setRecreation({ fileName, status: status === 'succeeded' ? 'failed' : 'pending' })
          }
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
