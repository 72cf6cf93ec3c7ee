/** How the app appears in the device lists of Plex and Jellyfin. */
export const CLIENT_NAME = 'Movie Book Tracker';
export const CLIENT_VERSION = '1.0.0';
