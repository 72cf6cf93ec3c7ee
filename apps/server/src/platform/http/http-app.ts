import compress from '@fastify/compress';
import { ApiError, MINUTE_MS } from '@tracker/core/common';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { sendErrorReply, sendParserErrorReply } from './error-handler.ts';
import { serveOpenApiDocument } from './openapi.ts';
import { RequestLogController } from './request-log.ts';
import { addSecurityHeaders } from './security-headers.ts';
import { compileSerializer } from './serializer.ts';
import { compileValidator } from './validator.ts';

const DEFAULT_BODY_LIMIT_BYTES = 100_000;
/** For receiving a whole request. The largest avatar takes two minutes at 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 100;

const COMPRESSION_OPTIONS = {
  globalDecompression: false,
  // Below this size, a stream and the thread pool cost more than the compression itself.
  syncThreshold: 32_768,
  // A low memLevel makes short blocks, each with a Huffman code that suits its part of a sync
  // page. The result is as small as with the defaults, in half the time.
  // Each chunk of output is one round trip to the thread pool and one write to the socket.
  zlibOptions: { level: 3, memLevel: 5, chunkSize: 131_072 },
};

/** Otherwise a connection that is busy when closing begins delays it by the keep-alive timeout. */
function closeConnectionsWhenIdle(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const { server } = app;
    if (!server.listening) return;
    const timer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CONNECTION_POLL_INTERVAL_MS,
    );
    server.once('close', () => clearInterval(timer));
  });
}

export async function createHttpApp(
  logger: FastifyBaseLogger,
  trustedProxies?: string[],
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: logger,
    logController: new RequestLogController(),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: trustedProxies ?? false,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    frameworkErrors: sendErrorReply,
    clientErrorHandler: sendParserErrorReply,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendErrorReply);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No route matches this ${request.method} request`);
  });

  closeConnectionsWhenIdle(app);
  addSecurityHeaders(app);
  await app.register(compress, COMPRESSION_OPTIONS);
  await serveOpenApiDocument(app);
  return app;
}
