export const HANDLER_TIMEOUT_MS = 30_000;

export class HandlerTimeoutError extends Error {}

/**
 * Rejects if `result` is not settled within HANDLER_TIMEOUT_MS. The handler is not cancelled.
 * Fastify's own `handlerTimeout` would also count the time that a slow upload takes.
 */
export function applyHandlerTimeout<Result>(result: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new HandlerTimeoutError(`The handler gave no reply within ${HANDLER_TIMEOUT_MS} ms`));
    }, HANDLER_TIMEOUT_MS);
    void result.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
