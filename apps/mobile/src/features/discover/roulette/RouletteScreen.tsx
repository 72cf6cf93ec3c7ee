import { liftConstraint, rouletteRequestSchema } from '@tracker/core/discover';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../../platform/connectivity.ts';
import {
  Column,
  EmptyState,
  ErrorState,
  formatCount,
  IconButton,
  Screen,
  Text,
} from '../../../ui/index.ts';
import { useFriendList } from '../../friends/index.ts';
import { FirstSyncGate } from '../../library/index.ts';
import { useMemberRecord } from '../../sync/index.ts';
import { PickDetails } from './PickDetails.tsx';
import { PoolShortage } from './PoolShortage.tsx';
import { useRoulette } from './roulette-state.ts';
import { RouletteActions } from './RouletteActions.tsx';
import { RouletteOptions } from './RouletteOptions.tsx';
import { ReelSkeleton, RouletteReel } from './RouletteReel.tsx';

const SCREEN_TITLE = 'Roulette';
const DEFAULT_REQUEST = rouletteRequestSchema.parse({});

function SpinScreen({ list }: { list?: { id: string; name: string } }): ReactElement {
  const isOnline = useIsOnline();
  const friends = useFriendList().data?.friends ?? [];
  const [options, setOptions] = useState(DEFAULT_REQUEST);
  const request = {
    ...options,
    list_id: list?.id ?? null,
    // A friendship can end while this screen is open.
    friend_ids: options.friend_ids.filter((id) => friends.some((friend) => friend.id === id)),
  };
  const roulette = useRoulette(request);
  const { preview, reel, pick, isDrawing, isTurning } = roulette;
  const winner = isTurning ? undefined : pick;

  function renderStage(): ReactElement {
    if (reel) {
      return (
        <RouletteReel
          reel={reel}
          isTurning={isTurning}
          hasWinner={Boolean(winner)}
          onStop={roulette.finishSpin}
        />
      );
    }
    if (preview.data?.outcome === 'shortage') {
      return (
        <PoolShortage
          causes={preview.data.causes}
          isList={Boolean(list)}
          onLift={(constraint) => setOptions(liftConstraint(request, constraint))}
        />
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off"
          title="The roulette is offline"
          message="You can still choose from your library."
          action={{ label: 'Go to Library', onPress: () => router.dismissTo('/library') }}
        />
      );
    }
    if (!preview.error) return <ReelSkeleton />;
    return <ErrorState error={preview.error} onRetry={() => void preview.refetch()} />;
  }

  function getCaption(): string | undefined {
    if (isTurning) return 'And tonight it is…';
    if (winner || preview.data?.outcome !== 'ready') return undefined;
    const countText = formatCount(preview.data.title_count, 'title');
    return list ? `${countText} from ${list.name}` : `${countText} in the draw`;
  }

  const caption = getCaption();
  return (
    <Screen
      variant="modal"
      title={SCREEN_TITLE}
      footer={<RouletteActions roulette={roulette} />}
      actions={
        winner && (
          <IconButton
            label="Change filters"
            icon="sliders-horizontal"
            isDisabled={isDrawing}
            onPress={roulette.clearPick}
          />
        )
      }
    >
      <Column gap="xs">
        {renderStage()}
        {caption ? (
          <Text aria-live="polite" variant="title" align="center" numberOfLines={3}>
            {caption}
          </Text>
        ) : null}
      </Column>
      {winner && <PickDetails pick={winner} />}
      {!pick && <RouletteOptions request={request} onChange={setOptions} />}
    </Screen>
  );
}

/** With `listId`, the roulette spins on that list of the member's. */
export function RouletteScreen({ listId }: { listId?: string }): ReactElement {
  const { lists } = useMemberRecord();
  if (!listId) return <SpinScreen />;
  const name = lists?.[listId]?.value;
  if (name) return <SpinScreen list={{ id: listId, name }} />;
  return (
    <Screen variant="modal" title={SCREEN_TITLE}>
      <FirstSyncGate>
        <EmptyState icon="list" title="This list is not available" />
      </FirstSyncGate>
    </Screen>
  );
}
