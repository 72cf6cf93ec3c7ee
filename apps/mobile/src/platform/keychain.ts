import * as SecureStore from 'expo-secure-store';

/** Keys may hold only ASCII letters, digits, `.`, `-` and `_`. Values stay under 2,048 bytes. */
export interface Keychain {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export function createDeviceKeychain(): Keychain {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getSecret: (key) => SecureStore.getItemAsync(key, options),
    setSecret: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteSecret: (key) => SecureStore.deleteItemAsync(key, options),
  };
}

/** A browser has no keychain, so secrets go to `storage`. */
export function createBrowserKeychain(storage: Storage): Keychain {
  return {
    getSecret: async (key) => storage.getItem(`secret.${key}`),
    setSecret: async (key, value) => storage.setItem(`secret.${key}`, value),
    deleteSecret: async (key) => storage.removeItem(`secret.${key}`),
  };
}
