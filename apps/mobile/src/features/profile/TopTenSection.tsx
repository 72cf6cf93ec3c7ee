import type { TitleSummary } from '@tracker/core/catalogue';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  Notice,
  Section,
  usePosterScale,
  useScreenLayout,
  type LabelledAction,
} from '../../ui/index.ts';
import { TopTenCarousel } from './TopTenCarousel.tsx';

interface TopTenSectionProps {
  /** In position order. */
  titles: readonly TitleSummary[];
  emptyMessage: string;
  action?: LabelledAction;
}

const MIN_COLUMN_WIDTH = 89;
const MAX_TITLES_PER_PAGE = 5;

export function TopTenSection({ titles, emptyMessage, action }: TopTenSectionProps): ReactElement {
  const { contentWidth } = useScreenLayout();
  const columnWidth = MIN_COLUMN_WIDTH * usePosterScale();
  const titlesPerPage = clamp(Math.floor(contentWidth / columnWidth), 1, MAX_TITLES_PER_PAGE);
  const pageCount = Math.ceil(titles.length / titlesPerPage);
  return (
    <Section title="Top 10" action={action}>
      {titles.length === 0 ? (
        <Notice icon="trophy" message={emptyMessage} />
      ) : (
        // The key returns the carousel to its first page when the pages change in number or size.
        <TopTenCarousel
          key={`${pageCount}:${contentWidth}`}
          titles={titles}
          width={contentWidth}
          titlesPerPage={titlesPerPage}
        />
      )}
    </Section>
  );
}
