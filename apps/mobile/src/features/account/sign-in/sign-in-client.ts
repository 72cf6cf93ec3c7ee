import {
  createSessionRoute,
  requestSignInCodeRoute,
  SIGN_IN_UNAVAILABLE_MESSAGE,
} from '@tracker/core/account';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@tracker/core/common';
import { createApiClient } from '../../../platform/api-client.ts';
import type { SignInResult } from '../../../platform/auth-provider.ts';

export interface SignInClient {
  requestCode(email: string): Promise<void>;
  submitCode(email: string, code: string): Promise<SignInResult>;
}

export function createSignInClient(apiUrl: string): SignInClient {
  const api = createApiClient({ baseUrl: apiUrl });
  return {
    async requestCode(email) {
      await api.callRoute(requestSignInCodeRoute, { body: { email } });
    },
    async submitCode(email, code) {
      const reply = await api.callRoute(createSessionRoute, { body: { email, code } });
      return { user: { id: reply.user_id, email, token: reply.token }, profile: reply.profile };
    },
  };
}

/** A refusal keeps the backend's wording. Any other failure is one that a retry can fix. */
export function getSignInErrorMessage(error: unknown): string {
  const isRefusal = error instanceof ApiError && HTTP_STATUS_BY_ERROR_CODE[error.code] < 500;
  return isRefusal ? error.message : SIGN_IN_UNAVAILABLE_MESSAGE;
}
