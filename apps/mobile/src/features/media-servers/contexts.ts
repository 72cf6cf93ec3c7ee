import { createRequiredContext } from '../../platform/required-context.ts';
import type { ServerManager } from './server-manager.ts';
import type { HeldTitleStore } from './titles/held-title-store.ts';

export const [ServerManagerContext, useServerManager] =
  createRequiredContext<ServerManager>('ServerManagerContext');

export const [HeldTitleStoreContext, useHeldTitleStore] =
  createRequiredContext<HeldTitleStore>('HeldTitleStoreContext');
