import type { NetworkMonitor } from '@/lib/dependencies';

interface FakeNetworkMonitor extends NetworkMonitor {
  setOffline: (isOffline: boolean) => void;
}

export function createFakeNetworkMonitor(isInitiallyOffline: boolean): FakeNetworkMonitor {
  const listeners = new Set<() => void>();
  let isOffline = isInitiallyOffline;
  return {
    isOffline: () => isOffline,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOffline: (value) => {
      isOffline = value;
      listeners.forEach((listener) => listener());
    },
  };
}
