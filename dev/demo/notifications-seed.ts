import { DAY_MS } from '@tracker/core/common';
import { compact } from 'es-toolkit';
import { notifyFollowers } from '../../apps/server/src/features/notifications/scheduled/announcement-jobs.ts';
import type { DemoSeed } from './context.ts';
import { createStatusEvent } from './events.ts';
import { replayHistory } from './history.ts';

const AIRING_SERIES_NAME = 'The Lighthouse Shift';
const NEW_FILM_NAME = 'The Night Ferry Quartet';

/** A new episode and a release, as the hourly job would have announced them in the last days. */
export const notificationsSeed: DemoSeed = {
  name: 'notifications',
  async run(context, demo) {
    const { platform } = context;
    await replayHistory(context, demo, [createStatusEvent('film', NEW_FILM_NAME, 20, 'watchlist')]);
    const titles = compact([
      await context.findTitle('series', AIRING_SERIES_NAME),
      await context.findTitle('film', NEW_FILM_NAME),
    ]);
    for (const daysAgo of [3, 2, 1, 0]) {
      const getNow = (): number => platform.getNow() - daysAgo * DAY_MS;
      for (const title of titles) await notifyFollowers({ ...platform, getNow }, title);
    }
  },
};
