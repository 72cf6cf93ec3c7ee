import type { DeviceToken, PushData } from '@tracker/core/notifications';
import { asyncNoop, noop } from 'es-toolkit';

/** `requestable`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type PushPermission = 'granted' | 'requestable' | 'denied' | 'unsupported';

export interface PushListener {
  /** A push arrived while the app was in the foreground. */
  onReceive(): void;
  /** A push was tapped. Also called once, on subscription, for a tap that launched the app. */
  onOpen(data: PushData): void;
}

export interface PushProvider {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt. */
  requestPermission(): Promise<PushPermission>;
  /** Needs the permission. Rejects when the push service cannot be reached. */
  getDeviceToken(): Promise<DeviceToken>;
  /** Returns a function that removes the listener. */
  addListener(listener: PushListener): () => void;
  /** Clears the app's pushes from the system's list, and stops new ones until `getDeviceToken`. */
  stopPushes(): Promise<void>;
}

/** For a browser, and for a phone build that cannot receive pushes. */
export function createUnsupportedPushProvider(): PushProvider {
  return {
    getPermission: async () => 'unsupported',
    requestPermission: async () => 'unsupported',
    getDeviceToken: () => Promise.reject(new Error('This platform has no push service')),
    addListener: () => noop,
    stopPushes: asyncNoop,
  };
}
