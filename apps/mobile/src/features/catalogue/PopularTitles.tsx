import type { SearchType } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { ListSkeleton, Text } from '../../ui/index.ts';
import { usePopularTitles } from './queries.ts';
import { SearchPrompt } from './SearchStates.tsx';
import { TitleList, type ResultRenderer } from './TitleList.tsx';

interface PopularTitlesProps {
  type: SearchType;
  renderResult: ResultRenderer;
}

/** Fills the screen before anything is typed. Nobody asked for it, so a failure shows no error. */
export function PopularTitles({ type, renderResult }: PopularTitlesProps): ReactElement {
  const { data, isPending } = usePopularTitles(type);
  if (isPending) return <ListSkeleton />;
  if (!data || data.results.length === 0) return <SearchPrompt />;
  return (
    <TitleList
      titles={data.results}
      renderResult={renderResult}
      header={
        <Text role="heading" aria-level={2} variant="title">
          Popular now
        </Text>
      }
    />
  );
}
