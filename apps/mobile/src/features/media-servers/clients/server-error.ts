import type { AddressProblem } from '@tracker/core/media-servers';

export type ServerErrorReason =
  | AddressProblem
  | 'unreachable'
  | 'unavailable'
  | 'unauthorized'
  | 'forbidden'
  | 'redirected'
  | 'unexpected_reply'
  | 'different_server'
  | 'rate_limited'
  | 'account_inactive'
  | 'verification_code_required'
  | 'server_not_in_account'
  | 'credential_missing'
  | 'user_required';

/** Carries only a reason, because a request's URL and a reply's body can hold a credential. */
export class MediaServerError extends Error {
  override name = 'MediaServerError';

  constructor(readonly reason: ServerErrorReason) {
    super(`Media server request failed: ${reason}`);
  }
}

export function hasErrorReason(error: unknown, ...reasons: ServerErrorReason[]): boolean {
  return error instanceof MediaServerError && reasons.includes(error.reason);
}
