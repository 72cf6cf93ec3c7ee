import type { Page } from '@playwright/test';

/** Longer than every debounce and animation, and shorter than every toast. */
const MAX_TIMER_DELAY_MS = 1_000;

/**
 * Keeps later toasts on screen until the next page load, so that no step races with their timers.
 * It drops every long timer, which includes those of the sync poll and of request timeouts.
 */
export function keepToastsVisible(page: Page) {
  return page.evaluate((maxDelayMs) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...handlerArguments: unknown[]) =>
        startTimer(delayMs > maxDelayMs ? () => {} : handler, delayMs, ...handlerArguments),
    });
  }, MAX_TIMER_DELAY_MS);
}

/** Pauses an installed clock without advancing it. */
export async function pauseClock({ clock }: Page) {
  const now = Date.now();
  // pauseAt rejects a time that the running clock has already passed, so the time is fixed first.
  await clock.setFixedTime(now);
  await clock.pauseAt(now);
  await clock.setSystemTime(now);
}
