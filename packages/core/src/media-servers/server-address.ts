import { getHostScope } from './host.ts';
import type { ServerKind } from './server-kind.ts';

// This module avoids the URL class: React Native's, Expo's and the browser's disagree on hosts.

export const MAX_BASE_URL_LENGTH = 300;
const MAX_ADDRESS_INPUT_LENGTH = 2000;

export interface EmbeddedCredential {
  token?: string;
  username?: string;
  password?: string;
}

export type AddressProblem = 'invalid_address' | 'public_http';

export type ParsedAddress =
  | { problem: AddressProblem }
  | {
      problem: null;
      /** Scheme, host, port and sub-path, without a trailing slash, a query or a credential. */
      baseUrl: string;
      embeddedCredential: EmbeddedCredential;
    };

const URL_PARTS = /^(?:([a-z][a-z0-9+.-]*):\/\/)?([^/?#]*)([^?#]*)(?:\?([^#]*))?/i;
const AUTHORITY_PARTS = /^(.*@)?(\[.*\]|[^:]+?)\.?(?::(\d{1,5}))?$/;
const SUB_PATH = /^(?:\/(?!\.{1,2}(?:\/|$))[\w.~%@+-]+)*$/;
const WHITESPACE = /[\s\u200b-\u200f]/g;
const MAX_PORT = 65_535;

const DEFAULT_LOCAL_PORTS: Partial<Record<ServerKind, number>> = { plex: 32400, jellyfin: 8096 };

/** The part of a copied link that follows the server's base address. */
const PAGE_PATHS: Record<ServerKind, RegExp> = {
  plex: /\/(?:web|library|identity)(?:\/.*)?$/i,
  jellyfin: /\/(?:web|items|videos)(?:\/.*)?$/i,
  xtream: /\/\w+\.php(?:\/.*)?$/i,
};

/** Xtream playlist and stream links that hold the username and password as path segments. */
const XTREAM_CREDENTIAL_PATHS = [
  /\/(?:playlist|live|movie|series)\/([^/]+)\/([^/]+)(?:\/.*)?$/,
  /^\/([^/]+)\/([^/]+)\/\d+(?:\.\w+)?$/,
];

function decodeComponent(text: string | undefined): string | undefined {
  try {
    return text && decodeURIComponent(text);
  } catch {
    // Playlist links often hold a literal % that was never encoded.
    return text;
  }
}

function readQueryCredential(query: string): EmbeddedCredential {
  const readParameter = (namePattern: string): string | undefined =>
    decodeComponent(new RegExp(`(?:^|&)(?:${namePattern})=([^&]+)`, 'i').exec(query)?.[1]);
  return {
    token: readParameter('X-Plex-Token|api_?key'),
    username: readParameter('username'),
    password: readParameter('password'),
  };
}

function splitPath(
  kind: ServerKind,
  path: string,
): { subPath: string; credential?: EmbeddedCredential } {
  const subPath = path.replace(/\/+/g, '/').replace(/\/$/, '').replace(PAGE_PATHS[kind], '');
  for (const pattern of kind === 'xtream' ? XTREAM_CREDENTIAL_PATHS : []) {
    const match = pattern.exec(subPath);
    if (!match) continue;
    return {
      subPath: subPath.slice(0, match.index),
      credential: { username: decodeComponent(match[1]), password: decodeComponent(match[2]) },
    };
  }
  return { subPath };
}

/**
 * Reads an address as it was typed or pasted. Without a scheme, a local host gets http and any
 * other gets https. A local host typed alone also gets the default port of `kind`.
 */
export function parseServerAddress(kind: ServerKind, input: string): ParsedAddress {
  if (input.length > MAX_ADDRESS_INPUT_LENGTH) return { problem: 'invalid_address' };
  const [, typedScheme, authority = '', path = '', query = ''] =
    URL_PARTS.exec(input.replace(WHITESPACE, '')) ?? [];
  const [, userInfo, host = '', typedPort] = AUTHORITY_PARTS.exec(authority.toLowerCase()) ?? [];
  const scope = getHostScope(host);
  if (scope === 'invalid') return { problem: 'invalid_address' };

  const defaultScheme = scope === 'local' && typedPort !== '443' ? 'http' : 'https';
  const scheme = typedScheme?.toLowerCase() ?? defaultScheme;
  if (scheme === 'http' && scope === 'public') return { problem: 'public_http' };

  const { subPath, credential } = splitPath(kind, path);
  const isBareLocalHost = scope === 'local' && !typedScheme && !path.replace(/\//g, '');
  const defaultPort = isBareLocalHost ? DEFAULT_LOCAL_PORTS[kind] : undefined;
  const port = typedPort ? Number(typedPort) : defaultPort;
  const baseUrl = `${scheme}://${host}${port ? `:${port}` : ''}${subPath}`;

  const isValid =
    (scheme === 'http' || scheme === 'https') &&
    userInfo === undefined &&
    (port === undefined || (port > 0 && port <= MAX_PORT)) &&
    SUB_PATH.test(subPath) &&
    baseUrl.length <= MAX_BASE_URL_LENGTH;
  if (!isValid) return { problem: 'invalid_address' };
  return { problem: null, baseUrl, embeddedCredential: credential ?? readQueryCredential(query) };
}

/** True when `url` is allowed and already in the form that `parseServerAddress` returns. */
export function isBaseUrl(kind: ServerKind, url: string): boolean {
  const address = parseServerAddress(kind, url);
  return address.problem === null && address.baseUrl === url;
}
