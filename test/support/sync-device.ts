import { syncRoute, type SyncReply, type SyncRequest } from '@tracker/core/sync';
import { noop } from 'es-toolkit';
import { NetworkError } from '../../apps/mobile/src/platform/http.ts';
import { openSyncEngine } from '../../apps/mobile/src/sync/engine.ts';
import type { KeyValueStorage } from '../../apps/mobile/src/sync/storage.ts';
import type { TestMember } from './members.ts';

/** A device's storage. It outlives each run of the app. */
export type StoredValues = Map<string, string>;

/** Decides what happens to a request. `deliverRequest` sends it to the server. */
export type Network = (
  deliverRequest: () => Promise<SyncReply>,
  request: SyncRequest,
) => Promise<SyncReply>;

export const ONLINE: Network = (deliverRequest) => deliverRequest();
export const OFFLINE: Network = () => Promise.reject(new NetworkError('The request was lost'));
export const LOSING_REPLIES: Network = async (deliverRequest) => {
  await deliverRequest();
  throw new NetworkError('The reply was lost');
};

/** Writes key by key, as a browser does. `onWrite` gets '' for a deletion, and can throw. */
export function createStorage(
  values: StoredValues,
  onWrite: (value: string) => void,
): KeyValueStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        onWrite(value);
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        onWrite('');
        values.delete(key);
      }
    },
  };
}

interface DeviceOptions {
  storedValues?: StoredValues;
  network?: Network;
  getDeviceTime?: () => number;
}

/** One run of the app's real sync engine, with storage in memory and a controllable network. */
export async function openDevice(
  member: Pick<TestMember, 'id' | 'api'>,
  options: DeviceOptions = {},
) {
  const { storedValues = new Map(), network = ONLINE, getDeviceTime = Date.now } = options;
  const controls = {
    storedValues,
    network,
    onWrite: noop as (value: string) => void,
    refusalCount: 0,
  };
  const engine = await openSyncEngine({
    userId: member.id,
    storage: createStorage(storedValues, (value) => controls.onWrite(value)),
    getDeviceTime,
    getTimeZone: () => 'UTC',
    sendRequest: (body) => controls.network(() => member.api.callRoute(syncRoute, { body }), body),
    onRefusal: () => (controls.refusalCount += 1),
  });
  return Object.assign(controls, engine, engine.editor, {
    getState: engine.store.getState,
    /** Resolves when the sync has ended, whether or not it succeeded. */
    attemptSync: () => engine.syncNow().catch(noop),
    reconnect() {
      controls.network = ONLINE;
      return engine.syncNow();
    },
  });
}

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;
