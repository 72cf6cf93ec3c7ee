import { describe, expect, jest, test } from '@jest/globals';
import { http, HttpResponse } from 'msw';
import { sendServerRequest } from '../../../apps/mobile/src/features/media-servers/clients/server-request.ts';
import { sendHttpRequest } from '../../../apps/mobile/src/platform/http.ts';
import { addHandlers } from '../support/network.ts';

const SERVER_URL = 'https://server.example/items';

describe("ofetch on Expo's fetch", () => {
  test('a request without a reply times out', async () => {
    jest.useFakeTimers();
    addHandlers(http.get(SERVER_URL, () => new Promise<never>(() => undefined)));

    const reply = sendHttpRequest(SERVER_URL, { timeoutMs: 500 }).catch(String);
    await jest.advanceTimersByTimeAsync(500);

    expect(await reply).toBe('NetworkError: No reply within 500 ms');
  });

  test('a body that a cancellation cut short is not taken for a reply', async () => {
    const controller = new AbortController();
    const response = new Response();
    response.text = async () => {
      controller.abort();
      return '{"items": [';
    };
    addHandlers(http.get(SERVER_URL, () => response));

    await expect(sendHttpRequest(SERVER_URL, { signal: controller.signal })).rejects.toThrow(
      'cancelled',
    );
  });

  test('a media server request uses no cookies and follows no redirect', async () => {
    addHandlers(
      http.get(SERVER_URL, ({ request: { credentials, redirect } }) =>
        HttpResponse.json({ credentials, redirect }),
      ),
    );

    const { body } = await sendServerRequest(SERVER_URL, {});

    expect(body).toEqual({ credentials: 'omit', redirect: 'manual' });
  });
});
