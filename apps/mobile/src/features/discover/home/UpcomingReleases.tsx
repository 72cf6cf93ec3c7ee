import {
  listUpcomingReleases,
  RELEASE_WINDOW_DAYS,
  type UpcomingTitle,
} from '@tracker/core/discover';
import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { useIsOnline } from '../../../platform/connectivity.ts';
import {
  formatRelativeDate,
  joinDetails,
  Notice,
  PosterRow,
  Section,
  TITLE_TYPE_DISPLAY,
} from '../../../ui/index.ts';
import { useProfile } from '../../account/index.ts';
import { useRegionalDates } from '../../catalogue/index.ts';
import { TitleCard } from '../../library/index.ts';
import { useLibrarySelection, useToday } from '../../sync/index.ts';
import { useRegionalReleases } from './queries.ts';
import { ShelfPlaceholder } from './ShelfPlaceholder.tsx';

const MAX_CARD_COUNT = 24;

// Memoised, because the shelf renders again after every change to the watchlist.
const UpcomingCard = memo(function UpcomingCard({
  title,
  width,
}: {
  title: UpcomingTitle;
  width: number;
}): ReactElement {
  const dateText = formatRelativeDate(title.release_date, useToday());
  const caption = joinDetails([dateText, TITLE_TYPE_DISPLAY[title.type].label]);
  return <TitleCard title={title} width={width} caption={caption} />;
});

function UpcomingShelf(): ReactElement {
  const query = useRegionalReleases();
  const isOnline = useIsOnline();
  const { favourite_genres: favouriteGenres } = useProfile();
  const watchlist = useLibrarySelection((entries) =>
    entries.filter((entry) => entry.status === 'watchlist').map((entry) => entry.title),
  );
  const regionalDates = useRegionalDates();
  const today = useToday();
  const titles = useMemo(
    () =>
      listUpcomingReleases({
        regionalTitles: query.data ?? [],
        watchlist,
        regionalDates,
        favouriteGenres,
        today,
      }),
    [query.data, watchlist, regionalDates, favouriteGenres, today],
  );

  if (titles.length === 0 && favouriteGenres.length === 0) {
    return (
      <Notice
        icon="calendar-days"
        message="See what is coming in the genres you love"
        action={{ label: 'Choose genres', onPress: () => router.push('/profile/edit') }}
      />
    );
  }
  if (titles.length === 0 && !query.data) return <ShelfPlaceholder query={query} />;
  if (titles.length === 0) {
    const message = `Nothing in your genres in the next ${RELEASE_WINDOW_DAYS} days`;
    return <Notice icon="calendar-days" message={message} />;
  }
  return (
    <>
      <PosterRow
        items={titles.slice(0, MAX_CARD_COUNT)}
        getKey={(title) => title.id}
        renderItem={(title, width) => <UpcomingCard title={title} width={width} />}
      />
      {isOnline && query.isLoadingError && <ShelfPlaceholder query={query} />}
    </>
  );
}

export function UpcomingReleases(): ReactElement {
  return (
    <Section title="Upcoming releases">
      <UpcomingShelf />
    </Section>
  );
}
