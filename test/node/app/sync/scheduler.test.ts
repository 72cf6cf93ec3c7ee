import { ApiError, MINUTE_MS } from '@tracker/core/common';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createScheduler, getRetryDelay } from '../../../../apps/mobile/src/sync/scheduler.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().restoreAllMocks());

function startPolling(syncLibrary = vi.fn(async () => {})) {
  const scheduler = createScheduler(syncLibrary);
  scheduler.setIsPolling(true);
  return { scheduler, syncLibrary };
}

test('it polls every 15 seconds', async () => {
  const { syncLibrary } = startPolling();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(syncLibrary).toHaveBeenCalledTimes(5);
});

test('it does not poll in the background', async () => {
  const { scheduler, syncLibrary } = startPolling();
  scheduler.setIsPolling(false);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(syncLibrary).toHaveBeenCalledTimes(1);
});

test('it retries a first failure within a second', async () => {
  const { syncLibrary } = startPolling(vi.fn(async () => {}).mockRejectedValueOnce(new Error()));
  await vi.advanceTimersByTimeAsync(1_000);
  expect(syncLibrary).toHaveBeenCalledTimes(2);
});

test('a burst of failed requests does not lengthen the retry delay', async () => {
  const { scheduler, syncLibrary } = startPolling(vi.fn(() => Promise.reject(new Error())));
  for (let requestCount = 0; requestCount < 6; requestCount += 1) {
    await expect(scheduler.syncNow()).rejects.toThrow();
  }
  syncLibrary.mockClear();
  await vi.advanceTimersByTimeAsync(1_000);
  expect(syncLibrary).toHaveBeenCalledOnce();
});

test('failed retries back off', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0);
  const { syncLibrary } = startPolling(vi.fn(() => Promise.reject(new Error())));
  await vi.advanceTimersByTimeAsync(500 + 1_000 + 2_000 + 4_000);
  expect(syncLibrary).toHaveBeenCalledTimes(5);
});

test('a 401 pauses it', async () => {
  const error = new ApiError('unauthenticated', 'Sign in again');
  const { syncLibrary } = startPolling(vi.fn(() => Promise.reject(error)));
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(syncLibrary).toHaveBeenCalledTimes(1);
});

test('the retry delay doubles up to 30 seconds', () => {
  const delays = [1, 2, 3, 6, 2_000].map((failureCount) => getRetryDelay(failureCount, 1));
  expect(delays).toEqual([1_000, 2_000, 4_000, 30_000, 30_000]);
});

test('jitter shortens the retry delay by at most half', () => {
  expect(getRetryDelay(3, 0)).toBe(2_000);
});
