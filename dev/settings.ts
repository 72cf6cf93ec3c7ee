import { z } from 'zod';
import { settingsSchema } from '../apps/server/src/platform/settings.ts';

const PORT_MESSAGE = 'must be a port number from 1 to 65535';
const portSchema = z.coerce.number(PORT_MESSAGE).int().min(1).max(65_535);

export const devSettingsSchema = settingsSchema
  .pick({
    TMDB_URL: true,
    OPEN_LIBRARY_URL: true,
    TMDB_REQUESTS_PER_SECOND: true,
    OPEN_LIBRARY_REQUESTS_PER_SECOND: true,
  })
  .extend({
    PORT: portSchema.default(3000),
    APP_PORT: portSchema.default(8081),
    /** With `--lan`, the address at which a phone reaches this computer. */
    LAN_ADDRESS: z.ipv4('must be an IPv4 address').optional(),
    /** Switches from the sample catalogue to TMDB and Open Library. */
    TMDB_TOKEN: settingsSchema.shape.TMDB_TOKEN.optional(),
    OPERATOR_EMAIL: settingsSchema.shape.OPERATOR_EMAIL.default('operator@example.org'),
  });

export type DevSettings = z.infer<typeof devSettingsSchema>;

/** Each catalogue has its own database, so cached sample titles never pass for real ones. */
export function getDevDatabaseName(settings: DevSettings): string {
  return settings.TMDB_TOKEN ? 'tracker_dev_live' : 'tracker_dev_sample';
}
