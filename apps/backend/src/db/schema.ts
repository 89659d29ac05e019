import type { LoggingKind, SubscriptionPlan } from '@tokkun/contract';
import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const WITH_ZONE = { withTimezone: true } as const;
const CASCADE = { onDelete: 'cascade' } as const;
const bytes = customType<{ data: Buffer<ArrayBuffer> }>({ dataType: () => 'bytea' });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  emailConfirmedAt: timestamp(WITH_ZONE),
  /** Null for an account that signs in through a provider only. */
  passwordHash: text(),
  /** Raised to end every sign-in, even one that is being made at that moment. */
  credentialsVersion: integer().notNull().default(1),
  createdAt: timestamp(WITH_ZONE).notNull().defaultNow(),
});

export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
  plan: text().$type<SubscriptionPlan>().notNull(),
  expiresAt: timestamp(WITH_ZONE).notNull(),
});

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    credentialsVersion: integer().notNull(),
    /** Of the part that all of this sign-in's refresh tokens share. */
    familyHash: text().notNull().unique('sign_ins_family_hash_unique'),
    newestTokenHash: text().notNull(),
    /** Of the token that was exchanged for the newest. It is good until the newest is used. */
    previousTokenHash: text(),
    expiresAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const emailCodes = pgTable(
  'email_codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    purpose: text({ enum: ['confirm-email', 'reset-password', 'delete-account'] }).notNull(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

export const identities = pgTable(
  'identities',
  {
    providerId: text().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    /** The provider's refresh token, encrypted, kept only to be revoked with the account. */
    sealedGrant: text(),
  },
  (table) => [primaryKey({ columns: [table.providerId, table.subject] }), index().on(table.userId)],
);

/** The grants of deleted accounts, each kept until its provider confirms the revocation. */
export const pendingRevocations = pgTable('pending_revocations', {
  id: uuid().primaryKey().defaultRandom(),
  providerId: text().notNull(),
  sealedGrant: text().notNull(),
  dueAt: timestamp(WITH_ZONE).notNull(),
});

/** Notices of a removed password, which provider sign-ins repeat until they expire. */
export const pendingPasswordNotices = pgTable('pending_password_notices', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, CASCADE),
  providerName: text().notNull(),
  /** The next attempt to mail it. Null once SMTP has accepted it. */
  dueAt: timestamp(WITH_ZONE),
  expiresAt: timestamp(WITH_ZONE).notNull(),
});

export const socialAttempts = pgTable('social_attempts', {
  stateHash: text().primaryKey(),
  providerId: text().notNull(),
  appChallenge: text().notNull(),
  returnTo: text().notNull(),
  nonce: text().notNull(),
  providerVerifier: text().notNull(),
  /** This and the ticket are set when the provider calls back. */
  providerCode: text(),
  ticketHash: text().unique('social_attempts_ticket_hash_unique'),
  expiresAt: timestamp(WITH_ZONE).notNull(),
});

export const catalogDocuments = pgTable('catalog_documents', {
  name: text({ enum: ['exercises', 'themes'] }).primaryKey(),
  version: text().notNull(),
  /** Of the publication in which this list last changed. */
  revision: integer().notNull().default(0),
  identity: bytes().notNull(),
  gzip: bytes().notNull(),
  br: bytes().notNull(),
});

/** Every exercise ever published, with the logging kind that it must keep. */
export const publishedExercises = pgTable('published_exercises', {
  id: text().primaryKey(),
  logging: text().$type<LoggingKind>().notNull(),
});

/** rate-limiter-flexible fixes these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
