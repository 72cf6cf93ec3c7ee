import { randomBytes } from 'node:crypto';
import { readSignInCode } from '../../../support/sign-in-code.ts';
import type { TestServer } from '../../../support/test-server.ts';

export function createEmail() {
  return `reader_${randomBytes(5).toString('hex')}@example.org`;
}

/** An address from the IPv6 documentation range, in a /64 of its own. Nothing connects to it. */
function createClientAddress() {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

/** Injects sign-in requests that the server sees as coming from `remoteAddress`. */
export function createSignInClient(server: TestServer, remoteAddress = createClientAddress()) {
  async function postJson(url: string, payload: object) {
    const response = await server.app.inject({ method: 'POST', url, payload, remoteAddress });
    return { status: response.statusCode, body: response.json() };
  }
  const requestCode = (email: string) => postJson('/auth/code', { email });
  const submitCode = (email: string, code: string) => postJson('/auth/session', { email, code });

  async function receiveCode(email: string) {
    await requestCode(email);
    return readSignInCode(server.smtp.messages, email);
  }

  return {
    requestCode,
    submitCode,
    receiveCode,
    signIn: async (email: string) => submitCode(email, await receiveCode(email)),
  };
}
