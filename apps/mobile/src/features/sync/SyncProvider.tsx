import AsyncStorage from '@react-native-async-storage/async-storage';
import { syncRoute } from '@tracker/core/sync';
import { isTimeZone } from '@tracker/core/common';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useApi } from '../../platform/api-context.ts';
import { openSyncEngine, type SyncEngine } from '../../sync/engine.ts';
import { ScreenBannerContext, showErrorToast } from '../../ui/index.ts';
import { subscribeToDeviceEvents } from './device-events.ts';
import { SyncEngineContext, SyncStoreContext } from './engine-context.ts';
import { SyncBanner } from './SyncBanner.tsx';

const BANNER = <SyncBanner />;

interface SyncProviderProps {
  userId: string;
  timeZone: string;
  children: ReactNode;
}

/** Mount it once per sign-in. It renders `children` once the stored library is loaded. */
export function SyncProvider({
  userId,
  timeZone,
  children,
}: SyncProviderProps): ReactElement | null {
  const api = useApi();
  const timeZoneRef = useRef(timeZone);
  const [engine, setEngine] = useState<SyncEngine | null>(null);

  useEffect(() => {
    let isCancelled = false;
    let closeEngine: (() => void) | undefined;
    void openSyncEngine({
      userId,
      storage: AsyncStorage,
      getDeviceTime: () => Date.now(),
      // Until the profile is refreshed it holds another device's zone, which this one may not know.
      getTimeZone: () => (isTimeZone(timeZoneRef.current) ? timeZoneRef.current : 'UTC'),
      sendRequest: (body) => api.callRoute(syncRoute, { body }),
      onRefusal: () => showErrorToast('Not allowed'),
    }).then((openedEngine) => {
      if (isCancelled) return;
      const unsubscribe = subscribeToDeviceEvents(openedEngine);
      closeEngine = () => {
        unsubscribe();
        openedEngine.stop();
      };
      setEngine(openedEngine);
    });
    return () => {
      isCancelled = true;
      closeEngine?.();
    };
  }, [api, userId]);

  useEffect(() => {
    timeZoneRef.current = timeZone;
    engine?.refreshToday();
  }, [engine, timeZone]);

  if (!engine) return null;
  return (
    <SyncEngineContext value={engine}>
      <SyncStoreContext value={engine.store}>
        <ScreenBannerContext value={BANNER}>{children}</ScreenBannerContext>
      </SyncStoreContext>
    </SyncEngineContext>
  );
}
