import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { FavouriteMark, FullPhoto, type Photo, Thumbnail } from '@/features/photos';
import { Touchable } from '@/shared/components';
import { radii, spacing } from '@/shared/theme';

/** The part of the next photo that stays visible, to show that the strip scrolls. */
const NEXT_PHOTO_WIDTH = 24;

export function PhotoStrip({ photos }: { photos: Photo[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const pageWidth = useSafeAreaFrame().width - 2 * spacing.page;
  const width = photos.length === 1 ? pageWidth : pageWidth - NEXT_PHOTO_WIDTH;

  return (
    <FlatList
      horizontal
      data={photos}
      initialNumToRender={2}
      windowSize={3}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: photo, index }) => (
        <Touchable
          aria-label={t('photos.position', { position: index + 1, total: photos.length })}
          onPress={() =>
            router.navigate({
              pathname: '/viewer',
              params: { recordId: photo.recordId, photoId: photo.id },
            })
          }
          style={[styles.photo, { width, height: pageWidth * 0.7 }]}
        >
          <Thumbnail fileName={photo.fileName} style={StyleSheet.absoluteFill} />
          <FullPhoto fileName={photo.fileName} style={StyleSheet.absoluteFill} />
          {photo.favourite && <FavouriteMark />}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginTop: spacing.xs, marginHorizontal: -spacing.page },
  content: { paddingLeft: spacing.page, paddingRight: spacing.page - spacing.sm },
  photo: { marginRight: spacing.sm, overflow: 'hidden', borderRadius: radii.md },
});
