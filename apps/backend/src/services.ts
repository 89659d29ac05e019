import type { Logger } from 'pino';

import { createSignInStore, type SignInStore } from './auth/signInStore';
import { createCatalogCache, type CatalogCache } from './catalog/cache';
import { openDatabase, type Database } from './db/connection';
import type { Mailer } from './mail/mailer';
import { createSmtpMailer } from './mail/smtpMailer';
import { createBackground, type Background } from './operations/background';
import { createRateLimits, type RateLimits } from './operations/rateLimits';
import { deriveKeys, type Keys } from './secrets';
import type { Settings } from './settings/settings';
import { createProvider, type Provider } from './social/provider';
import type { Clock } from './time';

/** Everything that the routes work with, built once from the settings. */
export interface Services {
  settings: Settings;
  logger: Logger;
  now: Clock;
  db: Database;
  keys: Keys;
  signIns: SignInStore;
  limits: RateLimits;
  catalog: CatalogCache;
  mailer: Mailer;
  providers: Map<string, Provider>;
  background: Background;
}

export async function createServices(
  settings: Settings,
  logger: Logger,
  now: Clock,
): Promise<Services> {
  const keys = await deriveKeys(settings.SECRET_KEY);
  const db = openDatabase(settings.DATABASE_URL, {
    poolSize: settings.DATABASE_POOL_SIZE,
    onConnectionLost: (error) => logger.warn({ err: error }, 'database connection lost'),
  });
  return {
    settings,
    logger,
    now,
    db,
    keys,
    signIns: createSignInStore(db),
    limits: createRateLimits(db, keys.rateLimits, settings.RATE_LIMIT_MULTIPLIER),
    catalog: createCatalogCache(db),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    providers: new Map(
      settings.OIDC_PROVIDERS.map((each) => [each.id, createProvider(each, settings.PUBLIC_URL)]),
    ),
    background: createBackground(logger),
  };
}
