import type { ServerLink } from '@tracker/core/media-servers';
import { lowerFirst } from 'es-toolkit';
import { formatCount, formatRelativeTime, joinDetails } from '../../../ui/index.ts';
import { hasErrorReason } from '../clients/server-error.ts';
import { describeServerError } from '../error-description.ts';
import type { LocalSyncState } from '../server-manager.ts';
import type { StatusMessageProps } from '../StatusMessage.tsx';

/** What the last complete sync found. Null before the first one. */
export function describeLinkContents(link: ServerLink): string | null {
  if (link.last_sync === null) return null;
  return joinDetails([
    formatCount(link.film_count, 'film'),
    formatCount(link.series_count, 'series', 'series'),
  ]);
}

/** For a link that is not syncing on this device. */
export function describeLinkStatus(
  link: ServerLink,
  syncState?: LocalSyncState,
): StatusMessageProps {
  if (syncState?.phase === 'failed') {
    const { message, hint } = describeServerError(syncState.error);
    // The address worked when it was saved, so it is unlikely to be the cause.
    const isUnreachable = hasErrorReason(syncState.error, 'unreachable');
    return {
      tone: 'danger',
      message: `Sync failed. ${isUnreachable ? 'Server out of reach' : message}`,
      hint,
    };
  }

  const syncTime =
    link.last_sync === null ? undefined : lowerFirst(formatRelativeTime(link.last_sync));
  const hint = syncTime && `Showing the titles synced ${syncTime}.`;
  if (syncState?.phase === 'cancelled' && link.status !== 'ok') {
    return { tone: 'neutral', message: 'Sync cancelled', hint };
  }
  if (link.status === 'failed') return { tone: 'danger', message: 'Sync failed', hint };
  if (link.status === 'syncing') return { tone: 'neutral', message: 'Sync in progress', hint };
  if (!syncTime) return { tone: 'neutral', message: 'Not synced yet' };
  return { tone: 'success', message: `Synced ${syncTime}` };
}
