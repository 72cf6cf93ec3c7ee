import { Platform } from 'react-native';
import { createBackendAuthProvider, EmailSignInSheet } from './features/account/index.ts';
import { createDevicePushProvider } from './platform/expo-push-provider.ts';
import { createBrowserFilePicker, createDeviceFilePicker } from './platform/file-picker.ts';
import { createBrowserFileSharer, createDeviceFileSharer } from './platform/file-sharer.ts';
import { createBrowserKeychain, createDeviceKeychain } from './platform/keychain.ts';
import { shareLinkInBrowser, shareLinkOnDevice } from './platform/link-sharing.ts';
import { createPhotoPicker } from './platform/photo-picker.ts';
import type { PlexTvUrls } from './platform/plex-tv-urls.ts';
import type { Services } from './platform/services.ts';
import { BrowserDateInput } from './ui/BrowserDateInput.tsx';
import { DeviceDateInput } from './ui/DeviceDateInput.tsx';

export function createProductionServices(apiUrl: string, plexTvUrls: PlexTvUrls): Services {
  const isBrowser = Platform.OS === 'web';
  const sessionKeychain = isBrowser ? createBrowserKeychain(localStorage) : createDeviceKeychain();
  return {
    apiUrl,
    plexTvUrls,
    authProvider: createBackendAuthProvider({
      apiUrl,
      keychain: sessionKeychain,
      SignInForm: EmailSignInSheet,
    }),
    pushProvider: createDevicePushProvider(),
    photoPicker: createPhotoPicker(),
    filePicker: isBrowser ? createBrowserFilePicker() : createDeviceFilePicker(),
    fileSharer: isBrowser ? createBrowserFileSharer() : createDeviceFileSharer(),
    DateInput: isBrowser ? BrowserDateInput : DeviceDateInput,
    shareLink: isBrowser ? shareLinkInBrowser : shareLinkOnDevice,
    sessionKeychain,
    credentialKeychain: isBrowser ? createBrowserKeychain(sessionStorage) : createDeviceKeychain(),
  };
}
