import { createServer, type Server } from 'node:net';

// Below the ephemeral ports, which the system gives to any socket that asks for a free one.
const FIRST_PORT = 21_000;
const END_PORT = 23_000;

function listenIfFree(port: number) {
  return new Promise<Server | undefined>((resolve) => {
    const server: Server = createServer()
      .once('error', () => resolve(undefined))
      .listen(port, '127.0.0.1', () => resolve(server.unref()));
  });
}

/**
 * A free port that no other test process takes, even while nothing listens on it. The lock is a
 * listener on the next port, which lasts until this process exits.
 */
export async function reservePort() {
  for (let port = FIRST_PORT; port < END_PORT; port += 2) {
    const lock = await listenIfFree(port + 1);
    const probe = lock && (await listenIfFree(port));
    if (!probe) continue;
    await new Promise((resolve) => probe.close(resolve));
    return port;
  }
  throw new Error(`No port from ${FIRST_PORT} to ${END_PORT} is free`);
}
