import type { Coordinate } from '../geo';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

/** Foreground location only. */
export interface LocationProvider {
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  /** Prompts when the system still allows it; otherwise resolves with the current permission. */
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout and may never settle. */
  getCurrentPosition(): Promise<Coordinate>;
  /** Returns null when no position is newer than `maxAgeMs`. */
  getLastKnownPosition(maxAgeMs: number): Promise<Coordinate | null>;
}

/** Shaped for useSyncExternalStore. An unknown connection state counts as online. */
export interface NetworkMonitor {
  isOffline: () => boolean;
  subscribe: (onChange: () => void) => () => void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DialogService {
  /** Resolves false when the dialog is cancelled or dismissed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
