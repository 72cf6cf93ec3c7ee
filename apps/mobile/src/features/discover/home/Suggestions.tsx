import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { joinDetails, Section, TITLE_TYPE_DISPLAY } from '../../../ui/index.ts';
import { useProfile } from '../../account/index.ts';
import { useToday, useUnsentEditCount } from '../../sync/index.ts';
import { describeReason } from '../reason-text.ts';
import { usePopularFallback, useSuggestions } from './queries.ts';
import { ShelfPlaceholder } from './ShelfPlaceholder.tsx';
import { SuggestionShelf } from './SuggestionShelf.tsx';

/**
 * Makes a first rating bring suggestions as soon as it is synced and Home has the focus. It is a
 * component of its own, so that an edit does not render the shelf.
 */
function SuggestionsRefresher(): null {
  const { refetch } = useSuggestions();
  const isSynced = useUnsentEditCount() === 0;
  useFocusEffect(
    useCallback(() => {
      if (isSynced) void refetch();
    }, [isSynced, refetch]),
  );
  return null;
}

function PopularFallback(): ReactElement {
  const query = usePopularFallback();
  const hasFavouriteGenres = useProfile().favourite_genres.length > 0;
  const items = query.data?.map((title) => ({
    title,
    caption: joinDetails([TITLE_TYPE_DISPLAY[title.type].label, title.year]),
  }));
  return (
    <Section
      title={hasFavouriteGenres ? 'Popular in your genres' : 'Popular picks'}
      subtitle="Rate something 7 or more to get your own suggestions"
    >
      <SuggestionsRefresher />
      {items ? <SuggestionShelf items={items} /> : <ShelfPlaceholder query={query} />}
    </Section>
  );
}

/** Home's suggestions, or popular titles for a member who has none. */
export function Suggestions(): ReactElement {
  const query = useSuggestions();
  const today = useToday();
  if (query.data?.length === 0) return <PopularFallback />;
  const items = query.data?.map((suggestion) => ({
    title: suggestion.title,
    caption: describeReason(suggestion, today),
  }));
  return (
    <Section title="Suggestions">
      {items ? <SuggestionShelf items={items} /> : <ShelfPlaceholder query={query} />}
    </Section>
  );
}
