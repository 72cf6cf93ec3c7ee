import type { TrackedTitle } from '@tracker/core/catalogue';
import { clearRating, setRating } from '@tracker/core/library';
import type { ReactElement } from 'react';
import { Card, StarRatingInput } from '../../../ui/index.ts';
import { useLibraryEntry } from '../../sync/index.ts';
import { useUndoableEdit } from '../editing/edit-hooks.ts';

export function RatingCard({ title }: { title: TrackedTitle }): ReactElement {
  const rating = useLibraryEntry(title.id)?.rating ?? null;
  const editWithUndo = useUndoableEdit();
  return (
    <Card variant="rows">
      <StarRatingInput
        label="Your rating"
        clearLabel="Clear rating"
        rating={rating}
        onChange={(nextRating) =>
          editWithUndo(
            title,
            (context) => setRating(context, nextRating),
            `Rated ${nextRating} out of 10`,
          )
        }
        onClear={() => editWithUndo(title, clearRating, 'Rating cleared')}
      />
    </Card>
  );
}
