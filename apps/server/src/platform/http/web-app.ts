import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const CONTENT_HASH = /[0-9a-f]{32}[^/]*$/;

// Paths that a browser's address bar must reach: the health check, and files such as openapi.json.
const NON_PAGE_URL = /^\/health$|^[^?]*\./;

function isPageRequest({ method, url, headers }: FastifyRequest): boolean {
  if (method !== 'GET' || headers.authorization) return false;
  return Boolean(headers.accept?.includes('text/html')) && !NON_PAGE_URL.test(url);
}

/** Serves the web build. Every page request gets index.html, and the app routes it. */
export async function serveWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  if (!existsSync(join(webDirectory, 'index.html'))) {
    throw new Error(`No web build in ${webDirectory}. Run "npm run build", or set WEB_DIRECTORY`);
  }
  await app.register(fastifyStatic, {
    root: webDirectory,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.gz'],
    cacheControl: false,
    setHeaders(response, path) {
      const isImmutable = CONTENT_HASH.test(path);
      response.setHeader('Cache-Control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });

  // A hook, not a fallback, because a screen and an API route can share a path such as /friends.
  app.addHook('onRequest', (request, reply, continueRequest) => {
    if (isPageRequest(request)) void reply.sendFile('index.html');
    else continueRequest();
  });
}
