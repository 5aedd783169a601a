import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '@/features/photos';
import { AppText, KIND_ICONS, Touchable } from '@/shared/components';
import { createThemedStyles, radii, spacing, useColors } from '@/shared/theme';

import { getAlbumName } from '../services/getAlbumName';
import type { AlbumSummary } from '../types';

const ALBUM_ICONS = {
  food: Soup,
  scenery: MountainSnow,
  facility: KIND_ICONS.onsen,
  favourites: Heart,
};

export function AlbumTile({
  album: { albumId, photoCount, coverFileName },
}: {
  album: AlbumSummary;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const colors = useColors();
  const Icon = ALBUM_ICONS[albumId];

  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/album/[albumId]', params: { albumId } })}
      style={styles.tile}
    >
      {coverFileName === null ? (
        <View style={styles.cover}>
          <Icon size={48} color={colors.textSecondary} strokeWidth={1.2} />
        </View>
      ) : (
        <Thumbnail fileName={coverFileName} style={styles.cover} />
      )}
      <AppText variant="bodyStrong">{getAlbumName(albumId, t)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('common.photoCount', { count: photoCount })}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: '48%' },
  cover: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
