import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Set on a route whose reply is not JSON. */
    replyContentType?: string;
  }
}

const describeRoute: SwaggerTransform = (input) => {
  const { schema, url } = jsonSchemaTransform(input);
  const contentType = input.route.config?.replyContentType;
  if (!contentType) return { schema, url };
  const content = { [contentType]: { schema: { type: 'string', contentMediaType: contentType } } };
  const response = { ...(schema.response as object), 200: { description: 'The file', content } };
  return { schema: { ...schema, response }, url };
};

/** Documents the routes that are added after this call. */
export async function serveOpenApiDocument(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Movie Book Tracker', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
