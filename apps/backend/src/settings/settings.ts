import { statSync } from 'node:fs';

import { z } from 'zod';

import {
  commaSeparated,
  databaseUrlSchema,
  jsonTextSchema,
  parseEnvironment,
  secureUrlSchema,
  wholeNumber,
  type Environment,
} from './fields';
import { providerListSchema } from './providerSettings';

function looksRandom(secret: string): boolean {
  return secret.length >= 32 && new Set(secret).size >= 10 && !/change.?me|example/i.test(secret);
}

function isFolder(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

const originSchema = z
  .string()
  .refine(
    (origin) => URL.canParse(origin) && new URL(origin).origin === origin,
    'must be an origin with no path or wildcard, like https://app.example.com',
  );

const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: wholeNumber(1, 200).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(8787),
  PUBLIC_URL: secureUrlSchema.transform((url) => url.replace(/\/$/, '')),
  SECRET_KEY: z
    .string()
    .refine(looksRandom, 'must be 32 or more random characters; try `openssl rand -base64 32`'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().regex(/^.*\S@\S.*$/, 'must be a sender, like Tokkun <hello@example.com>'),
  MEDIA_DIR: z.string().refine(isFolder, 'must be the folder that holds the video clips'),
  OPERATOR_NAME: z.string().optional(),
  SUPPORT_EMAIL: z.email('must be an e-mail address').optional(),
  TERMS_URL: secureUrlSchema.optional(),
  PRIVACY_URL: secureUrlSchema.optional(),
  OIDC_PROVIDERS: jsonTextSchema.pipe(providerListSchema).default([]),
  APP_RETURN_URLS: commaSeparated(z.url('must be an address')).default(['tokkun://auth']),
  CORS_ORIGINS: commaSeparated(originSchema).default([]),
  // No default is safe: too few makes all clients share one limit, and too many lets them forge one.
  TRUSTED_PROXIES: wholeNumber(0, 10),
  RATE_LIMIT_MULTIPLIER: wholeNumber(1, 1_000_000).default(1),
  CATALOG_POLL_SECONDS: wholeNumber(1, 3_600).default(5),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});
export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
