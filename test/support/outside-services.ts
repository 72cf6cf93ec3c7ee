import { createTestDatabase } from './database.ts';
import { startSmtpServer } from './smtp-server.ts';

/** Starts a database and a local server for each outside service, with settings that name them. */
export async function startOutsideServices() {
  const database = await createTestDatabase();
  const smtp = await startSmtpServer();

  return {
    database,
    smtp,
    environment: {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'https://tracker.example',
      SMTP_URL: smtp.url,
      MAIL_FROM: 'tracker@example.org',
      TMDB_TOKEN: 'test-token',
    },
    async stop() {
      await smtp.stop();
      await database.drop();
    },
  };
}

export type OutsideServices = Awaited<ReturnType<typeof startOutsideServices>>;
