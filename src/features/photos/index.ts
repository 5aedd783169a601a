export { FavouriteMark } from './components/FavouriteMark';
export { FullPhoto } from './components/FullPhoto';
export { PhotoField } from './components/PhotoField';
export { Thumbnail } from './components/Thumbnail';
export { useIsImportingPhotos } from './hooks/usePhotoImport';
export { draftPhotoSchema, MAX_PHOTOS_PER_RECORD, photoSchema, photoThemeSchema } from './schema';
export {
  createPhotoDirectories,
  createPhotoFileName,
  deletePhotoFiles,
  getJournalDirectoryUri,
  getPhotoDirectoryUri,
  getPhotoUri,
  type PhotoDirectory,
  runWithPhotoFileLock,
} from './services/photoFiles';
export type { Photo, PhotoTheme } from './types';
