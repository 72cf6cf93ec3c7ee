import {
  CATALOGUE_UNAVAILABLE_MESSAGE,
  MIN_SEARCH_LENGTH,
  type TitleType,
} from '@tracker/core/catalogue';
import { canMatchType, type ReviewItem } from '@tracker/core/transfer';
import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { ErrorState, ListSkeleton, Notice } from '../../../ui/index.ts';
import { SEARCH_DEBOUNCE_MS, useTitleSearch } from '../../catalogue/index.ts';
import { TitleChoices, type ChoiceProps } from './TitleChoices.tsx';

type ItemChoiceProps = ChoiceProps & { item: ReviewItem };

function SearchedTitles({
  item,
  query,
  ...choice
}: ItemChoiceProps & { query: string }): ReactElement {
  const { data, error, refetch } = useTitleSearch(query, item.type === 'book' ? 'book' : 'all');
  const retrySearch = (): void => void refetch();
  if (error) return <ErrorState isCompact error={error} onRetry={retrySearch} />;
  if (!data) return <ListSkeleton rowCount={3} />;

  const isUsableType = (type: TitleType): boolean => canMatchType(item, type);
  const titles = data.results.filter(({ type }) => isUsableType(type));
  const isPartial = data.unavailable_types.some(isUsableType);
  return (
    <>
      {isPartial && (
        <ErrorState isCompact error={CATALOGUE_UNAVAILABLE_MESSAGE} onRetry={retrySearch} />
      )}
      {titles.length > 0 && <TitleChoices titles={titles} {...choice} />}
      {titles.length === 0 && !isPartial && (
        <Notice icon="search" message={`No results for “${query}”. Try fewer words.`} />
      )}
    </>
  );
}

/** The matcher's candidates, or search results once the member types. */
export function Candidates({
  item,
  searchText,
  ...choice
}: ItemChoiceProps & { searchText: string }): ReactElement {
  const typedQuery = searchText.trim();
  const [query] = useDebounce(typedQuery, SEARCH_DEBOUNCE_MS);
  if (typedQuery.length >= MIN_SEARCH_LENGTH) {
    if (query !== typedQuery) return <ListSkeleton rowCount={3} />;
    return <SearchedTitles item={item} query={query} {...choice} />;
  }
  if (item.candidates.length === 0)
    return <Notice message="The catalogue has nothing by this name. Search for it, or skip it." />;
  return <TitleChoices titles={item.candidates} {...choice} />;
}
