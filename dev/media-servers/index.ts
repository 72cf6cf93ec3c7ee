export * from './credentials.ts';
export * from './jellyfin-server.ts';
export type { MediaEpisode, MediaItem } from './media-library.ts';
export * from './plex-server.ts';
export * from './plex-tv-server.ts';
export * from './xtream-server.ts';
