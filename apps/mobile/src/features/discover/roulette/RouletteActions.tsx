import type { TitleSummary } from '@tracker/core/catalogue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../platform/connectivity.ts';
import { Button, Icon, Notice, Row, sizes, spacing, Text } from '../../../ui/index.ts';
import { getTitleHref, useAddToWatchlist } from '../../library/index.ts';
import { useLibraryEntry } from '../../sync/index.ts';
import type { Roulette } from './roulette-state.ts';

function WatchlistButton({ title }: { title: TitleSummary }): ReactElement {
  const addToWatchlist = useAddToWatchlist();
  const entry = useLibraryEntry(title.id);
  if (entry) {
    return (
      <Row role="status" gap="sm" justify="center" style={styles.addedStatus}>
        <Icon name="check" size={18} color="success" />
        <Text variant="label" color="textMuted">
          {entry.status === 'watchlist' ? 'On your watchlist' : 'In your library'}
        </Text>
      </Row>
    );
  }
  return (
    <Button
      label="Add to watchlist"
      icon="bookmark-plus"
      variant="ghost"
      size="small"
      onPress={() => addToWatchlist(title)}
    />
  );
}

export function RouletteActions({ roulette }: { roulette: Roulette }): ReactElement {
  const { preview, pick, isDrawing, isTurning, startSpin } = roulette;
  const isOnline = useIsOnline();
  const winner = isTurning ? undefined : pick?.title;
  const isPoolReady = Boolean(pick) || preview.data?.outcome === 'ready';
  return (
    <>
      {!isOnline && <Notice icon="cloud-off" message="Spinning needs a connection" />}
      {winner && <WatchlistButton title={winner} />}
      <Row gap="sm" align="stretch">
        <Button
          label={winner ? 'Spin again' : 'Spin'}
          icon="dices"
          variant={winner ? 'secondary' : 'primary'}
          isBusy={isDrawing || isTurning}
          isDisabled={!isOnline || !isPoolReady}
          onPress={startSpin}
          style={styles.button}
        />
        {winner && (
          <Button
            label="Open"
            onPress={() => router.push(getTitleHref(winner.id))}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  addedStatus: { minHeight: sizes.touchTarget },
  button: { flex: 1, paddingHorizontal: spacing.md },
});
