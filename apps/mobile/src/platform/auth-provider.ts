import type { Profile } from '@tracker/core/account';
import type { ComponentType } from 'react';

export interface AuthUser {
  /** Also the id of the profile. */
  id: string;
  email: string;
  /** The Bearer token of this device's session. */
  token: string;
}

export interface SignInResult {
  user: AuthUser;
  /** Null until Profile Setup is complete. */
  profile: Profile | null;
}

export interface AuthProvider {
  /** Opens SignInPrompt, and resolves to null if the member cancels it. */
  signIn(): Promise<SignInResult | null>;
  /** Succeeds without a connection. */
  signOut(): Promise<void>;
  currentUser(): Promise<AuthUser | null>;
  /** Renders nothing unless a signIn() call is pending. The caller of signIn() mounts it. */
  SignInPrompt: ComponentType;
}
