import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  previewRouletteRoute,
  spinRouletteRoute,
  type PoolPreview,
  type RoulettePick,
  type RouletteRequest,
  type Shortage,
} from '@tracker/core/discover';
import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { useApi } from '../../../platform/api-context.ts';
import { playHaptic, showErrorToast, useReducedMotion } from '../../../ui/index.ts';
import { FRIEND_DATA_KEY } from '../../friends/index.ts';
import { useSyncNow, useUnsentEditCount } from '../../sync/index.ts';
import { useSuggestions } from '../home/queries.ts';
import { advanceReel, createReel, type Reel } from './reel.ts';

export interface Roulette {
  preview: UseQueryResult<PoolPreview | Shortage>;
  /** Undefined until the pool is known, and during a shortage. */
  reel: Reel | undefined;
  /** Set from the moment the reel starts to turn. */
  pick: RoulettePick | undefined;
  /** True while the server draws. */
  isDrawing: boolean;
  isTurning: boolean;
  startSpin: () => void;
  finishSpin: () => void;
  clearPick: () => void;
}

export function useRoulette(request: RouletteRequest): Roulette {
  const api = useApi();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  const hasUnsentEdits = useUnsentEditCount() > 0;
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  // A member's first suggestions can arrive after the roulette opens, and they enlarge the pool.
  const hasSuggestions = Boolean(useSuggestions().data?.length);
  const [spin, setSpin] = useState<{ pick: RoulettePick; reel: Reel }>();
  const [isTurning, setIsTurning] = useState(false);

  /** The server builds the pool, so it needs the latest watchlist first. */
  async function sendUnsentEdits(): Promise<void> {
    if (hasUnsentEdits) await syncNow();
  }

  const previewKey = [FRIEND_DATA_KEY, 'roulette', request, hasSuggestions];
  const preview = useQuery({
    queryKey: previewKey,
    async queryFn() {
      await sendUnsentEdits();
      return api.callRoute(previewRouletteRoute, { body: request });
    },
    enabled: isFocused && !spin,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const reel =
    spin?.reel ?? (preview.data?.outcome === 'ready' ? createReel(preview.data.reel) : undefined);

  function showSpinReply(reply: RoulettePick | Shortage): void {
    if (reply.outcome === 'shortage') {
      queryClient.setQueryData(previewKey, reply);
      setSpin(undefined);
      return;
    }
    setSpin({ pick: reply, reel: advanceReel(reel ?? createReel([reply.title]), reply.title) });
    setIsTurning(!isMotionReduced);
  }

  const draw = useMutation({
    async mutationFn() {
      await sendUnsentEdits();
      return api.callRoute(spinRouletteRoute, { body: request });
    },
    onSuccess: showSpinReply,
    onError: showErrorToast,
  });

  return {
    preview,
    reel,
    pick: spin?.pick,
    isDrawing: draw.isPending,
    isTurning,
    startSpin: () => {
      playHaptic();
      draw.mutate();
    },
    finishSpin: useCallback(() => setIsTurning(false), []),
    clearPick: () => setSpin(undefined),
  };
}
