import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/lib/dependencies';

export function useIsOffline(): boolean {
  const { networkMonitor } = useDependencies();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOffline);
}
