import type { TitleSummary } from '@tracker/core/catalogue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  IconButton,
  Poster,
  ProgressBar,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsTextLarge,
  type IconName,
} from '../../../ui/index.ts';
import { getTitleHref } from '../title-href.ts';

interface ProgressCardProps {
  title: TitleSummary;
  width: number;
  headline: string;
  caption: string;
  /** Null hides the bar. */
  percent: number | null;
  action: { label: string; icon: IconName; onPress: () => void };
}

const POSTER_WIDTH = 88;

/** A title in progress, with one button that advances it. Opens Title Detail. */
export function ProgressCard({
  title,
  width,
  headline,
  caption,
  percent,
  action,
}: ProgressCardProps): ReactElement {
  const styles = useStyles();
  const posterWidth = useIsTextLarge() ? sizes.posterThumbnail : POSTER_WIDTH;
  return (
    <View style={{ width }}>
      <Touchable
        role="link"
        aria-label={`${title.title}, ${headline}, ${caption}`}
        onPress={() => router.push(getTitleHref(title.id))}
        style={styles.card}
      >
        <Poster title={title} width={posterWidth} />
        <Column aria-hidden isFlexible gap="sm" justify="space-between">
          <Column gap="xs">
            <Text variant="strong" numberOfLines={2}>
              {title.title}
            </Text>
            <Text variant="title" color="accentText">
              {headline}
            </Text>
          </Column>
          <Column gap="xs" justify="center" style={styles.progress}>
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
            {percent !== null && <ProgressBar label="Progress" percent={percent} />}
          </Column>
        </Column>
      </Touchable>
      <IconButton {...action} variant="primary" style={styles.actionButton} />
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
  actionButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
