import type { TitleSummary } from '@tracker/core/catalogue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../platform/connectivity.ts';
import { Button, Notice, Row, spacing } from '../../../ui/index.ts';
import { getTitleHref, useAddToWatchlist } from '../../library/index.ts';
import { useLibraryEntry } from '../../sync/index.ts';
import type { Roulette } from './roulette-state.ts';

function WatchlistButton({ title }: { title: TitleSummary }): ReactElement {
  const addToWatchlist = useAddToWatchlist();
  const entry = useLibraryEntry(title.id);
  const addedLabel = entry?.status === 'watchlist' ? 'On your watchlist' : 'In your library';
  return (
    <Button
      label={entry ? addedLabel : 'Add to watchlist'}
      icon={entry ? 'check' : 'bookmark-plus'}
      variant="ghost"
      size="small"
      isDisabled={Boolean(entry)}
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

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: spacing.md } });
