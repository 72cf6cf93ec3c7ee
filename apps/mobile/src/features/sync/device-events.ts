import NetInfo from '@react-native-community/netinfo';
import { MINUTE_MS } from '@tracker/core/common';
import { AppState, type AppStateStatus } from 'react-native';
import { useConnectivityStore } from '../../platform/connectivity.ts';
import type { SyncEngine } from '../../sync/engine.ts';

type Unsubscribe = () => void;

/** Midnight falls on a whole minute in every time zone, whatever daylight saving does. */
function subscribeToMinutes(onMinute: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleNextMinute(): void {
    timer = setTimeout(handleMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function handleMinute(): void {
    onMinute();
    scheduleNextMinute();
  }
  scheduleNextMinute();
  return () => clearTimeout(timer);
}

/** Starts `engine` polling, and makes it follow the foreground state, the network and the date. */
export function subscribeToDeviceEvents(engine: SyncEngine): Unsubscribe {
  function handleAppState(appState: AppStateStatus): void {
    engine.refreshToday();
    engine.setIsPolling(appState !== 'background');
  }
  handleAppState(AppState.currentState);
  const appStateSubscription = AppState.addEventListener('change', handleAppState);

  // Only the backend's reply decides whether the app is online, so NetInfo must probe no other host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribers = [
    () => appStateSubscription.remove(),
    NetInfo.addEventListener(({ isConnected }) => {
      engine.setHasNetwork(isConnected !== false);
      const hasUnsentEdits = engine.store.getState().unsentEditCount > 0;
      if (hasUnsentEdits || AppState.currentState !== 'background') engine.requestSync();
    }),
    // Any reply from the backend ends the wait for the next retry.
    useConnectivityStore.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) engine.requestSync();
    }),
    subscribeToMinutes(engine.refreshToday),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
