export type { LibraryEditor, UndoEdit } from '../../sync/editor.ts';
export * from './hooks.ts';
export { deleteLibraryStorage } from './library-storage.ts';
export { SyncProvider } from './SyncProvider.tsx';
