import { getTitleType, type TitleKey } from '@tracker/core/catalogue';
import type { FriendEntry } from '@tracker/core/friends';
import { getStatusLabel } from '@tracker/core/library';
import { mean, round } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../platform/connectivity.ts';
import { Button, Column, ErrorState, formatCount, Section, StarRating } from '../../ui/index.ts';
import { MemberRow } from './MemberRow.tsx';
import { useFriendEntries } from './queries.ts';
import { ReviewText } from './ReviewText.tsx';

const COLLAPSED_ENTRY_COUNT = 5;

function describeRatings(entries: FriendEntry[]): string | undefined {
  const ratings = entries.flatMap(({ rating }) => rating ?? []);
  if (ratings.length < 2) return undefined;
  return `Average ${round(mean(ratings), 1)} from ${formatCount(ratings.length, 'rating')}`;
}

/** Title Detail's section of friends' ratings and reviews. Absent when no friend has the title. */
export function FriendEntries({ titleKey }: { titleKey: TitleKey }): ReactElement | null {
  const { data: entries = [], error, refetch } = useFriendEntries(titleKey);
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasFailed = error !== null && isOnline;
  if (entries.length === 0 && !hasFailed) return null;

  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <Section title="From your friends" subtitle={describeRatings(entries)}>
      {hasFailed && <ErrorState isCompact error={error} onRetry={() => void refetch()} />}
      <Column gap="sm">
        {visibleEntries.map(({ friend, status, rating, review }) => (
          <Column key={friend.id}>
            <MemberRow
              member={friend}
              caption={getStatusLabel(status, getTitleType(titleKey))}
              trailing={rating !== null && <StarRating rating={rating} size={14} />}
            />
            {review && <ReviewText review={review} author={friend} titleKey={titleKey} />}
          </Column>
        ))}
      </Column>
      {visibleEntries.length < entries.length && (
        <Button
          label={`Show all ${entries.length}`}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
