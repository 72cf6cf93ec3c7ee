import { getBackoffDelayMs, isSessionEndedError, type Backoff } from '@tracker/core/common';
import { noop } from 'es-toolkit';

export const POLL_INTERVAL_MS = 15_000;
const RETRY_BACKOFF: Backoff = { firstDelayMs: 1_000, maxDelayMs: 30_000 };

/** Exponential, with jitter so that devices do not return together. `random` is in [0, 1). */
export function getRetryDelay(failureCount: number, random: number): number {
  return (getBackoffDelayMs(RETRY_BACKOFF, failureCount) * (1 + random)) / 2;
}

export interface Scheduler {
  /** Syncs at once, and rejects if that fails. */
  syncNow: () => Promise<void>;
  /** Syncs at once, and leaves a failure to the retries. */
  requestSync: () => void;
  /** Polls and retries run only while this is true. */
  setIsPolling: (isPolling: boolean) => void;
}

export function createScheduler(syncLibrary: () => Promise<void>): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestRun: Promise<void> | undefined;
  /** Counts timed retries only, so a burst of offline edits does not lengthen the delay. */
  let retryCount = 0;
  let isPolling = false;
  let isSignedOut = false;

  function scheduleSync(startSync: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (isPolling) timer = setTimeout(startSync, delayMs);
  }

  function retrySync(): void {
    retryCount += 1;
    requestSync();
  }

  function handleSuccess(): void {
    retryCount = 0;
    scheduleSync(requestSync, POLL_INTERVAL_MS);
  }

  function handleFailure(error: unknown): void {
    isSignedOut = isSessionEndedError(error);
    scheduleSync(retrySync, getRetryDelay(retryCount + 1, Math.random()));
  }

  function syncNow(): Promise<void> {
    clearTimeout(timer);
    const run = syncLibrary();
    // Calls that share a run count as one attempt.
    if (run !== latestRun) run.then(handleSuccess, handleFailure);
    latestRun = run;
    return run;
  }

  function requestSync(): void {
    if (!isSignedOut) syncNow().catch(noop);
  }

  function setIsPolling(shouldPoll: boolean): void {
    if (shouldPoll === isPolling) return;
    isPolling = shouldPoll;
    if (isPolling) requestSync();
    else clearTimeout(timer);
  }

  return { syncNow, requestSync, setIsPolling };
}
