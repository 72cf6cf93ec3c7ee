import { loadSampleCatalogue } from '../../dev/sample-catalogue/index.ts';
import { createTestDatabase } from './database.ts';
import { startExpoPushServer } from './expo-push-server.ts';
import { startOpenLibraryServer } from './open-library-server.ts';
import { startSmtpServer } from './smtp-server.ts';
import { startTmdbServer, TMDB_TOKEN } from './tmdb-server.ts';

/** Starts a database and a local server for each outside service, with settings that name them. */
export async function startOutsideServices(dataSet = loadSampleCatalogue()) {
  const database = await createTestDatabase();
  const smtp = await startSmtpServer();
  const tmdb = await startTmdbServer(dataSet);
  const openLibrary = await startOpenLibraryServer(dataSet);
  const expoPush = await startExpoPushServer();

  return {
    database,
    smtp,
    tmdb,
    openLibrary,
    expoPush,
    environment: {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'https://tracker.example',
      SMTP_URL: smtp.url,
      MAIL_FROM: 'tracker@example.org',
      TMDB_TOKEN,
      TMDB_URL: tmdb.url,
      OPEN_LIBRARY_URL: openLibrary.url,
      EXPO_PUSH_URL: expoPush.url,
      TMDB_REQUESTS_PER_SECOND: '10000',
      OPEN_LIBRARY_REQUESTS_PER_SECOND: '10000',
    },
    async stop() {
      await smtp.stop();
      await tmdb.stop();
      await openLibrary.stop();
      await expoPush.stop();
      await database.drop();
    },
  };
}

export type OutsideServices = Awaited<ReturnType<typeof startOutsideServices>>;
