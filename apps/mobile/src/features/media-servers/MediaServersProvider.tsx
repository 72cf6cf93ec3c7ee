import { useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useApi } from '../../platform/api-context.ts';
import { useServices } from '../../platform/services.ts';
import { HeldTitleStoreContext, ServerManagerContext } from './contexts.ts';
import { createCredentialStore } from './credential-store.ts';
import { refetchServerLinks, useHeldTitlesQuery } from './queries.ts';
import {
  createServerManager,
  type ServerManager,
  type ServerManagerOptions,
} from './server-manager.ts';
import { createHeldTitleStore, type HeldTitleStore } from './titles/held-title-store.ts';

function useRefreshOnOpen(manager: ServerManager): void {
  useEffect(() => {
    const controller = new AbortController();
    function refreshLinks(): void {
      // Nobody asked for this refresh, so a failure waits for the next opening.
      manager.refreshDueLinks(Date.now(), controller.signal).catch(noop);
    }
    refreshLinks();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshLinks();
    });
    return () => {
      subscription.remove();
      controller.abort();
      manager.cancelAllSyncs();
    };
  }, [manager]);
}

function useLoadHeldTitles(store: HeldTitleStore): void {
  const { data, dataUpdatedAt } = useHeldTitlesQuery();
  useEffect(() => void store.getState().restoreTitleKeys(), [store]);
  useEffect(() => {
    if (data) store.getState().replaceTitleKeys(data.title_keys);
  }, [store, data, dataUpdatedAt]);
}

interface MediaServersProviderProps extends Pick<ServerManagerOptions, 'syncWatchedState'> {
  userId: string;
  children: ReactNode;
}

/** Mounted once per sign-in, so that a sync continues while the member uses other screens. */
export function MediaServersProvider({
  userId,
  syncWatchedState,
  children,
}: MediaServersProviderProps): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const { credentialKeychain } = useServices();
  const [heldTitleStore] = useState(() => createHeldTitleStore(userId));
  const [manager] = useState(() =>
    createServerManager({
      api,
      credentials: createCredentialStore(credentialKeychain, userId),
      syncWatchedState,
      fetchLinks: () => refetchServerLinks(queryClient, api),
    }),
  );
  useRefreshOnOpen(manager);
  useLoadHeldTitles(heldTitleStore);

  return (
    <ServerManagerContext value={manager}>
      <HeldTitleStoreContext value={heldTitleStore}>{children}</HeldTitleStoreContext>
    </ServerManagerContext>
  );
}
