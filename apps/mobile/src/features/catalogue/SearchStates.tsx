import { MIN_SEARCH_LENGTH } from '@tracker/core/catalogue';
import { checkHealthRoute } from '@tracker/core/common';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useApi } from '../../platform/api-context.ts';
import { EmptyState, showErrorToast } from '../../ui/index.ts';

/** Keeps a state's button within reach while the keyboard is open. */
export function ScrollableState({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>;
}

export function SearchPrompt(): ReactElement {
  return (
    <ScrollableState>
      <EmptyState
        icon="search"
        title="Find a film, series or book"
        message={`Type at least ${MIN_SEARCH_LENGTH} letters of a title, or of an author’s name.`}
      />
    </ScrollableState>
  );
}

export function OfflineSearch(): ReactElement {
  const api = useApi();
  // Any reply from the backend puts the app back online.
  const checkConnection = (): void =>
    void api.callRoute(checkHealthRoute, {}).catch(showErrorToast);
  return (
    <ScrollableState>
      <EmptyState
        icon="wifi-off"
        title="Search needs a connection"
        message="Your library still works in the meantime."
        action={{ label: 'Retry', onPress: checkConnection }}
      />
    </ScrollableState>
  );
}
