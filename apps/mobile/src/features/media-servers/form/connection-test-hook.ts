import { isEqual, omit } from 'es-toolkit';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../../platform/services.ts';
import {
  testPlexAccountServer,
  testSavedConnection,
  testServerLogin,
} from '../clients/connection-test.ts';
import { fetchPlexAccountServers, type PlexAccountServer } from '../clients/plex-tv.ts';
import type { ServerConnection } from '../clients/server-client.ts';
import { hasErrorReason, MediaServerError } from '../clients/server-error.ts';
import { useServerManager } from '../contexts.ts';
import { getPlexClientId } from '../credential-store.ts';
import { hasCredential, type ServerFormTarget, type ServerFormValues } from './server-form.ts';

export interface TestResult {
  connection?: ServerConnection;
  error?: unknown;
  /** Set when no address was given and the Plex account has several servers. */
  plexServers?: PlexAccountServer[];
}

interface TestRun extends TestResult {
  /** The form's values for which the result holds. */
  values: ServerFormValues;
}

export interface ConnectionTest {
  /** Empty before a test, and after the member changes what was tested. */
  result: TestResult;
  isTesting: boolean;
  needsVerificationCode: boolean;
  testLogin(login: ServerFormValues): Promise<TestResult>;
  testPlexServer(server: PlexAccountServer): Promise<TestResult>;
}

export function useConnectionTest(
  form: UseFormReturn<ServerFormValues>,
  { mode, link }: ServerFormTarget,
): ConnectionTest {
  const { plexTvUrls, credentialKeychain } = useServices();
  const { credentials } = useServerManager();
  // A new id, so that a test that is never saved does not revoke the link's saved session.
  const [jellyfinDeviceId] = useState(() => createUuid());
  const [lastRun, setLastRun] = useState<TestRun>();
  const [isTesting, setIsTesting] = useState(false);
  const [needsVerificationCode, setNeedsVerificationCode] = useState(false);
  const currentValues = useWatch({ control: form.control });

  async function connectToPlexServer(
    server: PlexAccountServer,
    values: ServerFormValues,
  ): Promise<TestRun> {
    const connection = await testPlexAccountServer(
      server,
      await getPlexClientId(credentialKeychain),
    );
    form.setValue('address', connection.base_url);
    if (form.getValues('name') === '') form.setValue('name', server.name);
    return { connection, values: { ...values, address: connection.base_url } };
  }

  async function connectWithLogin(
    login: ServerFormValues,
    values: ServerFormValues,
  ): Promise<TestRun> {
    if (link && !hasCredential(login)) {
      const savedConnection = await credentials.readConnection(link);
      if (!savedConnection) throw new MediaServerError('credential_missing');
      return { values, connection: await testSavedConnection(savedConnection, login.address) };
    }

    const plexClientId = await getPlexClientId(credentialKeychain);
    if (login.address !== '') {
      const expectedServerId = mode === 'sign-in' ? link.server_id : null;
      const context = { plexTvUrls, plexClientId, jellyfinDeviceId, expectedServerId };
      return { values, connection: await testServerLogin(login, context) };
    }

    const plexServers = await fetchPlexAccountServers(plexTvUrls, plexClientId, login);
    if (plexServers.length > 1) return { values, plexServers };
    if (!plexServers[0]) throw new MediaServerError('server_not_in_account');
    return connectToPlexServer(plexServers[0], values);
  }

  async function runTest(
    connect: (values: ServerFormValues) => Promise<TestRun>,
  ): Promise<TestResult> {
    const values = form.getValues();
    setLastRun(undefined);
    setIsTesting(true);
    const run = await connect(values).catch((error: unknown): TestRun => ({ values, error }));
    if (hasErrorReason(run.error, 'verification_code_required')) setNeedsVerificationCode(true);
    setLastRun(run);
    setIsTesting(false);
    return run;
  }

  const isRunCurrent =
    lastRun && isEqual(omit(lastRun.values, ['name']), omit(currentValues, ['name']));
  return {
    result: isRunCurrent ? lastRun : {},
    isTesting,
    needsVerificationCode,
    testLogin: (login) => runTest((values) => connectWithLogin(login, values)),
    testPlexServer: (server) => runTest((values) => connectToPlexServer(server, values)),
  };
}
