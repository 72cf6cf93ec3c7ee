import type { ReactNode } from 'react';
import { ErrorState, ListSkeleton, showErrorToast } from '../../ui/index.ts';
import {
  useHasSyncFailed,
  useIsFirstSyncComplete,
  useHasLibraryEntries,
  useSyncNow,
} from '../sync/index.ts';

interface FirstSyncGateProps {
  /** By default the first entry opens the gate. */
  needsWholeLibrary?: boolean;
  children: ReactNode;
}

/** Renders `children` once the library is known, so that one that has not synced never looks empty. */
export function FirstSyncGate({ needsWholeLibrary, children }: FirstSyncGateProps): ReactNode {
  const hasEntries = useHasLibraryEntries();
  const isFirstSyncComplete = useIsFirstSyncComplete();
  const hasSyncFailed = useHasSyncFailed();
  const syncNow = useSyncNow();
  if (isFirstSyncComplete || (hasEntries && !needsWholeLibrary)) return children;
  if (!hasSyncFailed) return <ListSkeleton rowCount={3} />;
  return (
    <ErrorState
      error="Your library could not be loaded from the server"
      onRetry={() => void syncNow().catch(showErrorToast)}
    />
  );
}
