import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../../platform/connectivity.ts';
import { ErrorState, Notice, PosterRowSkeleton } from '../../../ui/index.ts';

/** The loading, failed and offline states of a shelf whose `query` has no data. */
export function ShelfPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice icon="cloud-off" message="These appear when you reconnect" />;
  if (!query.error) return <PosterRowSkeleton />;
  return <ErrorState isCompact error={query.error} onRetry={() => void query.refetch()} />;
}
