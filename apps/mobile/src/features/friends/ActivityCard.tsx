import { describeActivity, type FeedCard } from '@tracker/core/friends';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Row, spacing, Text, Touchable } from '../../ui/index.ts';
import { ActivityRow } from '../profile/index.ts';
import { openMemberProfile } from './navigation.ts';
import { ReviewText } from './ReviewText.tsx';

interface ActivityCardProps {
  card: FeedCard;
  /** False on the friend's own profile. */
  isFriendShown: boolean;
}

export function ActivityCard({ card, isFriendShown }: ActivityCardProps): ReactElement {
  const { friend, title, rating, review } = card;
  const phrase = describeActivity(card, title.type);
  const caption = isFriendShown ? (
    <>
      <Text variant="label">{friend.display_name}</Text> {phrase}
    </>
  ) : (
    upperFirst(phrase)
  );
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <ActivityRow
          title={title}
          caption={caption}
          rating={rating}
          occurredAt={card.occurred_at}
        />
        {isFriendShown && (
          <Touchable
            role="link"
            aria-label={`Profile of ${friend.display_name}`}
            onPress={() => openMemberProfile(friend)}
          >
            <Avatar name={friend.display_name} url={friend.avatar_url} />
          </Touchable>
        )}
      </Row>
      {review && <ReviewText review={review} author={friend} titleKey={title.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
});
