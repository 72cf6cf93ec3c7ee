import { useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '../../platform/required-context.ts';
import type { SyncEngine } from '../../sync/engine.ts';
import type { SyncState } from '../../sync/state.ts';

export const [SyncEngineContext, useSyncEngine] =
  createRequiredContext<SyncEngine>('SyncEngineContext');

export const [SyncStoreContext, useSyncStore] =
  createRequiredContext<StoreApi<SyncState>>('SyncStoreContext');

export function useSyncState<Selected>(selectValue: (state: SyncState) => Selected): Selected {
  return useStore(useSyncStore(), selectValue);
}
