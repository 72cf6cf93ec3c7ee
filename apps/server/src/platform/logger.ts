import { destination, pino, type DestinationStream, type Logger } from 'pino';
import { redactError, redactText } from './redaction.ts';

export type { Logger };

/** Log an error under the key `err`, which is redacted, as is the message. */
export function createLogger(level = 'info', output?: DestinationStream): Logger {
  const serializers = {
    err: redactError,
    msg: (message: unknown) => redactText(String(message)),
    // Replaces Fastify's serializer, which logs the URL and the client's address.
    req: ({ method }: { method: string }) => ({ method }),
  };
  return pino({ level, serializers }, output);
}

/** Standard output, written in batches so that a request costs no system call. Flushed on exit. */
export function createBufferedOutput(): DestinationStream {
  return destination({ sync: false, minLength: 8_192, periodicFlush: 200 });
}
