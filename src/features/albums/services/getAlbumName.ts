import type { TFunction } from 'i18next';

import type { AlbumId } from '../types';

export function getAlbumName(albumId: AlbumId, t: TFunction): string {
  return albumId === 'favourites' ? t('albums.favourites') : t(`photos.themes.${albumId}`);
}
