export { deleteServerCredentials } from './credential-store.ts';
export { LinkedServerFormScreen } from './form/LinkedServerFormScreen.tsx';
export { ServerFormScreen } from './form/ServerFormScreen.tsx';
export { ServersScreen } from './list/ServersScreen.tsx';
export { ServersSettingsRow } from './list/ServersSettingsRow.tsx';
export { MediaServersProvider } from './MediaServersProvider.tsx';
export {
  useHeldTitleKeys,
  useIsTitleHeld,
  useRefreshHeldTitles,
} from './titles/held-title-hooks.ts';
export { deleteSavedHeldTitles } from './titles/held-title-store.ts';
export { OnMyServers } from './titles/OnMyServers.tsx';
