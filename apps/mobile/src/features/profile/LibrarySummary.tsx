import { describeActivity } from '@tracker/core/friends';
import type { LibraryEntry } from '@tracker/core/library';
import {
  countFinishedTitles,
  listRatedTitles,
  listRecentActivity,
  type TitleActivity,
} from '@tracker/core/profile';
import { upperFirst } from 'es-toolkit';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { formatCount, Notice, Section } from '../../ui/index.ts';
import { useProfile } from '../account/index.ts';
import { useLibraryEntries, useTopTen } from '../sync/index.ts';
import { ActivityRow } from './ActivityRow.tsx';
import { FinishedCounts } from './FinishedCounts.tsx';
import { RatingsRow } from './RatingsRow.tsx';
import { SEARCH_ACTION } from './search-action.ts';
import { TopTenSection } from './TopTenSection.tsx';

const ACTIVITY_ROW_COUNT = 5;
const RATING_CARD_COUNT = 15;

const REORDER_ACTION = {
  label: 'Reorder',
  accessibilityLabel: 'Reorder Top 10',
  onPress: () => router.push('/profile/top-ten'),
};
const ALL_RATINGS_ACTION = {
  label: 'See all',
  accessibilityLabel: 'See all ratings',
  onPress: () => router.push('/profile/ratings'),
};

function getActivityCaption({ kind, episodeCount, lastEpisode, title }: TitleActivity): string {
  return upperFirst(
    describeActivity({ kind, episode_count: episodeCount, last_episode: lastEpisode }, title.type),
  );
}

/** It starts off screen, so it is sorted and rendered after the first paint. */
function RecentRatings({ entries }: { entries: LibraryEntry[] }): ReactElement | null {
  const deferredEntries = useDeferredValue(entries, []);
  const ratings = useMemo(() => listRatedTitles(deferredEntries), [deferredEntries]);
  if (ratings.length === 0) return null;
  return (
    <Section
      title="Ratings"
      subtitle={formatCount(ratings.length, 'title')}
      action={ALL_RATINGS_ACTION}
    >
      <RatingsRow ratings={ratings.slice(0, RATING_CARD_COUNT)} />
    </Section>
  );
}

/** Computed from the library on the device, so it works offline. `links` follow the Top 10. */
export function LibrarySummary({ links }: { links: ReactNode }): ReactElement {
  const { time_zone: timeZone } = useProfile();
  const topTen = useTopTen();
  const entries = useLibraryEntries();
  const { counts, activities } = useMemo(
    () => ({
      counts: countFinishedTitles(entries),
      activities: listRecentActivity(entries, timeZone, ACTIVITY_ROW_COUNT),
    }),
    [entries, timeZone],
  );

  return (
    <>
      <FinishedCounts counts={counts} />
      <TopTenSection
        titles={topTen.map(({ title }) => title)}
        emptyMessage="Open a favourite and choose Add to Top 10."
        action={topTen.length > 0 ? REORDER_ACTION : undefined}
      />
      {links}
      <Section title="Recent activity">
        {activities.length === 0 && (
          <Notice
            icon="activity"
            message="What you watch and read shows here."
            action={SEARCH_ACTION}
          />
        )}
        {activities.map((activity) => (
          <ActivityRow
            key={activity.title.id}
            title={activity.title}
            caption={getActivityCaption(activity)}
            rating={activity.rating}
            occurredAt={activity.occurredAt}
          />
        ))}
      </Section>
      <RecentRatings entries={entries} />
    </>
  );
}
