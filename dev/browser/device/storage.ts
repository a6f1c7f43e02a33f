import type { Keychain, KeyValueStorage } from '#shared/device';

function createPrefixedStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export function createStorage(namespace: string): KeyValueStorage {
  return createPrefixedStorage(`afterglow-dev:${namespace}:storage:`);
}

export function createKeychain(namespace: string): Keychain {
  const secrets = createPrefixedStorage(`afterglow-dev:${namespace}:keychain:`);
  return {
    getSecret: secrets.getItem,
    setSecret: secrets.setItem,
    removeSecret: secrets.removeItem,
  };
}
