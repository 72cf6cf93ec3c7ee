import { ApiError, HTTP_STATUS_BY_ERROR_CODE, type ErrorReply } from '@tracker/core/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new ApiError('invalid_input', issue.message ?? 'Invalid value', field);
  }
  if (error.statusCode === 413) return new ApiError('too_large', error.message, 'body');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(
      'invalid_input',
      error.message,
      error.code?.startsWith('FST_ERR_CTP') ? 'body' : 'url',
    );
  }
  return new ApiError('internal', 'Something went wrong on the server');
}

export function sendErrorReply(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, field } = convertToApiError(error);
  if (code === 'internal') {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  const body: ErrorReply = { error: { code, message, field } };
  void reply.status(HTTP_STATUS_BY_ERROR_CODE[code]).type('application/json').send(body);
}
