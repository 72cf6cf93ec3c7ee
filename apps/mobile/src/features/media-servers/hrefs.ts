export const SERVERS_HREF = '/settings/servers';
export const ADD_SERVER_HREF = `${SERVERS_HREF}/new`;

export function getEditServerHref(linkId: string): string {
  return `${SERVERS_HREF}/${linkId}/edit`;
}

export function getServerSignInHref(linkId: string): string {
  return `${SERVERS_HREF}/${linkId}/sign-in`;
}
