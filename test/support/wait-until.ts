import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 50_000;

/** Polls `isMet`. `condition` describes it in the error that a timeout throws. */
export async function waitUntil(condition: string, isMet: () => boolean | Promise<boolean>) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting until ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
