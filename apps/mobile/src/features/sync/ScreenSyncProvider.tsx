import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { createStore } from 'zustand';
import { SyncStoreContext, useSyncEngine } from './engine-context.ts';

interface ScreenLayoutProps {
  children: ReactElement;
}

/** The screen's store follows the engine's only while the screen has the focus. */
function ScreenSyncProvider({ children }: ScreenLayoutProps): ReactElement {
  const { store } = useSyncEngine();
  const isFocused = useIsFocused();
  const [screenStore] = useState(() => createStore(() => store.getState()));
  // A layout effect, so that a screen that regains the focus is current in its first frame.
  useLayoutEffect(() => {
    if (!isFocused) return;
    screenStore.setState(store.getState(), true);
    return store.subscribe((state) => screenStore.setState(state, true));
  }, [isFocused, screenStore, store]);
  return <SyncStoreContext value={screenStore}>{children}</SyncStoreContext>;
}

/** A navigator's `screenLayout`. With it, an edit renders no covered screen and no inactive tab. */
export function renderSyncedScreen({ children }: ScreenLayoutProps): ReactElement {
  return <ScreenSyncProvider>{children}</ScreenSyncProvider>;
}
