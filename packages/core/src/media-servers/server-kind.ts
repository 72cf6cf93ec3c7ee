import { z } from 'zod';

export const SERVER_KINDS = ['plex', 'jellyfin', 'xtream'] as const;
export const serverKindSchema = z.enum(SERVER_KINDS);
export type ServerKind = z.infer<typeof serverKindSchema>;

export const SERVER_KIND_LABELS: Record<ServerKind, string> = {
  plex: 'Plex',
  jellyfin: 'Jellyfin',
  xtream: 'Xtream',
};
