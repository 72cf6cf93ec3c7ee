import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, sizes, Text, Touchable } from '../../../ui/index.ts';
import { AddToWatchlistButton, TitleCard } from '../../library/index.ts';

export interface ShelfItem {
  title: TitleSummary;
  caption: string;
}

/** Fits the two actions on one line. */
const CARD_WIDTH = 136;

export function SuggestionCard({
  title,
  caption,
  onDismiss,
}: ShelfItem & { onDismiss: () => void }): ReactElement {
  const actions = (
    <Row>
      <Touchable
        role="button"
        aria-label={`Not interested in ${title.title}`}
        onPress={onDismiss}
        style={styles.dismissButton}
      >
        <Text variant="caption" color="textMuted">
          Not interested
        </Text>
      </Touchable>
      <AddToWatchlistButton title={title} />
    </Row>
  );
  return <TitleCard title={title} width={CARD_WIDTH} caption={caption} action={actions} />;
}

const styles = StyleSheet.create({
  dismissButton: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
