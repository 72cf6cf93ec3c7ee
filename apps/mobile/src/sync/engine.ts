import { getLocalDate, type LocalDate } from '@tracker/core/common';
import type { StoreApi } from 'zustand/vanilla';
import { createEditor, type LibraryEditor } from './editor.ts';
import { LocalLibrary } from './local-library.ts';
import { createScheduler, type Scheduler } from './scheduler.ts';
import { setViewDate, type SyncState } from './state.ts';
import { createMemberStorage, type KeyValueStorage } from './storage.ts';
import { Synchronizer, type SynchronizerOptions } from './synchronizer.ts';

export interface SyncEngineOptions extends SynchronizerOptions {
  userId: string;
  storage: KeyValueStorage;
  getDeviceTime: () => number;
  getTimeZone: () => string;
}

/** Lasts for one sign-in. */
export interface SyncEngine extends Scheduler {
  store: StoreApi<SyncState>;
  editor: LibraryEditor;
  /** Updates `today`, and the statuses that depend on it, if the local date has changed. */
  refreshToday: () => void;
  /** Takes the system's report of the network, which can be wrong in either direction. */
  setHasNetwork: (hasNetwork: boolean) => void;
  /** Unsent edits stay in storage for the member's next sign-in. */
  stop: () => void;
}

/** Resolves once the stored library is loaded. It never rejects, and sends nothing by itself. */
export async function openSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const { getDeviceTime, getTimeZone, onRefusal } = options;
  // The uncorrected clock, so that today is the date that the member's device shows.
  const getToday = (): LocalDate => getLocalDate(getDeviceTime(), getTimeZone());

  const storage = createMemberStorage(options.storage, options.userId);
  const library = new LocalLibrary(storage, getDeviceTime, getToday());
  await library.load();

  const synchronizer = new Synchronizer(library, options);
  const scheduler = createScheduler(() => synchronizer.syncLibrary());
  return {
    ...scheduler,
    store: library.store,
    editor: createEditor(library, { getToday, onRefusal, onEdit: scheduler.requestSync }),
    refreshToday: () => library.store.setState((state) => setViewDate(state, getToday())),
    setHasNetwork(hasNetwork) {
      synchronizer.hasNetwork = hasNetwork;
    },
    stop() {
      scheduler.setIsPolling(false);
      synchronizer.stop();
    },
  };
}
