import type { Status } from '@tracker/core/library';
import type { BadgeTone, IconName } from '../../ui/index.ts';

export const STATUS_DISPLAY: Record<Status, { icon: IconName; tone: BadgeTone }> = {
  watchlist: { icon: 'bookmark', tone: 'neutral' },
  in_progress: { icon: 'play', tone: 'info' },
  done: { icon: 'check', tone: 'success' },
  paused: { icon: 'pause', tone: 'muted' },
  dropped: { icon: 'x', tone: 'muted' },
};
