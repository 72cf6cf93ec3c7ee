import type { ComponentType } from 'react';
import type { AuthProvider } from './auth-provider.ts';
import type { DateInputProps } from './date-input.ts';
import type { FilePicker } from './file-picker.ts';
import type { FileSharer } from './file-sharer.ts';
import type { Keychain } from './keychain.ts';
import type { LinkSharer } from './link-sharing.ts';
import type { PhotoPicker } from './photo-picker.ts';
import type { PlexTvUrls } from './plex-tv-urls.ts';
import type { PushProvider } from './push-provider.ts';
import { createRequiredContext } from './required-context.ts';

/** What an entry point hands to the app: everything that differs by platform, or in development. */
export interface Services {
  /** The backend's origin, without a trailing slash. */
  apiUrl: string;
  plexTvUrls: PlexTvUrls;
  authProvider: AuthProvider;
  pushProvider: PushProvider;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  DateInput: ComponentType<DateInputProps>;
  shareLink: LinkSharer;
  sessionKeychain: Keychain;
  /** Holds media-server credentials. In a browser they last as long as the tab. */
  credentialKeychain: Keychain;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
