import type { ServerTitle, WatchedItem } from '@tracker/core/media-servers';
import { z } from 'zod';

export const serverCredentialSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('plex'), token: z.string(), client_id: z.string() }),
  z.object({
    kind: z.literal('jellyfin'),
    token: z.string(),
    device_id: z.string(),
    /** True when the app obtained the token by signing in, and so may end its session. */
    is_own_session: z.boolean(),
  }),
  z.object({ kind: z.literal('xtream'), username: z.string(), password: z.string() }),
]);
export type ServerCredential = z.infer<typeof serverCredentialSchema>;
export type CredentialOf<Kind> = Extract<ServerCredential, { kind: Kind }>;

/** A credential together with the only server that may receive it. */
export const serverConnectionSchema = z.object({
  base_url: z.string(),
  server_id: z.string().nullable(),
  credential: serverCredentialSchema,
});
export type ServerConnection = z.infer<typeof serverConnectionSchema>;

/** `totalCount` is the number of films and series on the whole server, when it is known. */
export type TitlesHandler = (titles: ServerTitle[], totalCount: number | null) => Promise<void>;

export interface ServerClient {
  /** Rejects unless the server accepts the credential. */
  checkCredential(): Promise<void>;
  /** Passes every film and series to `onTitles` in batches, and awaits each call. */
  readTitles(onTitles: TitlesHandler): Promise<void>;
}

export interface WatchedStateClient extends ServerClient {
  listWatchedItems(): Promise<WatchedItem[]>;
}
