import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { ApiError } from '@tracker/core/common';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { sendErrorReply } from './error-handler.ts';
import { compileSerializer } from './serializer.ts';

const DEFAULT_BODY_LIMIT_BYTES = 100_000;

export async function createHttpApp(
  logger: FastifyBaseLogger,
  trustProxy: string | undefined,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: logger,
    // URLs hold search terms and secret calendar addresses.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    trustProxy: trustProxy ?? false,
    frameworkErrors: sendErrorReply,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendErrorReply);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No route matches this ${request.method} request`);
  });

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        // The app contacts media servers directly, at addresses that members enter.
        connectSrc: ["'self'", 'blob:', 'https:', 'http:'],
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
  });
  await app.register(compress, { globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Movie Book Tracker', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
