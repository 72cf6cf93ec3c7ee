import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, PosterRowSkeleton } from '../../../ui/index.ts';

/** The loading, failed and offline states of a shelf whose `query` has no data. */
export function ShelfPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  if (!query.error) return <PosterRowSkeleton />;
  return <ErrorState isCompact error={query.error} onRetry={() => void query.refetch()} />;
}
