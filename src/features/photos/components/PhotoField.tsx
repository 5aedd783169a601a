import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { AppText, Button, ButtonRow, FormField, ProgressBar, Touchable } from '@/shared/components';
import { radii, spacing } from '@/shared/theme';

import { type PhotoSource, useIsImportingPhotos, usePhotoImport } from '../hooks/usePhotoImport';
import { MAX_PHOTOS_PER_RECORD } from '../schema';
import type { DraftPhoto } from '../types';
import { FavouriteMark } from './FavouriteMark';
import { PhotoImportNotice } from './PhotoImportNotice';
import { PhotoOptionsSheet } from './PhotoOptionsSheet';
import { Thumbnail } from './Thumbnail';

const TILE_SIZE = 100;
const SOURCE_ICONS = { library: Images, camera: Camera };

/** The part of the enclosing form that this field reads and writes. */
interface PhotoForm {
  photos: DraftPhoto[];
}

export function PhotoField(): ReactElement {
  const { t } = useTranslation();
  const { getValues } = useFormContext<PhotoForm>();
  const { value: photos, onChange } = useController<PhotoForm, 'photos'>({ name: 'photos' }).field;
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const selectedPhoto = photos.find((photo) => photo.id === selectedPhotoId);
  const remainingCount = MAX_PHOTOS_PER_RECORD - photos.length;
  const isImporting = useIsImportingPhotos();
  // getValues, because `photos` is stale by the time the second image has been imported.
  const { startImport, progress, failure } = usePhotoImport(remainingCount, (photo) =>
    onChange([...getValues('photos'), photo]),
  );

  function renderSourceButton(source: PhotoSource): ReactElement {
    return (
      <Button
        variant="outlined"
        icon={SOURCE_ICONS[source]}
        label={t(`photos.sources.${source}`)}
        isDisabled={remainingCount === 0 || isImporting}
        onPress={() => {
          Keyboard.dismiss();
          startImport(source);
        }}
      />
    );
  }

  return (
    <FormField label={t('photos.fieldLabel', { used: photos.length, max: MAX_PHOTOS_PER_RECORD })}>
      {photos.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('photos.position', { position: index + 1, total: photos.length })}
              accessibilityHint={t('photos.editHint')}
              onPress={() => setSelectedPhotoId(photo.id)}
              style={styles.tile}
            >
              <Thumbnail fileName={photo.fileName} style={styles.thumbnail} />
              {photo.favourite && <FavouriteMark />}
              <AppText variant="caption" numberOfLines={1}>
                {t(`photos.themes.${photo.theme}`)}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      )}
      {photos.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('photos.editHint')}
        </AppText>
      )}
      {progress && (
        <ProgressBar
          label={t('photos.progress', progress)}
          fraction={(progress.position - 1) / progress.total}
        />
      )}
      <ButtonRow>
        {renderSourceButton('library')}
        {renderSourceButton('camera')}
      </ButtonRow>
      {failure && <PhotoImportNotice failure={failure} />}
      {selectedPhoto && (
        <PhotoOptionsSheet
          photo={selectedPhoto}
          photos={photos}
          onChange={onChange}
          onClose={() => setSelectedPhotoId(null)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.page },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
  tile: { width: TILE_SIZE, gap: spacing.xs },
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.sm },
});
