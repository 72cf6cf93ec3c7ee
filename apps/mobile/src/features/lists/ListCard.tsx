import type { TitleSummary } from '@tracker/core/catalogue';
import { LIST_COVER_COUNT } from '@tracker/core/lists';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  Icon,
  Poster,
  POSTER_HEIGHT_RATIO,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui/index.ts';

interface ListCardProps {
  name: string;
  caption: string;
  coverTitles: readonly TitleSummary[];
  onPress: () => void;
}

const COVER_WIDTH = sizes.posterThumbnail;
const COVER_HEIGHT = COVER_WIDTH * POSTER_HEIGHT_RATIO;
const COVER_OFFSET = 22;
const COVER_ROTATION_DEGREES = 5;
const COVER_INDEXES_BACK_TO_FRONT = range(LIST_COVER_COUNT).reverse();

export function ListCard({ name, caption, coverTitles, onPress }: ListCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="link" aria-label={`${name}, ${caption}`} onPress={onPress} style={styles.card}>
      <View style={styles.covers}>
        {COVER_INDEXES_BACK_TO_FRONT.map((index) => {
          const title = coverTitles[index];
          const rotate = `${(index - 1) * COVER_ROTATION_DEGREES}deg`;
          return (
            <View
              key={index}
              style={[styles.cover, { left: index * COVER_OFFSET, transform: [{ rotate }] }]}
            >
              {title && <Poster title={title} width={COVER_WIDTH} />}
            </View>
          );
        })}
      </View>
      <Column isFlexible gap="xs">
        <Text variant="strong" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Column>
      <Icon name="chevron-right" size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  covers: {
    width: COVER_WIDTH + (LIST_COVER_COUNT - 1) * COVER_OFFSET + spacing.md,
    height: COVER_HEIGHT,
  },
  cover: {
    position: 'absolute',
    width: COVER_WIDTH,
    height: COVER_HEIGHT,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: colors.surface,
  },
}));
