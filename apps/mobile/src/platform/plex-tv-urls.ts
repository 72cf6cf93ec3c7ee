/** The origins of Plex's account service, without trailing slashes. */
export interface PlexTvUrls {
  /** Signs an account in. */
  accountUrl: string;
  /** Lists an account's servers. */
  clientsUrl: string;
}
