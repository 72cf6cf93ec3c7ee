import { ApiError } from '@tracker/core/common';
import { NetworkError } from './http.ts';

/** The cause of a failure, in words fit for the screen. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof NetworkError) return 'No connection. Check your network and try again';
  return 'Something went wrong, try again';
}
