import { TITLE_TYPES, type SearchType, type TitleType } from '@tracker/core/catalogue';
import { difference } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  EmptyState,
  ErrorState,
  ListSkeleton,
  Notice,
  TITLE_TYPE_DISPLAY,
} from '../../ui/index.ts';
import { useTitleSearch } from './queries.ts';
import { TitleList, type ResultRenderer } from './TitleList.tsx';

interface TitleResultsProps {
  query: string;
  type: SearchType;
  renderResult: ResultRenderer;
}

function formatTypes(types: TitleType[]): string {
  return types.map((type) => TITLE_TYPE_DISPLAY[type].pluralLabel.toLowerCase()).join(' or ');
}

export function TitleResults({ query, type, renderResult }: TitleResultsProps): ReactElement {
  const { data, error, isPending, isFetching, refetch } = useTitleSearch(query, type);
  const retrySearch = (): void => void refetch();
  if (isPending) return <ListSkeleton />;
  if (!data) {
    return <ErrorState error={error} onRetry={retrySearch} />;
  }

  const isPartial = data.unavailable_types.length > 0;
  const searchedTypes = difference(TITLE_TYPES, data.unavailable_types);
  return (
    <>
      {isPartial && (
        <Notice
          icon="triangle-alert"
          message={`One catalogue is unavailable, so no ${formatTypes(data.unavailable_types)} are shown`}
          action={{ label: isFetching ? 'Retrying…' : 'Retry', onPress: retrySearch }}
        />
      )}
      {data.results.length > 0 ? (
        <TitleList titles={data.results} renderResult={renderResult} />
      ) : (
        <EmptyState
          icon="search"
          title={`No ${isPartial ? formatTypes(searchedTypes) : 'results'} for “${query}”`}
          message="Check the spelling, or try fewer words."
        />
      )}
    </>
  );
}
