import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { joinDetails, Section, TITLE_TYPE_DISPLAY } from '../../../ui/index.ts';
import { useProfile } from '../../account/index.ts';
import { useToday, useUnsentEditCount } from '../../sync/index.ts';
import { describeReason } from '../reason-text.ts';
import { usePopularFallback, useSuggestions } from './queries.ts';
import { ShelfPlaceholder } from './ShelfPlaceholder.tsx';
import { SuggestionShelf } from './SuggestionShelf.tsx';

/** Makes a first rating bring suggestions as soon as it is synced and Home has the focus. */
function useRefetchSuggestionsOnFocus(): void {
  const { refetch } = useSuggestions();
  const isSynced = useUnsentEditCount() === 0;
  useFocusEffect(
    useCallback(() => {
      if (isSynced) void refetch();
    }, [isSynced, refetch]),
  );
}

function PopularFallback(): ReactElement {
  useRefetchSuggestionsOnFocus();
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
