import { formatEpisode } from '../library/index.ts';
import type { Notification, NotificationKind } from './notification.ts';

/** The names of the toggles in Settings, and of Android's notification channels. */
export const NOTIFICATION_KIND_LABELS: Record<NotificationKind, string> = {
  friend_request: 'Friend requests',
  friend_accept: 'Accepted requests',
  recommendation: 'Recommendations',
  new_episode: 'New episodes',
  release: 'Releases',
};

export interface NotificationText {
  title: string;
  body: string;
}

function describeEpisodes(season: number, episodes: number[]): string {
  const [episode, ...otherEpisodes] = episodes;
  return episode !== undefined && otherEpisodes.length === 0
    ? `New episode: ${formatEpisode({ season, episode })}`
    : `${episodes.length} new episodes in season ${season}`;
}

/** The words of both the push and the row in the app's list. */
export function describeNotification(notification: Notification): NotificationText {
  switch (notification.kind) {
    case 'friend_request':
      return { title: `@${notification.member.handle}`, body: 'Sent you a friend request' };
    case 'friend_accept':
      return { title: notification.member.display_name, body: 'Accepted your friend request' };
    case 'recommendation': {
      const { member, title, note } = notification;
      return {
        title: `${member.display_name} recommends ${title.title}`,
        body: note ? `“${note}”` : `A ${title.type} picked for you`,
      };
    }
    case 'new_episode': {
      const { title, season, episodes } = notification;
      return { title: title.title, body: describeEpisodes(season, episodes) };
    }
    case 'release':
      return { title: notification.title.title, body: 'Out now, from your watchlist' };
  }
}
