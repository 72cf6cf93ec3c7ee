import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnectivityStore } from '../../../platform/connectivity.ts';

const MIN_RECONNECT_REFETCH_AGE_MS = 15_000;

export function createQueryClient(): QueryClient {
  // With `always`, a request made offline fails and shows its cause. By default it would pause.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // Any reply counts as a reconnection, so refetching fresh data beside a failing query would loop.
        refetchOnReconnect: ({ state }) =>
          state.status === 'error' ||
          Date.now() - state.dataUpdatedAt > MIN_RECONNECT_REFETCH_AGE_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Makes queries refetch when the app returns to the foreground or the backend answers again. */
export function subscribeToRefetchEvents(): () => void {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
  });
  const unsubscribeFromConnectivity = useConnectivityStore.subscribe(({ isOnline }) => {
    onlineManager.setOnline(isOnline);
  });
  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnectivity();
    // A session can end in the background, which must not pause the next session's polling.
    focusManager.setFocused(undefined);
  };
}
