import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { FullPhoto } from '@/features/photos';
import { AppText, Button, IconButton, MeasuredView } from '@/shared/components';
import { formatDate, useLanguage } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import type { AlbumPhoto } from '../types';

const PRELOAD_DISTANCE = 5;
const CLOSE_PULL_DISTANCE = 80;

interface PhotoViewerProps {
  photos: AlbumPhoto[];
  initialPhotoId: string;
  onApproachEnd: () => void;
  onOpenRecord: (recordId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  initialPhotoId,
  onApproachEnd,
  onOpenRecord,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(({ id }) => id === initialPhotoId),
    ),
  );
  // `released` stays true on every frame of the animation that follows a pull.
  const isClosing = useSharedValue(false);
  const lastIndex = photos.length - 1;
  const photo = photos[index];

  // The list changes when the user opens a record from here and edits it. Gallery reads its index
  // at mount only, so a new key keeps it on the same photo.
  const [gallery, setGallery] = useState({ photos, key: 0 });
  if (gallery.photos !== photos) {
    const movedIndex = photos.findIndex(({ id }) => id === gallery.photos[index]?.id);
    setIndex(movedIndex === -1 ? Math.min(index, lastIndex) : movedIndex);
    setGallery({ photos, key: movedIndex === index ? gallery.key : gallery.key + 1 });
  }

  useEffect(() => {
    if (index >= lastIndex - PRELOAD_DISTANCE) onApproachEnd();
  }, [index, lastIndex, onApproachEnd]);

  function showPhoto(newIndex: number): void {
    setIndex(newIndex);
    galleryRef.current?.setIndex(newIndex);
  }

  return (
    <>
      <View style={styles.header}>
        <View accessible aria-live="polite" style={styles.fill}>
          <AppText variant="heading" numberOfLines={1}>
            {photo?.recordName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {photo && formatDate(photo.visitedAt, language, 'full')}
          </AppText>
        </View>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <MeasuredView testID="photo-pager" style={styles.fill}>
        {(size) => (
          <Gallery
            key={gallery.key}
            ref={galleryRef}
            data={photos}
            initialIndex={index}
            windowSize={3}
            maxScale={5}
            keyExtractor={({ id }) => id}
            renderItem={({ fileName, width, height }) => (
              <FullPhoto
                fileName={fileName}
                allowDownscaling={false}
                style={fitContainer(width / height, size)}
              />
            )}
            // Gallery keeps the first function that it receives here, so it must be a stable one.
            onIndexChange={setIndex}
            onVerticalPull={({ translateY, released }) => {
              'worklet';
              if (released && translateY > CLOSE_PULL_DISTANCE && !isClosing.get()) {
                isClosing.set(true);
                scheduleOnRN(onClose);
              }
            }}
          />
        )}
      </MeasuredView>
      <View style={styles.footer}>
        <IconButton
          icon={ChevronLeft}
          label={t('albums.previous')}
          isDisabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <Button
          variant="outlined"
          label={t('albums.goToRecord')}
          onPress={() => photo && onOpenRecord(photo.recordId)}
          style={styles.fill}
        />
        <IconButton
          icon={ChevronRight}
          label={t('albums.next')}
          isDisabled={index >= lastIndex}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
});
