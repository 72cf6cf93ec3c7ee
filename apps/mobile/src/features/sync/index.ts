export * from './hooks.ts';
export { deleteLibraryCache, deleteLibraryStorage } from './library-storage.ts';
export { renderSyncedScreen } from './ScreenSyncProvider.tsx';
export { SyncProvider } from './SyncProvider.tsx';
