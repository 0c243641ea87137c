import type {
  KeyValueStorage,
  SecureStorage,
} from '@/platform/keyValueStorage';

export function createMapKeyValueStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createMapSecureStorage(
  secrets = new Map<string, string>(),
): SecureStorage {
  const { getItem, setItem, removeItem } = createMapKeyValueStorage(secrets);
  return { getSecret: getItem, setSecret: setItem, deleteSecret: removeItem };
}
