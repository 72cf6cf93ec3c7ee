import { debounce, noop } from 'es-toolkit';
import { createElement, type ComponentType, type ReactElement } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import type { AuthProvider, AuthUser, SignInResult } from '../../../platform/auth-provider.ts';
import type { Keychain } from '../../../platform/keychain.ts';
import { createSignInClient, type SignInClient } from './sign-in-client.ts';
import { enqueueTokenRevocation, revokeQueuedTokens } from './token-revocation.ts';

export const USER_KEYCHAIN_KEY = 'user';
const REVOCATION_RETRY_DELAY_MS = 30_000;

const storedUserSchema = z.object({ id: z.string(), email: z.string(), token: z.string() });

export interface SignInFormProps {
  client: SignInClient;
  /** Null cancels the sign-in. */
  onFinish: (result: SignInResult | null) => void;
}

interface BackendAuthOptions {
  apiUrl: string;
  keychain: Keychain;
  /** Obtains an address and its code, and submits them through `client`. */
  SignInForm: ComponentType<SignInFormProps>;
  revocationRetryDelayMs?: number;
}

export function createBackendAuthProvider({
  apiUrl,
  keychain,
  SignInForm,
  revocationRetryDelayMs = REVOCATION_RETRY_DELAY_MS,
}: BackendAuthOptions): AuthProvider {
  const client = createSignInClient(apiUrl);
  const scheduleRevocationRetry = debounce(startTokenRevocation, revocationRetryDelayMs);
  const usePromptStore = create<{ onFinish: SignInFormProps['onFinish'] | null }>(() => ({
    onFinish: null,
  }));

  function SignInPrompt(): ReactElement | null {
    const { onFinish } = usePromptStore();
    return onFinish && createElement(SignInForm, { client, onFinish });
  }

  async function readStoredUser(): Promise<AuthUser | null> {
    try {
      const json = await keychain.getSecret(USER_KEYCHAIN_KEY);
      return json === null ? null : storedUserSchema.parse(JSON.parse(json));
    } catch {
      // Android cannot decrypt a value that was restored from another device's backup.
      return null;
    }
  }

  async function revokeTokens(): Promise<void> {
    const isQueueEmpty = await revokeQueuedTokens(keychain, apiUrl);
    if (!isQueueEmpty) scheduleRevocationRetry();
  }

  /** Never delays or fails its caller. */
  function startTokenRevocation(): void {
    revokeTokens().catch(noop);
  }

  return {
    SignInPrompt,
    async signIn() {
      const result = await new Promise<SignInResult | null>((resolve) => {
        usePromptStore.setState({ onFinish: resolve });
      });
      usePromptStore.setState({ onFinish: null });
      if (result) await keychain.setSecret(USER_KEYCHAIN_KEY, JSON.stringify(result.user));
      return result;
    },
    async signOut() {
      const user = await readStoredUser();
      await keychain.deleteSecret(USER_KEYCHAIN_KEY);
      if (user) await enqueueTokenRevocation(keychain, user.token);
      startTokenRevocation();
    },
    currentUser() {
      startTokenRevocation();
      return readStoredUser();
    },
  };
}
