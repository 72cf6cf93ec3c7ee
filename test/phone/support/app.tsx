import { afterEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import type { Profile } from '@tracker/core/account';
import { renderRouter } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import {
  EMPTY_SAVED_SESSION,
  SESSION_STORAGE_KEY,
} from '../../../apps/mobile/src/features/account/session/saved-session.ts';
import { useSessionStore } from '../../../apps/mobile/src/features/account/session/session-store.ts';
import { USER_KEYCHAIN_KEY } from '../../../apps/mobile/src/features/account/sign-in/backend-auth-provider.ts';
import { setIsOnline } from '../../../apps/mobile/src/platform/connectivity.ts';
import { createExpoPushProvider } from '../../../apps/mobile/src/platform/expo-push-provider.ts';
import { ServicesContext } from '../../../apps/mobile/src/platform/services.ts';
import { createProductionServices } from '../../../apps/mobile/src/production-services.ts';
import { secrets } from './device.ts';
import { EMAIL, PROFILE, SESSION_TOKEN, SIGN_IN_CODE, START_TIME } from './fixtures.ts';
import { API_URL } from './network.ts';

export const APP_DIRECTORY = 'apps/mobile/src/app';

// Timers are fake, so this is simulated time and does not depend on the machine's load.
configure({ asyncUtilTimeout: 5_000 });

afterEach(async () => {
  await cleanupAsync();
  // Timers stay fake: a query that settles late would start a real one and keep Jest running.
  jest.clearAllTimers();
});

/** Leaves in the keychain and AsyncStorage what an earlier sign-in would have left. */
export function saveSession(profile: Profile | null = PROFILE) {
  const user = { id: PROFILE.id, email: EMAIL, token: SESSION_TOKEN };
  secrets.set(USER_KEYCHAIN_KEY, JSON.stringify(user));
  const state = { ...EMPTY_SAVED_SESSION, user_id: user.id, profile };
  void AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ state, version: 0 }));
}

/** A new process has none of it. setState is avoided, since it would overwrite the saved session. */
function resetModuleState() {
  Object.assign(useSessionStore.getState(), useSessionStore.getInitialState());
  setIsOnline(true);
}

/** Starts the app at `initialUrl`, with its production services. */
export function launchApp(initialUrl = '/') {
  const plexTvUrls = { accountUrl: 'https://plex.example', clientsUrl: 'https://plex.example' };
  const services = {
    ...createProductionServices(API_URL, plexTvUrls),
    pushProvider: createExpoPushProvider('project-id'),
  };
  jest.useFakeTimers({ now: START_TIME });
  resetModuleState();
  return renderRouter(APP_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

export function launchAppAsMember(initialUrl = '/') {
  saveSession();
  return launchApp(initialUrl);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** The view that Android's back button, and iOS's end of a dismissal, send their events to. */
export function getModal(label: string) {
  return screen.UNSAFE_getAllByType(Modal).find(({ props }) => props['aria-label'] === label);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Starts on Welcome. */
export async function signIn(code = SIGN_IN_CODE) {
  await pressControl('button', 'Sign in with e-mail');
  await enterText('E-mail address', EMAIL);
  await pressControl('button', 'Send code');
  await enterText('Code', code);
}
