import { EventEmitter, once } from 'node:events';
import { Validator } from '@seriousme/openapi-schema-validator';
import { checkHealthRoute } from '@tracker/core/common';
import { noop } from 'es-toolkit';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { HANDLER_TIMEOUT_MS } from '../../../../apps/server/src/platform/http/handler-timeout.ts';
import { createHttpApp } from '../../../../apps/server/src/platform/http/http-app.ts';
import { createRouter } from '../../../../apps/server/src/platform/http/router.ts';
import { createLogger } from '../../../../apps/server/src/platform/logger.ts';
import { WEB_TEMPLATE_DIRECTORY } from '../../../support/cluster.ts';
import { startTestServer } from '../../../support/test-server.ts';

const silentLogger = createLogger('silent');
const server = await startTestServer({
  webDirectory: WEB_TEMPLATE_DIRECTORY,
  phoneAppIdentity: {
    appId: 'org.example.tracker',
    appleTeamId: 'ABCDE12345',
    androidCertificateFingerprints: ['AB:CD'],
  },
});
afterAll(() => server.stop());

async function fetchJson(path: string) {
  return (await server.app.inject(path)).json();
}

describe('the shared error shape', () => {
  test.each([
    ['an unknown route', '/missing', 404, 'not_found'],
    ['a broken percent-encoding', '/handles/%E0%A4%A', 400, 'invalid_input'],
    ["a URL above the HTTP parser's limit", `/health?${'a'.repeat(20_000)}`, 413, 'too_large'],
  ])('answers %s', async (_description, path, expectedStatus, expectedCode) => {
    const response = await fetch(server.url + path);
    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toMatchObject({ error: { code: expectedCode } });
  });
});

describe('the OpenAPI document', () => {
  test('is valid', async () => {
    expect(await new Validator().validate(await fetchJson('/openapi.json'))).toEqual({
      valid: true,
    });
  });

  test.each([
    ['/avatars/{user_id}.jpg', 'image/jpeg'],
    ['/calendar-feeds/{token}.ics', 'text/calendar; charset=utf-8'],
  ])('says that %s returns %s', async (path, contentType) => {
    const { paths } = await fetchJson('/openapi.json');
    expect(Object.keys(paths[path].get.responses[200].content)).toEqual([contentType]);
  });
});

test.each(['/library', '/health', '/missing.js'])('%s has the security headers', async (url) => {
  const { headers } = await server.app.inject({ url, headers: { accept: 'text/html' } });
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'none';script-src 'self';"),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  });
});

describe('invite links', () => {
  test('are assigned to the iOS app', async () => {
    const { applinks } = await fetchJson('/.well-known/apple-app-site-association');
    expect(applinks.details).toEqual([
      { appIDs: ['ABCDE12345.org.example.tracker'], components: [{ '/': '/member/*' }] },
    ]);
  });

  test('are assigned to the Android app', async () => {
    expect(await fetchJson('/.well-known/assetlinks.json')).toMatchObject([
      { target: { package_name: 'org.example.tracker', sha256_cert_fingerprints: ['AB:CD'] } },
    ]);
  });
});

// These documentation addresses appear only in injected requests. Nothing connects to them.
describe("a client's address", () => {
  test.each([
    ['is that of the connection by default', undefined, '192.0.2.1'],
    ['is that of the connection from an unlisted proxy', ['192.0.2.2'], '192.0.2.1'],
    ['is the one that a trusted proxy appended', ['192.0.2.0/24'], '198.51.100.1'],
  ])('%s', async (_description, trustedProxies, expectedAddress) => {
    const app = await createHttpApp(silentLogger, trustedProxies);
    app.get('/', (request) => request.ip);
    const headers = { 'x-forwarded-for': '203.0.113.1, 198.51.100.1' };
    const response = await app.inject({ url: '/', remoteAddress: '192.0.2.1', headers });
    expect(response.body).toBe(expectedAddress);
  });
});

test('a handler that never ends is answered with 503', async () => {
  const app = await createHttpApp(silentLogger);
  const events = new EventEmitter();
  createRouter(app, vi.fn()).addRoute(checkHealthRoute, () => {
    events.emit('request');
    return new Promise(noop);
  });
  await app.ready();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  void once(events, 'request').then(() => vi.advanceTimersByTime(HANDLER_TIMEOUT_MS));
  expect((await app.inject('/health')).statusCode).toBe(503);
});
