import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  unauthenticated: 401,
  session_revoked: 401,
  account_deleted: 401,
  account_suspended: 403,
  profile_required: 403,
  not_allowed: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  catalogue_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** The body of every reply with a status of 400 or above. */
export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    /** Dotted path of the request field that caused the error. */
    field: z.string().optional(),
  }),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;

/** Thrown by server handlers, and rethrown by the app's client from the error reply. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** Whether the server no longer accepts the token of the request that threw `error`. */
export function isSessionEndedError(error: unknown): boolean {
  return error instanceof ApiError && HTTP_STATUS_BY_ERROR_CODE[error.code] === 401;
}
