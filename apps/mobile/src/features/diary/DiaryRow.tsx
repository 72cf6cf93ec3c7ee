import { listItemEpisodes, type DiaryItem } from '@tracker/core/diary';
import { formatEpisodeRanges } from '@tracker/core/library';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Column,
  IconButton,
  Poster,
  Row,
  spacing,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { getTitleHref, TitleFacts } from '../library/index.ts';
import { DayLabel } from './DayLabel.tsx';
import { formatViewingDate, getNotePreview } from './diary-text.ts';

interface DiaryRowProps {
  item: DiaryItem;
  isFirstOfDay: boolean;
  onEdit: (item: DiaryItem) => void;
}

const POSTER_WIDTH = 44;

export const DiaryRow = memo(function DiaryRow({
  item,
  isFirstOfDay,
  onEdit,
}: DiaryRowProps): ReactElement {
  const { title, date } = item;
  const isViewing = item.kind === 'viewing';
  const rating = isViewing ? item.rating : null;
  const note = isViewing && item.viewing.note ? getNotePreview(item.viewing.note) : undefined;
  const episodes = isViewing ? undefined : formatEpisodeRanges(listItemEpisodes(item));
  const name = `${title.title}, ${formatViewingDate(date)}`;
  return (
    <Row>
      <Touchable
        role="link"
        aria-label={[name, episodes, rating && `rated ${rating}`].filter(Boolean).join(', ')}
        accessibilityHint={note}
        onPress={() => router.push(getTitleHref(title.id))}
        style={styles.link}
      >
        {date !== null && <DayLabel date={isFirstOfDay ? date : null} />}
        <Poster title={title} width={POSTER_WIDTH}>
          {rating !== null && (
            <View style={styles.sticker}>
              <Badge icon="star" label={String(rating)} isSticker />
            </View>
          )}
        </Poster>
        <Column isFlexible>
          <Text variant="strong" numberOfLines={2}>
            {title.title}
          </Text>
          {episodes === undefined ? (
            <TitleFacts title={title} />
          ) : (
            <Text variant="label" color="series" numberOfLines={2}>
              {episodes}
            </Text>
          )}
          {note !== undefined && (
            <Text variant="caption" numberOfLines={2}>
              {note}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton label={`Edit ${name}`} icon="ellipsis" onPress={() => onEdit(item)} />
    </Row>
  );
});

const styles = StyleSheet.create({
  sticker: { position: 'absolute', top: -spacing.xs, right: -spacing.sm },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
