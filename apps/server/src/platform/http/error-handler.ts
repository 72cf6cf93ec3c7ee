import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE, type ErrorReply } from '@tracker/core/common';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError } from '../database/unavailable-error.ts';
import { HandlerTimeoutError } from './handler-timeout.ts';

/** Returns undefined unless the request caused `error`. */
function convertInputError(error: Error & Partial<FastifyError>): ApiError | undefined {
  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new ApiError('invalid_input', issue.message ?? 'Invalid value', field);
  }
  if (error.statusCode === undefined || error.statusCode >= 500) return undefined;
  if (error.statusCode === 413) return new ApiError('too_large', error.message, 'body');
  const field = error.code?.startsWith('FST_ERR_CTP') ? 'body' : 'url';
  return new ApiError('invalid_input', error.message, field);
}

/** Logs `error`. The reply reveals nothing of it. */
function reportServerError(error: Error, request: FastifyRequest): ApiError {
  request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return error instanceof DatabaseUnavailableError || error instanceof HandlerTimeoutError
    ? new ApiError('unavailable', 'The server is unavailable, try again')
    : new ApiError('internal', 'Something went wrong on the server');
}

function createErrorBody({ code, message, field }: ApiError): ErrorReply {
  return { error: { code, message, field } };
}

export function sendErrorReply(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const apiError =
    error instanceof ApiError
      ? error
      : (convertInputError(error) ?? reportServerError(error, request));
  void reply
    .status(HTTP_STATUS_BY_ERROR_CODE[apiError.code])
    .header('Cache-Control', 'no-store')
    .type('application/json')
    .send(createErrorBody(apiError));
}

/** Answers a request that Node's HTTP parser rejected, and that Fastify therefore never sees. */
export function sendParserErrorReply(error: ConnectionError, socket: Socket): void {
  const apiError =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new ApiError('too_large', 'The URL and headers are too large', 'url')
      : new ApiError('invalid_input', 'The HTTP request is malformed or incomplete');
  const status = HTTP_STATUS_BY_ERROR_CODE[apiError.code];
  const body = JSON.stringify(createErrorBody(apiError));
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  if (socket.writable) socket.write(lines.join('\r\n'));
  socket.destroy();
}
