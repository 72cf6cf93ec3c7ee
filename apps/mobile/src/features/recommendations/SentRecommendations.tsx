import { getStatusLabel } from '@tracker/core/library';
import type { SentRecommendation } from '@tracker/core/recommendations';
import { lowerFirst } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Divider, EmptyState, formatRelativeTime } from '../../ui/index.ts';
import { MemberRow } from '../friends/index.ts';
import { TitleRow } from '../library/index.ts';
import { useSentRecommendations } from './queries.ts';
import { RecommendationList } from './RecommendationList.tsx';
import { RecommendationNote } from './RecommendationNote.tsx';

function describeOutcome({ recipient_entry: entry, title }: SentRecommendation): string {
  if (!entry) return 'Not added yet';
  if (entry.status !== 'done') return getStatusLabel(entry.status, title.type);
  return entry.finished_at
    ? `Finished ${lowerFirst(formatRelativeTime(entry.finished_at))}`
    : 'Finished';
}

function SentItem({ recommendation }: { recommendation: SentRecommendation }): ReactElement {
  const { recipient, title, note, created_at } = recommendation;
  const rating = recommendation.recipient_entry?.rating;
  return (
    <>
      <TitleRow
        title={title}
        caption={`Sent ${lowerFirst(formatRelativeTime(created_at))}`}
        trailing={false}
      />
      <RecommendationNote note={note} />
      <Divider />
      <MemberRow
        member={recipient}
        caption={describeOutcome(recommendation)}
        trailing={rating ? <Badge label={`Rated ${rating}`} /> : null}
      />
    </>
  );
}

export function SentRecommendations(): ReactElement {
  return (
    <RecommendationList
      query={useSentRecommendations()}
      renderCardContent={(item) => <SentItem recommendation={item} />}
      emptyState={
        <EmptyState
          icon="send"
          title="Nothing sent yet"
          message="Open a title and choose Recommend to friend."
          action={{ label: 'Open Library', onPress: () => router.navigate('/library') }}
        />
      }
    />
  );
}
