import type { KeyValueStore } from '@/lib/dependencies';

export function createMemoryKeyValueStore(items = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
  };
}
