import { createOpenLibraryProvider } from '../../apps/server/src/features/catalogue/sources/open-library.ts';
import { createTmdbProvider } from '../../apps/server/src/features/catalogue/sources/tmdb.ts';
import { startLocalServer, type LocalReply } from '../../dev/local-server.ts';

export const UNLIMITED_RATE_BUDGET = { acquireSlot: async () => {} };

/** The real adapters, without cache or database, on a server that answers each path as told. */
export async function startCatalogueAdapters() {
  const repliesByPath = new Map<string, LocalReply>();
  const server = await startLocalServer(
    ({ path }) => repliesByPath.get(path) ?? { status: 404, body: '<h1>Not found</h1>' },
  );
  const options = { baseUrl: server.url, rateBudget: UNLIMITED_RATE_BUDGET };
  return {
    ...server,
    tmdb: createTmdbProvider({ ...options, token: 'read-token' }),
    openLibrary: createOpenLibraryProvider({ ...options, contactEmail: 'operator@example.org' }),
    setReply: (path: string, reply: LocalReply) => repliesByPath.set(path, reply),
    setBody: (path: string, body: unknown) => repliesByPath.set(path, { body }),
    getQuery: (path: string) => server.requests.find((request) => request.path === path)?.query,
    listPaths: () => server.requests.map((request) => request.path),
    reset() {
      repliesByPath.clear();
      server.reset();
    },
  };
}
