import type { TitleSummary } from '@tracker/core/catalogue';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Column, Poster, Row, sizes, spacing, Text, Touchable } from '../../../ui/index.ts';
import { useIsTitleHeld } from '../../media-servers/index.ts';
import { useLibraryEntry } from '../../sync/index.ts';
import { getTitleHref } from '../title-href.ts';
import { AddToWatchlistButton } from './AddToWatchlistButton.tsx';
import { StatusBadge } from './StatusBadge.tsx';
import { getTitleLabel } from './title-label.ts';
import { TitleFacts } from './TitleFacts.tsx';

interface TitleRowProps {
  title: TitleSummary;
  caption?: string;
  /** Replaces the button that adds an untracked title to the watchlist. */
  trailing?: ReactNode;
}

/** A list row with the member's own status and rating. Opens Title Detail. */
export function TitleRow({ title, caption, trailing }: TitleRowProps): ReactElement {
  const entry = useLibraryEntry(title.id);
  const isHeld = useIsTitleHeld(title.id);
  return (
    <Row gap="sm">
      <Touchable
        role="link"
        aria-label={getTitleLabel(title, entry, isHeld, caption)}
        onPress={() => router.push(getTitleHref(title.id))}
        style={styles.link}
      >
        <Poster title={title} width={sizes.posterThumbnail} />
        <Column isFlexible gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {title.title}
          </Text>
          <TitleFacts title={title} detail={title.authors[0]} />
          <Row gap="xs" isWrapping>
            {entry && <StatusBadge entry={entry} />}
            {entry?.rating ? <Badge icon="star" label={String(entry.rating)} /> : null}
            {isHeld && <Badge icon="server" tone="muted" label="On my servers" />}
            {caption ? (
              <Text variant="caption" color="textMuted">
                {caption}
              </Text>
            ) : null}
          </Row>
        </Column>
      </Touchable>
      {trailing ?? (!entry && <AddToWatchlistButton title={title} />)}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
