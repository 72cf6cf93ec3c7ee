import { z } from 'zod';

const requiredText = z.string('is required');
const httpUrl = z
  .url({ protocol: /^https?$/, error: 'must be set to an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));
const requestRate = z.coerce.number('must be a number').min(1, 'must be 1 or more');

export const settingsSchema = z.object({
  DATABASE_URL: requiredText,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrl,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set to an smtp or smtps URL' }),
  MAIL_FROM: requiredText,
  TMDB_TOKEN: requiredText,
  TMDB_URL: httpUrl.default('https://api.themoviedb.org/3'),
  TMDB_REQUESTS_PER_SECOND: requestRate.default(35),
  OPEN_LIBRARY_URL: httpUrl.default('https://openlibrary.org'),
  OPEN_LIBRARY_REQUESTS_PER_SECOND: requestRate.default(3),
  EXPO_PUSH_URL: httpUrl.default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be an e-mail address').optional(),
  TRUST_PROXY: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error with one line per missing or invalid setting. An empty value counts as unset. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `Setting ${path.join('.')} ${message}`,
  );
  throw new Error(lines.join('\n'));
}
