import type { Database } from './database/connection.ts';
import type { Router } from './http/router.ts';
import type { JobHandler } from './jobs.ts';
import type { Logger } from './logger.ts';

/** What every feature receives. Outside adapters go only to the features that use them. */
export interface Platform {
  db: Database;
  logger: Logger;
  /** Milliseconds since the epoch. Features never read the system clock themselves. */
  getNow: () => number;
}

export interface Feature {
  registerRoutes(router: Router): void;
  jobHandlers: JobHandler[];
}
