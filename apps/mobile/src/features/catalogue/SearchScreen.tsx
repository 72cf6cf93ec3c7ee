import {
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  TITLE_TYPES,
  type SearchType,
} from '@tracker/core/catalogue';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { useIsOnline } from '../../platform/connectivity.ts';
import {
  ListSkeleton,
  Screen,
  SearchField,
  SegmentedControl,
  TITLE_TYPE_DISPLAY,
  type Option,
} from '../../ui/index.ts';
import { PopularTitles } from './PopularTitles.tsx';
import { OfflineSearch, SearchPrompt } from './SearchStates.tsx';
import type { ResultRenderer } from './TitleList.tsx';
import { TitleResults } from './TitleResults.tsx';

export const SEARCH_DEBOUNCE_MS = 400;

type SearchMode = SearchType | 'people';

const TITLE_OPTIONS: Option<SearchMode>[] = [
  { value: 'all', label: 'All' },
  ...TITLE_TYPES.map((type) => ({ value: type, label: TITLE_TYPE_DISPLAY[type].pluralLabel })),
];
const PEOPLE_OPTION: Option<SearchMode> = { value: 'people', label: 'People' };

interface SearchScreenProps {
  renderResult: ResultRenderer;
  /** Adds the People mode. `query` is trimmed and debounced, and may be empty. */
  renderPeople?: (query: string) => ReactNode;
}

/** The mode is the route's `mode` parameter, so a link can open `/search?mode=people`. */
export function SearchScreen({ renderResult, renderPeople }: SearchScreenProps): ReactElement {
  const params = useLocalSearchParams<{ mode?: string }>();
  const options = renderPeople ? [...TITLE_OPTIONS, PEOPLE_OPTION] : TITLE_OPTIONS;
  const mode = options.find((option) => option.value === params.mode)?.value ?? 'all';
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const typedQuery = text.trim();
  const [query] = useDebounce(typedQuery, SEARCH_DEBOUNCE_MS);

  function renderContent(): ReactNode {
    if (!isOnline) return <OfflineSearch />;
    if (mode === 'people') return renderPeople?.(query);
    // The keys return each new list to its top.
    if (typedQuery === '')
      return <PopularTitles key={mode} type={mode} renderResult={renderResult} />;
    if (typedQuery.length < MIN_SEARCH_LENGTH) return <SearchPrompt />;
    if (query.length < MIN_SEARCH_LENGTH) return <ListSkeleton />;
    return (
      <TitleResults
        key={`${mode}:${query}`}
        query={query}
        type={mode}
        renderResult={renderResult}
      />
    );
  }

  return (
    <Screen title="Search" variant="tab" isScrollable={false}>
      <SearchField
        label={mode === 'people' ? 'Search by handle' : 'Search titles'}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
      />
      <SegmentedControl
        label="What to look for"
        options={options}
        value={mode}
        onChange={(selectedMode) => router.setParams({ mode: selectedMode })}
      />
      {renderContent()}
    </Screen>
  );
}
