import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/index.ts';
import { FirstSyncGate } from '../FirstSyncGate.tsx';

export function EmptyLibrary(): ReactElement {
  return (
    <FirstSyncGate>
      <EmptyState
        icon="library-big"
        title="Nothing here yet"
        message="The films, series and books that you add line up here."
        action={{ label: 'Go to Search', onPress: () => router.navigate('/search') }}
      />
    </FirstSyncGate>
  );
}
