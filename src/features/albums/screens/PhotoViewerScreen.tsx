import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankPage, Button, EmptyState, QueryContent } from '@/shared/components';
import { ColorSchemeOverride } from '@/shared/theme';

import { PhotoViewer } from '../components/PhotoViewer';
import { usePhotos } from '../hooks/albumQueryHooks';
import type { PhotoCollection } from '../types';

interface PhotoViewerScreenProps {
  collection: PhotoCollection;
  initialPhotoId: string;
}

export function PhotoViewerScreen({
  collection,
  initialPhotoId,
}: PhotoViewerScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isFocused = useIsFocused();
  const { query, loadNextPage } = usePhotos(collection);

  function openRecord(id: string): void {
    // A record's photos are opened from its Detail screen, which is directly beneath the viewer.
    if ('recordId' in collection) router.back();
    else router.navigate({ pathname: '/records/[id]', params: { id } });
  }

  return (
    <ColorSchemeOverride value="dark">
      {isFocused && <StatusBar style="light" />}
      <BlankPage>
        <QueryContent query={query}>
          {(photos) =>
            photos.length > 0 ? (
              <PhotoViewer
                photos={photos}
                initialPhotoId={initialPhotoId}
                onApproachEnd={loadNextPage}
                onOpenRecord={openRecord}
                onClose={router.back}
              />
            ) : (
              <EmptyState drawing="photo" title={t('albums.empty.title')}>
                <Button variant="outlined" label={t('common.close')} onPress={router.back} />
              </EmptyState>
            )
          }
        </QueryContent>
      </BlankPage>
    </ColorSchemeOverride>
  );
}
