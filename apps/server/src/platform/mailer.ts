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

const SMTP_TIMEOUT_MS = 8_000;

// Other refusals of RCPT TO, such as "relay access denied", are the operator's to fix.
const invalidRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^501|^5\d\d[ -]5\.1\.[123]\b/),
});

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from });
      } catch (error) {
        if (!invalidRecipientSchema.safeParse(error).success) throw error;
        throw new InvalidRecipientError('The mail server refused the recipient', { cause: error });
      }
    },
  };
}
