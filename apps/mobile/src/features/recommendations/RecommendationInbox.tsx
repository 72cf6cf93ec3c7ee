import type { ReceivedRecommendation } from '@tracker/core/recommendations';
import { union } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../platform/connectivity.ts';
import {
  Badge,
  Button,
  EmptyState,
  formatRelativeTime,
  Row,
  showUndoToast,
  spacing,
} from '../../ui/index.ts';
import { MemberRow } from '../friends/index.ts';
import { TitleRow, useAddToWatchlist } from '../library/index.ts';
import { useLibraryEntry } from '../sync/index.ts';
import {
  useMarkSeen,
  usePendingDismissalIds,
  useReceivedRecommendations,
  useSetRecommendationDismissed,
} from './queries.ts';
import { RecommendationList } from './RecommendationList.tsx';
import { RecommendationNote } from './RecommendationNote.tsx';

/** Marks `items` as seen while the screen has focus. Returns the ids that were new on this visit. */
function useMarkSeenOnFocus(items: ReceivedRecommendation[] | undefined): string[] {
  const { mutate: markRecommendationsSeen } = useMarkSeen();
  const [newIds, setNewIds] = useState<string[]>([]);
  useFocusEffect(
    useCallback(() => {
      const unseenIds = (items ?? []).filter(({ seen }) => !seen).map(({ id }) => id);
      if (unseenIds.length === 0) return;
      setNewIds((ids) => union(ids, unseenIds));
      markRecommendationsSeen(unseenIds);
    }, [items, markRecommendationsSeen]),
  );
  useFocusEffect(useCallback(() => () => setNewIds([]), []));
  return newIds;
}

interface InboxItemProps {
  recommendation: ReceivedRecommendation;
  isNew: boolean;
  onDismiss: () => void;
}

function InboxItem({ recommendation, isNew, onDismiss }: InboxItemProps): ReactElement {
  const { sender, title, note, created_at } = recommendation;
  const entry = useLibraryEntry(title.id);
  const addToWatchlist = useAddToWatchlist();
  const isOnline = useIsOnline();
  return (
    <>
      <MemberRow
        member={sender}
        caption={formatRelativeTime(created_at)}
        trailing={isNew && <Badge label="New" />}
      />
      <RecommendationNote note={note} />
      <TitleRow title={title} trailing={false} />
      <Row gap="xs" isWrapping style={styles.actions}>
        {!entry && (
          <Button
            label="Add to watchlist"
            accessibilityLabel={`Add to watchlist, ${title.title}`}
            size="small"
            onPress={() => addToWatchlist(title)}
          />
        )}
        <Button
          label="Dismiss"
          accessibilityLabel={`Dismiss, ${title.title}`}
          variant="secondary"
          size="small"
          isDisabled={!isOnline}
          onPress={onDismiss}
        />
      </Row>
    </>
  );
}

export function RecommendationInbox(): ReactElement {
  const query = useReceivedRecommendations();
  const newIds = useMarkSeenOnFocus(query.data);
  const hiddenIds = usePendingDismissalIds();
  const { mutate: setRecommendationDismissed } = useSetRecommendationDismissed();

  function dismissRecommendation(id: string): void {
    setRecommendationDismissed({ id, isDismissed: true });
    showUndoToast('Recommendation dismissed', () =>
      setRecommendationDismissed({ id, isDismissed: false }),
    );
  }

  return (
    <RecommendationList
      query={query}
      hiddenIds={hiddenIds}
      renderCardContent={(item) => (
        <InboxItem
          recommendation={item}
          isNew={!item.seen || newIds.includes(item.id)}
          onDismiss={() => dismissRecommendation(item.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="inbox"
          title="No recommendations yet"
          message="When a friend recommends a film, series or book, it arrives here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ actions: { paddingVertical: spacing.sm } });
