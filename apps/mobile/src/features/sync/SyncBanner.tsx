import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../platform/connectivity.ts';
import { createStylesHook, formatCount, joinDetails, Notice, spacing } from '../../ui/index.ts';
import { useSyncState } from './engine-context.ts';
import { useHasSyncFailed } from './hooks.ts';

/** Shows nothing while sync works, so that a tap does not move the screen. */
export function SyncBanner(): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const hasSyncFailed = useHasSyncFailed();
  const hasStorageFailed = useSyncState((state) => state.hasStorageFailed);
  const isWaiting = !isOnline || hasSyncFailed;
  // Constant while sync works, so that neither an edit nor its reply renders the banner.
  const unsentEditCount = useSyncState((state) => (isWaiting ? state.unsentEditCount : 0));
  if (!isWaiting && !hasStorageFailed) return null;

  const message = joinDetails([
    isOnline ? 'Sync delayed' : 'Offline',
    unsentEditCount > 0 ? formatCount(unsentEditCount, 'unsent edit') : null,
  ]);
  return (
    <View style={styles.banner}>
      {isWaiting && <Notice icon="cloud-off" message={message} />}
      {hasStorageFailed && (
        <Notice
          tone="danger"
          icon="triangle-alert"
          message="This device's storage is full or failing. Unsent edits may be lost if you close the app."
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  banner: { gap: spacing.sm, paddingBottom: spacing.sm },
}));
