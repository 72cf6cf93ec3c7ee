import { useStore } from 'zustand';
import { createRequiredContext } from '../../platform/required-context.ts';
import type { SyncEngine } from '../../sync/engine.ts';
import type { SyncState } from '../../sync/state.ts';

export const [SyncEngineContext, useSyncEngine] =
  createRequiredContext<SyncEngine>('SyncEngineContext');

export function useSyncState<Selected>(selectValue: (state: SyncState) => Selected): Selected {
  return useStore(useSyncEngine().store, selectValue);
}
