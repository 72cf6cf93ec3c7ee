import { createBackendAuthProvider } from '@tracker/mobile/src/features/account/index.ts';
import type { AuthProvider } from '@tracker/mobile/src/platform/auth-provider.ts';
import type { Services } from '@tracker/mobile/src/platform/services.ts';
import { LocalSignInSheet } from './LocalSignInSheet.tsx';

/** The real provider, with an account chooser instead of the e-mail and code steps. */
export function createLocalAuthProvider({ apiUrl, sessionKeychain }: Services): AuthProvider {
  return createBackendAuthProvider({
    apiUrl,
    keychain: sessionKeychain,
    SignInForm: LocalSignInSheet,
  });
}
