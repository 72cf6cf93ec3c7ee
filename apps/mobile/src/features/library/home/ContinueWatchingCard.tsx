import { formatEpisode, type ContinueWatchingEntry } from '@tracker/core/library';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  formatNumber,
  IconButton,
  Poster,
  ProgressBar,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../../ui/index.ts';
import { formatNextEpisode } from '../episodes/episode-text.ts';
import { getTitleHref } from '../title-href.ts';

interface ContinueWatchingCardProps {
  entry: ContinueWatchingEntry;
  width: number;
  onMarkNext: () => void;
}

const POSTER_WIDTH = 88;

export function ContinueWatchingCard({
  entry: { title, progress },
  width,
  onMarkNext,
}: ContinueWatchingCardProps): ReactElement {
  const styles = useStyles();
  const nextEpisodeText = formatNextEpisode(progress.nextEpisode);
  const remainingText = `${formatNumber(progress.airedCount - progress.markedCount)} left`;
  return (
    <View style={{ width }}>
      <Touchable
        role="link"
        aria-label={`${title.title}, ${nextEpisodeText}, ${remainingText}`}
        onPress={() => router.push(getTitleHref(title.id))}
        style={styles.card}
      >
        <Poster title={title} width={POSTER_WIDTH} />
        <Column aria-hidden isFlexible gap="sm" justify="space-between">
          <Column gap="xs">
            <Text variant="strong" numberOfLines={2}>
              {title.title}
            </Text>
            <Text variant="title" color="accentText">
              {nextEpisodeText}
            </Text>
          </Column>
          <Column gap="xs" justify="center" style={styles.progress}>
            <Text variant="caption" color="textMuted">
              {remainingText}
            </Text>
            <ProgressBar label="Progress" percent={progress.percent} />
          </Column>
        </Column>
      </Touchable>
      <IconButton
        label={`Mark ${title.title} ${formatEpisode(progress.nextEpisode)} watched`}
        icon="check"
        variant="primary"
        onPress={onMarkNext}
        style={styles.markButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  progress: { minHeight: sizes.touchTarget, marginRight: sizes.touchTarget + spacing.md },
  markButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
