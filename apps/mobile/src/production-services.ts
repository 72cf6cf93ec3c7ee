import { Platform } from 'react-native';
import { createBrowserKeychain, createDeviceKeychain } from './platform/keychain.ts';
import type { Services } from './platform/services.ts';

export function createProductionServices(apiUrl: string): Services {
  const isBrowser = Platform.OS === 'web';
  return {
    apiUrl,
    sessionKeychain: isBrowser ? createBrowserKeychain(localStorage) : createDeviceKeychain(),
    credentialKeychain: isBrowser ? createBrowserKeychain(sessionStorage) : createDeviceKeychain(),
  };
}
