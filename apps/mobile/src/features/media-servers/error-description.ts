import { getErrorMessage } from '../../platform/error-message.ts';
import { MediaServerError, type ServerErrorReason } from './clients/server-error.ts';

export interface ErrorDescription {
  message: string;
  /** The likely cause, or what to try. */
  hint?: string;
}

const CHECK_MESSAGE = 'Check address or credentials';

export const ERROR_DESCRIPTIONS: Record<ServerErrorReason, Required<ErrorDescription>> = {
  invalid_address: { message: CHECK_MESSAGE, hint: 'That is not a web address.' },
  public_http: {
    message: 'Plain http works only on your local network',
    hint: 'Over the internet it would expose your credentials. Use an https address.',
  },
  unreachable: {
    message: CHECK_MESSAGE,
    hint: 'Nothing answered. For a home server, join its network and allow local network access, then try again. Self-signed certificates do not work.',
  },
  unauthorized: { message: CHECK_MESSAGE, hint: 'These credentials were refused.' },
  forbidden: {
    message: CHECK_MESSAGE,
    hint: 'This account is disabled, or not allowed from here.',
  },
  redirected: {
    message: CHECK_MESSAGE,
    hint: 'This address leads to another one. Open it in a browser, and paste the address you end up at.',
  },
  unexpected_reply: {
    message: CHECK_MESSAGE,
    hint: 'Something answered, but not the way this kind of server does.',
  },
  unavailable: {
    message: 'The server is not ready',
    hint: 'It may be busy or still starting. Try again in a moment.',
  },
  different_server: {
    message: 'A different server is at this address',
    hint: 'Your credentials were not sent. If you replaced the server, edit it here and enter them again.',
  },
  rate_limited: { message: 'Too many attempts', hint: 'Wait a few minutes before you try again.' },
  account_inactive: {
    message: 'This account is not active',
    hint: 'It has expired, or the provider has disabled it.',
  },
  verification_code_required: {
    message: 'Plex needs a two-factor code',
    hint: 'Enter the current code from your authenticator app.',
  },
  server_not_in_account: {
    message: CHECK_MESSAGE,
    hint: 'You are signed in to Plex, but this account has no access to the server.',
  },
  credential_missing: {
    message: 'Enter your credentials',
    hint: 'They stay on each device, and this one does not have them yet.',
  },
  user_required: {
    message: 'An API key has no watch history',
    hint: 'Edit this server, and sign in with your username and password.',
  },
};

export function describeServerError(error: unknown): ErrorDescription {
  if (error instanceof MediaServerError) return ERROR_DESCRIPTIONS[error.reason];
  return { message: getErrorMessage(error) };
}
