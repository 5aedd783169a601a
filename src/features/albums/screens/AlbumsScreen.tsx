import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, QueryContent, ScrollScreen, TabScreen } from '@/shared/components';
import { spacing } from '@/shared/theme';

import { AlbumTile } from '../components/AlbumTile';
import { useAlbumSummaries } from '../hooks/albumQueryHooks';

export function AlbumsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.albums')}>
      <QueryContent query={useAlbumSummaries()}>
        {(albums) => (
          <ScrollScreen>
            <AppText variant="caption" color="textSecondary">
              {t('albums.introduction')}
            </AppText>
            <View style={styles.grid}>
              {albums.map((album) => (
                <AlbumTile key={album.albumId} album={album} />
              ))}
            </View>
          </ScrollScreen>
        )}
      </QueryContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xl,
    marginTop: spacing.page,
  },
});
