import type { TitleSummary } from '@tracker/core/catalogue';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  formatRelativeTime,
  Poster,
  Row,
  sizes,
  spacing,
  StarRating,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { getTitleHref } from '../library/index.ts';

interface ActivityRowProps {
  title: TitleSummary;
  /** What was done, shown above the title. */
  caption: ReactNode;
  rating: number | null;
  occurredAt: number | null;
}

export function ActivityRow({
  title,
  caption,
  rating,
  occurredAt,
}: ActivityRowProps): ReactElement {
  return (
    <Touchable role="link" onPress={() => router.push(getTitleHref(title.id))} style={styles.row}>
      <Poster title={title} width={sizes.posterThumbnail} />
      <Column gap="xs" isFlexible>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {title.title}
        </Text>
        <Row isWrapping style={styles.details}>
          {rating !== null && <StarRating rating={rating} size={14} />}
          {occurredAt !== null && (
            <Text variant="caption" color="textMuted">
              {formatRelativeTime(occurredAt)}
            </Text>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { columnGap: spacing.sm },
});
