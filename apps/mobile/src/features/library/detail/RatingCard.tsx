import type { TrackedTitle } from '@tracker/core/catalogue';
import { clearRating, setRating } from '@tracker/core/library';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Row, spacing, StarRatingInput, Text } from '../../../ui/index.ts';
import { useLibraryEntry } from '../../sync/index.ts';
import { useUndoableEdit } from '../editing/edit-hooks.ts';

export function RatingCard({ title }: { title: TrackedTitle }): ReactElement {
  const rating = useLibraryEntry(title.id)?.rating ?? null;
  const editWithUndo = useUndoableEdit();
  return (
    <Card>
      <Row justify="space-between">
        <Text aria-hidden variant="label" color="textMuted">
          Your rating
        </Text>
        {rating !== null && (
          <Button
            label="Clear"
            accessibilityLabel="Clear rating"
            variant="ghost"
            size="small"
            onPress={() => editWithUndo(title, clearRating, 'Rating cleared')}
            style={styles.clearButton}
          />
        )}
      </Row>
      <StarRatingInput
        label="Your rating"
        rating={rating}
        onChange={(nextRating) =>
          editWithUndo(
            title,
            (context) => setRating(context, nextRating),
            `Rated ${nextRating} out of 10`,
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginVertical: -spacing.lg, marginRight: -spacing.lg },
});
