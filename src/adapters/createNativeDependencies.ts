import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { createDatabase } from '@/lib/database/createDatabase';
import type { AppDependencies } from '@/lib/dependencies';
import { createHttpPlaceSearch } from '@/lib/placeSearch/createHttpPlaceSearch';

import { captureView } from './captureView';
import { dialogService } from './dialogService';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { GoogleMap } from './GoogleMap';
import { createImagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { locationProvider } from './locationProvider';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetworkMonitor } from './networkMonitor';
import { shareSheet } from './shareSheet';
import { sqliteDriver } from './sqliteDriver';
import { zipArchive } from './zipArchive';

export function createNativeDependencies(): AppDependencies {
  const hasMapKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
  return {
    database: createDatabase(sqliteDriver),
    keyValueStore: AsyncStorage,
    fileSystem,
    imagePicker: createImagePicker(),
    imageResizer,
    zipArchive,
    documentPicker,
    shareSheet,
    locationProvider,
    networkMonitor: createNetworkMonitor(),
    dialogService,
    openSystemSettings: () => Linking.openSettings(),
    captureView,
    placeSearch: createHttpPlaceSearch(process.env.EXPO_PUBLIC_PLACE_SEARCH_URL ?? ''),
    BaseMap: hasMapKey ? GoogleMap : null,
    DatePicker: NativeDatePicker,
  };
}
