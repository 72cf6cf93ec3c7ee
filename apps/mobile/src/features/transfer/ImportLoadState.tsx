import { ApiError } from '@tracker/core/common';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, ErrorState, Skeleton, SkeletonGroup } from '../../ui/index.ts';
import { IMPORT_HREF } from './hrefs.ts';

interface ImportLoadStateProps {
  error: Error | null;
  onRetry: () => unknown;
}

/** What a screen about one import shows until it has data. */
export function ImportLoadState({ error, onRetry }: ImportLoadStateProps): ReactElement {
  if (error instanceof ApiError && ['not_found', 'invalid_input'].includes(error.code)) {
    return (
      <EmptyState
        icon="undo"
        title="This import no longer exists"
        action={{ label: 'See your imports', onPress: () => router.dismissTo(IMPORT_HREF) }}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={() => void onRetry()} />;
  return (
    <SkeletonGroup>
      <Skeleton height={120} radius="lg" />
      <Skeleton height={240} radius="lg" />
    </SkeletonGroup>
  );
}
