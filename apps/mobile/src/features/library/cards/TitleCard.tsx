import type { TitleSummary } from '@tracker/core/catalogue';
import type { LibraryEntry } from '@tracker/core/library';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Poster, sizes, spacing, Text, Touchable } from '../../../ui/index.ts';
import { useIsTitleHeld } from '../../media-servers/index.ts';
import { useLibraryEntry } from '../../sync/index.ts';
import { STATUS_DISPLAY } from '../status-display.ts';
import { getTitleHref } from '../title-href.ts';
import { getTitleLabel } from './title-label.ts';

interface TitleCardProps {
  title: TitleSummary;
  width?: number;
  caption?: string;
  /** PosterButtons, in the corner where a library entry has its stickers. */
  actions?: ReactNode;
}

function EntryStickers({ entry: { status, rating } }: { entry: LibraryEntry }): ReactElement {
  const isStatusImplied = status === 'done' && rating !== null;
  return (
    <View style={styles.stickers}>
      {!isStatusImplied && <Badge {...STATUS_DISPLAY[status]} isSticker />}
      {rating !== null && <Badge icon="star" label={String(rating)} isSticker />}
    </View>
  );
}

/** A poster with the member's own status and rating. Opens Title Detail. */
export function TitleCard({
  title,
  width = sizes.posterCard,
  caption,
  actions,
}: TitleCardProps): ReactElement {
  const entry = useLibraryEntry(title.id);
  const isHeld = useIsTitleHeld(title.id);
  return (
    <View style={{ width }}>
      <Touchable
        role="link"
        aria-label={getTitleLabel(title, entry, isHeld, caption)}
        onPress={() => router.push(getTitleHref(title.id))}
      >
        <Poster title={title} width={width}>
          {entry && <EntryStickers entry={entry} />}
          {isHeld && (
            <View style={styles.heldSticker}>
              <Badge icon="server" tone="muted" isSticker />
            </View>
          )}
        </Poster>
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {title.title}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {caption}
          </Text>
        ) : null}
      </Touchable>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stickers: {
    position: 'absolute',
    top: 6,
    right: -spacing.xs,
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
  heldSticker: { position: 'absolute', right: -spacing.xs, bottom: -spacing.xs },
  actions: { position: 'absolute', top: 0, right: 0 },
  name: { marginTop: spacing.sm },
});
