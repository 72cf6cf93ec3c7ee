import { randomBytes } from 'node:crypto';
import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';
import { startBackend, type Backend } from './backend.ts';

export { expect } from '@playwright/test';

/** A header value from the IPv6 documentation range. Nothing connects to it. */
function createClientHeaders() {
  const [first, second] = [randomBytes(2).toString('hex'), randomBytes(2).toString('hex')];
  return { 'X-Forwarded-For': `2001:db8:${first}:${second}::1` };
}

interface TestFixtures {
  /** Opens a page in a new browser profile: a second device, or a reinstall. */
  openDevice: () => Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { backend: Backend }>({
  backend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, provide) => provide(backend.url),
  extraHTTPHeaders: ({}, provide) => provide(createClientHeaders()),
  async openDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext({ extraHTTPHeaders: createClientHeaders() });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
