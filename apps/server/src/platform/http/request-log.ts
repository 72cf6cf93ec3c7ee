import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** One line per request. It names the route's pattern, since URLs hold search terms and secrets. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    reply.log.info(error ? { ...fields, err: error } : fields, 'Request completed');
  }
}
