import type { KeyValueStorage } from '@/db/types';

export function createMemoryStorage(initial: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(initial));
  const read = (key: string): string | null => values.get(key) ?? null;

  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    setItem: async (key, value) => void values.set(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
