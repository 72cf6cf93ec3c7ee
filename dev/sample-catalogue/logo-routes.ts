import { readFile } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import type { DataSetPlatform } from './data-set.ts';

/** Relative to the API, so that cached offers stay valid when the server's address changes. */
export function getLogoPath(platformId: number): string {
  return `/dev/logos/${platformId}.svg`;
}

export function registerLogoRoutes(app: FastifyInstance, platforms: DataSetPlatform[]): void {
  for (const { id } of platforms) {
    app.get(getLogoPath(id), { schema: { hide: true } }, async (_request, reply) => {
      const logo = await readFile(new URL(`logos/${id}.svg`, import.meta.url));
      return reply.type('image/svg+xml').send(logo);
    });
  }
}
