import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Heart from 'lucide-react-native/icons/heart';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Chip, ChipGrid, FormField, Sheet } from '@/shared/components';
import { radii } from '@/shared/theme';

import { photoThemeSchema } from '../schema';
import type { DraftPhoto } from '../types';
import { Thumbnail } from './Thumbnail';

interface PhotoOptionsSheetProps {
  /** An element of `photos`. */
  photo: DraftPhoto;
  photos: DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
  onClose: () => void;
}

export function PhotoOptionsSheet({
  photo,
  photos,
  onChange,
  onClose,
}: PhotoOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const index = photos.indexOf(photo);
  const otherPhotos = photos.filter((other) => other !== photo);

  function putPhoto(newPhoto: DraftPhoto, newIndex: number): void {
    onChange([...otherPhotos.slice(0, newIndex), newPhoto, ...otherPhotos.slice(newIndex)]);
  }

  return (
    <Sheet
      title={t('photos.position', { position: index + 1, total: photos.length })}
      onClose={onClose}
    >
      <Thumbnail fileName={photo.fileName} style={styles.preview} />
      <FormField label={t('photos.album')}>
        <ChipGrid>
          {photoThemeSchema.options.map((theme) => (
            <Chip
              key={theme}
              role="radio"
              label={t(`photos.themes.${theme}`)}
              isSelected={theme === photo.theme}
              onPress={() => putPhoto({ ...photo, theme }, index)}
            />
          ))}
          <Chip
            role="checkbox"
            icon={Heart}
            label={t('photos.favourite')}
            isSelected={photo.favourite}
            onPress={() => putPhoto({ ...photo, favourite: !photo.favourite }, index)}
          />
        </ChipGrid>
      </FormField>
      {photos.length > 1 && (
        <ButtonRow>
          <Button
            variant="outlined"
            icon={ArrowLeft}
            label={t('photos.moveEarlier')}
            isDisabled={index === 0}
            onPress={() => putPhoto(photo, index - 1)}
          />
          <Button
            variant="outlined"
            icon={ArrowRight}
            label={t('photos.moveLater')}
            isDisabled={index === photos.length - 1}
            onPress={() => putPhoto(photo, index + 1)}
          />
        </ButtonRow>
      )}
      <Button label={t('common.done')} onPress={onClose} />
      <Button
        variant="destructive"
        icon={Trash}
        label={t('photos.remove')}
        onPress={() => onChange(otherPhotos)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: 200, height: 150, borderRadius: radii.md },
});
