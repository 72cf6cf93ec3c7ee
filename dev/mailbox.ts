import { ApiError } from '@tracker/core/common';
import type { FastifyInstance } from 'fastify';
import type { Mailer, MailMessage } from '../apps/server/src/platform/mailer.ts';
import { getLatestMailRoute } from './mailbox-route.ts';

export interface Mailbox {
  mailer: Mailer;
  /** Call before `app.listen`. Any client of `app` can then read the mail and sign in as anyone. */
  registerRoute(app: FastifyInstance): void;
}

/** Stands in for the SMTP server: prints each message and keeps the latest one per recipient. */
export function createMailbox(): Mailbox {
  const latestMessagesByRecipient = new Map<string, MailMessage>();

  return {
    mailer: {
      async sendMail(message) {
        latestMessagesByRecipient.set(message.to, message);
        console.log(`\nMail to ${message.to}: ${message.subject}\n${message.text}\n`);
      },
    },
    registerRoute(app) {
      app.get<{ Querystring: { to: string } }>(
        getLatestMailRoute.path,
        { schema: { querystring: getLatestMailRoute.query, hide: true } },
        async ({ query }) => {
          const message = latestMessagesByRecipient.get(query.to);
          if (!message) throw new ApiError('not_found', `No mail was sent to ${query.to}`);
          return message;
        },
      );
    },
  };
}
