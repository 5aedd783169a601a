import { FlashList } from '@shopify/flash-list';
import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Thumbnail } from '@/features/photos';
import { Button, EmptyState, QueryContent, Touchable } from '@/shared/components';
import { formatDate, useLanguage } from '@/shared/i18n';

import { usePhotos } from '../hooks/albumQueryHooks';
import { getAlbumName } from '../services/getAlbumName';
import type { AlbumId, AlbumPhoto } from '../types';

export function AlbumGridScreen({ albumId }: { albumId: AlbumId }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { query, loadNextPage } = usePhotos({ albumId });

  function renderCell({ item: photo }: { item: AlbumPhoto }): ReactElement {
    return (
      <Touchable
        aria-label={`${photo.recordName}, ${formatDate(photo.visitedAt, language)}`}
        onPress={() =>
          router.navigate({ pathname: '/viewer', params: { albumId, photoId: photo.id } })
        }
        style={styles.cell}
      >
        <Thumbnail fileName={photo.fileName} style={styles.thumbnail} />
      </Touchable>
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: getAlbumName(albumId, t) }} />
      <QueryContent query={query}>
        {(photos) =>
          photos.length > 0 ? (
            <FlashList
              testID="album-grid"
              data={photos}
              numColumns={3}
              keyExtractor={(photo) => photo.id}
              renderItem={renderCell}
              onEndReached={loadNextPage}
              onEndReachedThreshold={1}
              contentContainerStyle={{ paddingHorizontal: 2, paddingBottom: insets.bottom }}
            />
          ) : (
            <EmptyState
              drawing="photo"
              title={t('albums.empty.title')}
              message={
                albumId === 'favourites' ? t('albums.empty.favourites') : t('albums.empty.theme')
              }
            >
              <Button
                variant="outlined"
                label={t('albums.empty.action')}
                onPress={() => router.dismissTo('/')}
              />
            </EmptyState>
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, padding: 2 },
  thumbnail: { flex: 1, borderRadius: 6 },
});
