import { MIN_SEARCH_LENGTH } from '@tracker/core/catalogue';
import { checkHealthRoute } from '@tracker/core/common';
import type { ReactElement } from 'react';
import { useApi } from '../../platform/api-context.ts';
import { EmptyState, showErrorToast } from '../../ui/index.ts';

export function SearchPrompt(): ReactElement {
  return (
    <EmptyState
      icon="search"
      title="Find a film, series or book"
      message={`Type at least ${MIN_SEARCH_LENGTH} letters of a title, or of an author’s name.`}
    />
  );
}

export function OfflineSearch(): ReactElement {
  const api = useApi();
  // Any reply from the backend puts the app back online.
  const checkConnection = (): void =>
    void api.callRoute(checkHealthRoute, {}).catch(showErrorToast);
  return (
    <EmptyState
      icon="cloud-off"
      title="Search needs a connection"
      message="Your library still works in the meantime."
      action={{ label: 'Retry', onPress: checkConnection }}
    />
  );
}
