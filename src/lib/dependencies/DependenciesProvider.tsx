import { type ComponentType, createContext, type ReactElement, type ReactNode, use } from 'react';

import type { DialogService, KeyValueStore, LocationProvider, NetworkMonitor } from './device';
import type { DocumentPicker, FileSystem, ShareSheet, ZipArchive } from './files';
import type { CaptureView, ImagePicker, ImageResizer } from './images';
import type { BaseMapProps, DatePickerProps } from './views';
import type { Database } from '../database/types';
import type { PlaceSearch } from '../placeSearch/contract';

/** Everything that reaches native code or the network. An entry point builds it. */
export interface AppDependencies {
  database: Database;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  zipArchive: ZipArchive;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  dialogService: DialogService;
  openSystemSettings: () => Promise<void>;
  captureView: CaptureView;
  placeSearch: PlaceSearch;
  /** Null when the build has no map key for this platform. */
  BaseMap: ComponentType<BaseMapProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
}

const DependenciesContext = createContext<AppDependencies | null>(null);

interface DependenciesProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function DependenciesProvider({
  dependencies,
  children,
}: DependenciesProviderProps): ReactElement {
  return <DependenciesContext value={dependencies}>{children}</DependenciesContext>;
}

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) {
    throw new Error('useDependencies was called outside DependenciesProvider');
  }
  return dependencies;
}
