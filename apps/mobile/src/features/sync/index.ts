export * from './hooks.ts';
export { deleteLibraryStorage } from './library-storage.ts';
export { SyncProvider } from './SyncProvider.tsx';
