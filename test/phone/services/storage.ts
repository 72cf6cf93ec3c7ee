import { beforeEach, describe, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { ApiError, type ErrorCode } from '@tracker/core/common';
import { addToLibrary } from '@tracker/core/library';
import { syncRoute } from '@tracker/core/sync';
import { POLL_INTERVAL_MS } from '../../../apps/mobile/src/sync/scheduler.ts';
import {
  advanceTime,
  enterText,
  launchApp,
  launchAppAsMember,
  pressControl,
} from '../support/app.tsx';
import { startBackend } from '../support/backend.ts';
import { FILM, PROFILE } from '../support/fixtures.ts';
import { addHandlers, handleRoute, network } from '../support/network.ts';

async function listMemberKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(PROFILE.id));
}

describe("a member's cached data", () => {
  const manifestKey = `library.${PROFILE.id}.manifest`;

  async function launchWithCachedLibrary() {
    startBackend().editTitle(FILM, addToLibrary);
    launchAppAsMember('/settings');
    await waitFor(async () => expect(await listMemberKeys()).toContain(manifestKey));
  }

  async function waitForWelcome() {
    await screen.findByText('Sign in with e-mail');
    await advanceTime(1_000);
  }

  async function refuseNextSync(code: ErrorCode) {
    addHandlers(
      handleRoute(syncRoute, () => {
        throw new ApiError(code, 'Sign in again');
      }),
    );
    await advanceTime(POLL_INTERVAL_MS);
  }

  beforeEach(launchWithCachedLibrary);

  test('is deleted by a sign-out without a connection', async () => {
    network.isConnected = false;

    await pressControl('button', 'Sign out');

    await waitForWelcome();
    expect(await listMemberKeys()).toEqual([]);
  });

  test.each<ErrorCode>(['session_revoked', 'account_suspended', 'account_deleted'])(
    'is deleted after %s',
    async (code) => {
      await refuseNextSync(code);

      await waitForWelcome();
      expect(await listMemberKeys()).toEqual([]);
    },
  );

  test('is kept when the backend does not know the token, as after a restore', async () => {
    await refuseNextSync('unauthenticated');

    await waitForWelcome();
    expect(await listMemberKeys()).toContain(manifestKey);
  });
});

describe('an autosaved diary entry', () => {
  let backend: ReturnType<typeof startBackend>;

  /** A killed process runs no clean-up, so whatever unmounting writes is discarded. */
  async function killApp() {
    network.isConnected = false;
    const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await cleanupAsync();
    await advanceTime(0);
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(storedPairs as [string, string][]);
    network.isConnected = true;
  }

  beforeEach(async () => {
    backend = startBackend();
    launchAppAsMember('/title/film/438631');
    await pressControl('button', 'Log with a date');
    await enterText('Note', 'At the cinema');
    await waitFor(() => expect(backend.getRecord(FILM.id)?.viewings).toBeDefined());
  });

  test('sets no status while its date can still change', async () => {
    await advanceTime(POLL_INTERVAL_MS);

    expect(backend.getRecord(FILM.id)?.status).toBeUndefined();
  });

  test('sets Done at the next start if the app is killed with its sheet open', async () => {
    await killApp();

    launchApp();

    await waitFor(() => expect(backend.getRecord(FILM.id)?.status?.value?.choice).toBe('done'));
  });

  test('leaves no deferred edit once it is saved', async () => {
    await pressControl('button', 'Save entry');

    await waitFor(() => expect(backend.getRecord(FILM.id)?.status?.value?.choice).toBe('done'));
    expect(await listMemberKeys()).not.toContainEqual(expect.stringContaining('deferred'));
  });
});
