import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, type IconName } from '../../ui/index.ts';
import { useHasLibraryEntries } from '../sync/index.ts';
import { FirstSyncGate } from './FirstSyncGate.tsx';

interface EmptyLibraryProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Renders nothing once there is an entry. */
export function EmptyLibrary(props: EmptyLibraryProps): ReactElement | null {
  const hasEntries = useHasLibraryEntries();
  if (hasEntries) return null;
  return (
    <FirstSyncGate>
      <EmptyState
        {...props}
        action={{ label: 'Go to Search', onPress: () => router.navigate('/search') }}
      />
    </FirstSyncGate>
  );
}
