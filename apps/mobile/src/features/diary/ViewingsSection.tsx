import type { TrackedTitle } from '@tracker/core/catalogue';
import { canAddViewing, listViewings, type LoggedViewing } from '@tracker/core/diary';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import {
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  Row,
  Section,
  spacing,
  StarRating,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { useTitleRecord } from '../sync/index.ts';
import { formatViewingDate, getNotePreview } from './diary-text.ts';
import { ViewingSheet } from './ViewingSheet.tsx';

const COLLAPSED_ROW_COUNT = 3;

function ViewingRow({
  viewing: { viewed_on, rating, note },
  onPress,
}: {
  viewing: LoggedViewing;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      role="button"
      accessibilityHint="Edits this entry"
      onPress={onPress}
      style={styles.row}
    >
      <Column isFlexible gap="xs">
        <Row gap="sm" isWrapping>
          <Text variant="strong">{formatViewingDate(viewed_on)}</Text>
          {rating !== null && <StarRating rating={rating} />}
        </Row>
        {note !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {getNotePreview(note)}
          </Text>
        )}
      </Column>
      <Icon name="pencil" size={18} color="textMuted" />
    </Touchable>
  );
}

/** A film's or a book's diary entries on Title Detail. A series is logged by episode. */
export function ViewingsSection({ title }: { title: TrackedTitle }): ReactElement | null {
  const cells = useTitleRecord(title.id, (record) => record.viewings);
  const [editedViewingId, setEditedViewingId] = useState<string>();
  const [isExpanded, setIsExpanded] = useState(false);
  if (title.type === 'series') return null;

  const viewings = listViewings(cells);
  const shownViewings = isExpanded ? viewings : viewings.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: `Show all ${viewings.length}`, onPress: () => setIsExpanded(true) };
  const repeatLabel = title.type === 'book' ? 'Log a reread' : 'Log a rewatch';
  return (
    <Section
      title="Diary"
      action={shownViewings.length < viewings.length ? expandAction : undefined}
    >
      <Card variant="rows">
        {shownViewings.map((viewing) => (
          <Fragment key={viewing.id}>
            <ViewingRow viewing={viewing} onPress={() => setEditedViewingId(viewing.id)} />
            <Divider />
          </Fragment>
        ))}
        <ListRow
          icon={viewings.length > 0 ? 'repeat' : 'calendar-plus'}
          title={viewings.length > 0 ? repeatLabel : 'Log with a date'}
          isDisabled={!canAddViewing(cells)}
          onPress={() => setEditedViewingId(createUuid())}
        />
        {editedViewingId !== undefined && (
          <ViewingSheet
            title={title}
            viewingId={editedViewingId}
            onClose={() => setEditedViewingId(undefined)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
});
