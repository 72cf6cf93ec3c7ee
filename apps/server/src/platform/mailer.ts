import { MINUTE_MS } from '@tracker/core/common';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text only, so that a member's text can never become markup. */
  text: string;
}

/** The mail server says that the address is malformed or does not exist. */
export class InvalidRecipientError extends Error {}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export interface SmtpMailer extends Mailer {
  /** Closes the pooled connections. A message that is being sent finishes first. */
  close(): void;
}

/** Includes the wait for a free connection. Below the app's own timeout, so the 503 reaches it. */
const SEND_TIMEOUT_MS = 8_000;
/** Below the few minutes after which a NAT gateway silently drops an idle connection. */
const IDLE_TIMEOUT_MS = MINUTE_MS;

// Other refusals of RCPT TO, such as "relay access denied", are the operator's to fix.
const invalidRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^501|^5\d\d[ -]5\.1\.[123]\b/),
});

/** Reuses connections, which saves each message a TLS handshake, a greeting and a login. */
export function createSmtpMailer(smtpUrl: string, from: string): SmtpMailer {
  const transport = createTransport({ url: smtpUrl, pool: true, idleTimeout: IDLE_TIMEOUT_MS });
  return {
    close: () => transport.close(),
    async sendMail(message) {
      try {
        // An abort also closes the message's connection, so a hung one is never reused.
        await transport.sendMail({
          ...message,
          from,
          signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        });
      } catch (error) {
        if (!invalidRecipientSchema.safeParse(error).success) throw error;
        throw new InvalidRecipientError('The mail server refused the recipient', { cause: error });
      }
    },
  };
}
