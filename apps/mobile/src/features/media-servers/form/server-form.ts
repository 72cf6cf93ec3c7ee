import {
  linkNameSchema,
  parseServerAddress,
  serverKindSchema,
  type ServerLink,
} from '@tracker/core/media-servers';
import { z } from 'zod';
import type { ServerLogin } from '../clients/connection-test.ts';
import { ERROR_DESCRIPTIONS } from '../error-description.ts';

// With the address, a credential must fit the keychain's limit of 2,048 bytes.
const MAX_TOKEN_LENGTH = 1200;
const MAX_LOGIN_FIELD_LENGTH = 200;

const fieldsSchema = z.object({
  kind: serverKindSchema,
  name: linkNameSchema,
  address: z.string().trim(),
  method: z.enum(['token', 'password']),
  token: z.string().trim().max(MAX_TOKEN_LENGTH, 'This is too long for a token'),
  username: z.string().trim().max(MAX_LOGIN_FIELD_LENGTH, 'This is too long for a username'),
  password: z.string().max(MAX_LOGIN_FIELD_LENGTH, 'This is too long for a password'),
  verificationCode: z.string().overwrite((code) => code.replace(/\s/g, '')),
});
export type ServerFormValues = z.infer<typeof fieldsSchema>;

/** `sign-in` asks only for the credential, on a device that lacks it. */
export type ServerFormTarget =
  { mode: 'add'; link?: undefined } | { mode: 'edit' | 'sign-in'; link: ServerLink };

export function createFormValues(link?: ServerLink): ServerFormValues {
  return {
    kind: link?.kind ?? 'plex',
    name: link?.name ?? '',
    address: link?.base_url ?? '',
    method: 'token',
    token: '',
    username: '',
    password: '',
    verificationCode: '',
  };
}

export function usesToken({ kind, method }: Pick<ServerLogin, 'kind' | 'method'>): boolean {
  return kind !== 'xtream' && method === 'token';
}

export function usesPlexAccount({ kind, method }: Pick<ServerLogin, 'kind' | 'method'>): boolean {
  return kind === 'plex' && method === 'password';
}

export function hasCredential(login: ServerLogin): boolean {
  return usesToken(login) ? login.token !== '' : login.username !== '' || login.password !== '';
}

/** Moves a token, or a username and password, from a pasted link to their own fields. */
export function extractPastedCredential(values: ServerFormValues): ServerFormValues {
  const address = parseServerAddress(values.kind, values.address);
  if (address.problem) return values;
  const { token, username, password } = address.embeddedCredential;
  if (values.kind === 'xtream') {
    return username && password
      ? { ...values, address: address.baseUrl, username, password }
      : values;
  }
  return token ? { ...values, address: address.baseUrl, method: 'token', token } : values;
}

function findAddressError(values: ServerFormValues): string | undefined {
  if (values.address === '') {
    // A Plex account lists the addresses of its servers.
    return usesPlexAccount(values) ? undefined : "Enter the server's address";
  }
  const { problem } = parseServerAddress(values.kind, values.address);
  if (!problem) return undefined;
  const { message, hint } = ERROR_DESCRIPTIONS[problem];
  return problem === 'public_http' ? `${message}. ${hint}` : message;
}

function findCredentialErrors(
  values: ServerFormValues,
): Partial<Record<keyof ServerLogin, string>> {
  if (usesToken(values)) return values.token === '' ? { token: 'Enter the token' } : {};
  return {
    ...(values.username === '' && { username: 'Enter your username' }),
    // A Jellyfin user can have no password.
    ...(values.password === '' &&
      values.kind !== 'jellyfin' && { password: 'Enter your password' }),
  };
}

/** When editing, blank credential fields keep the saved credential. */
export function createServerFormSchema(mode: ServerFormTarget['mode']): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    const keepsCredential = mode === 'edit' && !hasCredential(values);
    const errors = {
      address: findAddressError(values),
      ...(!keepsCredential && findCredentialErrors(values)),
    };
    for (const [field, message] of Object.entries(errors)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
