import { resolve } from 'node:path';
import { z } from 'zod';

export const DEFAULT_JOB_LOCK_TIMEOUT_SECONDS = 60;

const requiredText = z.string('is required');
const httpUrl = z
  .url({ protocol: /^https?$/, error: 'must be set to an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));
const requestRate = z.coerce.number('must be a number').min(1, 'must be 1 or more');

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

/** A comma-separated list. */
function createListSchema(itemSchema: z.ZodType, message: string): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .refine((items) => items.every((item) => itemSchema.safeParse(item).success), message);
}

// A /0 range would let every client choose its own address.
const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((address) => !address.endsWith('/0'));
const certificateFingerprint = z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/);

export const settingsSchema = z.object({
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: createIntegerSchema(8, 1000).default(10),
  SERVER_ROLE: z.enum(['all', 'web', 'worker'], 'must be all, web or worker').default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  PUBLIC_URL: httpUrl.pipe(z.string().regex(/^\w+:\/\/[^/?#]+$/, 'must have no path')),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set to an smtp or smtps URL' }),
  MAIL_FROM: requiredText.regex(/\S@\S/, 'must hold an e-mail address'),
  TMDB_TOKEN: requiredText,
  TMDB_URL: httpUrl.default('https://api.themoviedb.org/3'),
  TMDB_REQUESTS_PER_SECOND: requestRate.default(35),
  OPEN_LIBRARY_URL: httpUrl.default('https://openlibrary.org'),
  OPEN_LIBRARY_REQUESTS_PER_SECOND: requestRate.default(3),
  EXPO_PUSH_URL: httpUrl.default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be an e-mail address').optional(),
  TRUST_PROXY: createListSchema(
    proxyAddress,
    "must list the proxies' IP addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/8",
  ).optional(),
  WEB_DIRECTORY: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
  SHUTDOWN_TIMEOUT_SECONDS: createIntegerSchema(1, 3600).default(20),
  JOB_LOCK_TIMEOUT_SECONDS: createIntegerSchema(2, 3600).default(DEFAULT_JOB_LOCK_TIMEOUT_SECONDS),
  APP_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be an id such as org.example.tracker')
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    certificateFingerprint,
    'must list SHA-256 fingerprints, each of 32 upper-case hex pairs joined by colons',
  ).optional(),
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
