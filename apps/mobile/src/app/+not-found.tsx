import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../ui/index.ts';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="search"
        title="This page isn't on our shelves"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
