import type { RatedTitle } from '@tracker/core/profile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Poster, spacing, StarRating, Text, Touchable } from '../../ui/index.ts';
import { getTitleHref } from '../library/index.ts';

/** Unlike TitleCard, it shows the given rating, which need not be the viewer's own. */
export function RatedTitleCard({
  title,
  rating,
  width,
}: RatedTitle & { width: number }): ReactElement {
  return (
    <Touchable
      role="link"
      aria-label={`${title.title}, rated ${rating} out of 10`}
      onPress={() => router.push(getTitleHref(title.id))}
      style={{ width, gap: spacing.xs }}
    >
      <Poster title={title} width={width} />
      <Text variant="label" numberOfLines={1}>
        {title.title}
      </Text>
      <StarRating rating={rating} size={13} />
    </Touchable>
  );
}
