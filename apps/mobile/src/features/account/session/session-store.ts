import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Profile } from '@tracker/core/account';
import { isEqual, noop, union, without } from 'es-toolkit';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import type { AuthProvider, AuthUser, SignInResult } from '../../../platform/auth-provider.ts';
import {
  EMPTY_SAVED_SESSION,
  savedSessionSchema,
  SESSION_STORAGE_KEY,
  type SavedSession,
} from './saved-session.ts';

export type SessionEndReason =
  'signedOut' | 'signedOutEverywhere' | 'revoked' | 'unknownToken' | 'suspended' | 'deleted';

/** Deletes what one feature stores on this device for `userId`. Must be safe to repeat. */
export type LocalDataDeleter = (userId: string) => Promise<void>;

export type DeletionQueue = 'signed_out_user_ids' | 'deleted_user_ids';

interface SessionState {
  /** False until restoreSession has read the device's storage. */
  isRestored: boolean;
  user: AuthUser | null;
  endReason: SessionEndReason | null;
  saved: SavedSession;
}

// On a full device the session continues in memory. The sync banner reports the failing storage.
const deviceStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(noop),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      isRestored: false,
      user: null,
      endReason: null,
      saved: EMPTY_SAVED_SESSION,
    }),
    {
      name: SESSION_STORAGE_KEY,
      storage: createJSONStorage(() => deviceStorage),
      skipHydration: true,
      partialize: (state) => state.saved,
      merge: (storedValue, state) => ({
        ...state,
        saved: savedSessionSchema.safeParse(storedValue).data ?? EMPTY_SAVED_SESSION,
      }),
    },
  ),
);

function updateSavedSession(changes: Partial<SavedSession>): void {
  useSessionStore.setState(({ saved }) => ({ saved: { ...saved, ...changes } }));
}

export async function restoreSession(authProvider: AuthProvider): Promise<void> {
  const [user] = await Promise.all([
    authProvider.currentUser(),
    useSessionStore.persist.rehydrate(),
  ]);
  // The iOS keychain survives a reinstall, so a token without its saved session is ignored.
  useSessionStore.setState(({ saved }) => ({
    isRestored: true,
    user: user?.id === saved.user_id ? user : null,
  }));
}

export function startSession({ user, profile }: SignInResult): void {
  useSessionStore.setState(({ saved }) => ({
    user,
    endReason: null,
    saved: {
      ...saved,
      user_id: user.id,
      profile,
      signed_out_user_ids: without(saved.signed_out_user_ids, user.id),
    },
  }));
}

/** Keeps the member's unsent edits for the next sign-in, unless `reason` is `deleted`. */
export async function endSession(
  authProvider: AuthProvider,
  user: AuthUser,
  reason: SessionEndReason,
): Promise<void> {
  const storedUser = await authProvider.currentUser();
  // A late reply to an earlier session must not end the current one.
  if (useSessionStore.getState().user?.token !== user.token) return;

  // If another browser tab has signed in since, this tab continues with that session.
  const isReplaced = storedUser !== null && storedUser.token !== user.token;
  if (isReplaced) await restoreSession(authProvider);
  if (reason === 'deleted') {
    const { saved } = useSessionStore.getState();
    updateSavedSession({ deleted_user_ids: union(saved.deleted_user_ids, [user.id]) });
  }
  if (isReplaced) return;

  // A backend that has lost the session in a restore needs the cached library to recover writes.
  const signedOutIds = reason === 'unknownToken' ? [] : [user.id];
  useSessionStore.setState(({ saved }) => ({
    user: null,
    endReason: reason,
    saved: {
      ...saved,
      user_id: null,
      profile: null,
      signed_out_user_ids: union(saved.signed_out_user_ids, signedOutIds),
    },
  }));
  await authProvider.signOut();
}

/** Ignores a late reply that belongs to an earlier account. */
export function setProfile(profile: Profile): void {
  const { user, saved } = useSessionStore.getState();
  if (user?.id === profile.id && !isEqual(profile, saved.profile)) updateSavedSession({ profile });
}

export function setPendingLink(path: string | null): void {
  updateSavedSession({ pending_link: path });
}

/** An id stays listed until every deleter has succeeded, so the next start resumes after a failure. */
export async function deleteQueuedLocalData(
  queue: DeletionQueue,
  deleters: LocalDataDeleter[],
): Promise<void> {
  for (const userId of useSessionStore.getState().saved[queue]) {
    const results = await Promise.allSettled(deleters.map((deleteData) => deleteData(userId)));
    if (results.some(({ status }) => status === 'rejected')) continue;
    const { saved } = useSessionStore.getState();
    updateSavedSession({ [queue]: without(saved[queue], userId) });
  }
}
