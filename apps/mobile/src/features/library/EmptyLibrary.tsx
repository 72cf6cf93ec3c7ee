import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  showErrorToast,
  type IconName,
} from '../../ui/index.ts';
import {
  useHasSyncFailed,
  useIsFirstSyncComplete,
  useLibraryEntries,
  useSyncNow,
} from '../sync/index.ts';

interface EmptyLibraryProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Renders nothing once there is an entry. A library that has not synced yet never looks empty. */
export function EmptyLibrary(props: EmptyLibraryProps): ReactElement | null {
  const hasEntries = useLibraryEntries().length > 0;
  const isFirstSyncComplete = useIsFirstSyncComplete();
  const hasSyncFailed = useHasSyncFailed();
  const syncNow = useSyncNow();
  if (hasEntries) return null;
  if (isFirstSyncComplete)
    return (
      <EmptyState
        {...props}
        action={{ label: 'Go to Search', onPress: () => router.navigate('/search') }}
      />
    );
  if (!hasSyncFailed) return <ListSkeleton rowCount={3} />;
  return (
    <ErrorState
      error="Your library could not be loaded from the server"
      onRetry={() => void syncNow().catch(showErrorToast)}
    />
  );
}
