import {
  CATALOG_REVISION_HEADER,
  accountReplySchema,
  accountStatusSchema,
  authReplySchema,
  serverConfigSchema,
  socialReplySchema,
  videoLinkSchema,
  type AccountReply,
  type AccountStatus,
  type AuthReply,
  type Credentials,
  type PasswordReset,
  type ServerConfig,
  type SocialExchange,
  type SocialReply,
  type SocialStart,
  type VideoLink,
} from '@tokkun/contract';
import { z, type ZodType } from 'zod';

import type { CatalogPart } from '../db/catalogRepo';
import type { NetworkService } from '../services/network';
import { bodyOf, requireNoContent, send, type HttpReply, type HttpRequest } from './http';

interface CatalogReply extends HttpReply {
  etag: string | null;
  revision: number;
}

/** A list with no valid revision is older than any that has one. */
const revisionSchema = z.coerce.number().int().catch(0);

export interface Api {
  supportUrl: string;
  config(): Promise<ServerConfig>;
  signUp(credentials: Credentials): Promise<AuthReply>;
  logIn(credentials: Credentials): Promise<AuthReply>;
  refresh(refreshToken: string): Promise<AuthReply>;
  logOut(refreshToken: string): Promise<void>;
  mailResetCode(email: string): Promise<void>;
  resetPassword(reset: PasswordReset): Promise<AuthReply>;
  socialStartUrl(providerId: string, start: SocialStart): string;
  exchangeSocial(exchange: SocialExchange): Promise<SocialReply>;
  account(token: string): Promise<AccountReply>;
  getAccountStatus(userId: string): Promise<AccountStatus>;
  deleteAccount(token: string): Promise<void>;
  mailConfirmationCode(token: string): Promise<void>;
  confirmEmail(token: string, code: string): Promise<AccountReply>;
  catalog(part: CatalogPart, etag: string | null): Promise<CatalogReply>;
  videoLink(token: string, videoId: string): Promise<VideoLink>;
}

export function createApi(network: NetworkService, apiUrl: string): Api {
  const base = apiUrl.replace(/\/$/, '');
  const ask = async <Body>(
    path: string,
    schema: ZodType<Body>,
    request: HttpRequest = {},
  ): Promise<Body> => bodyOf(await send(network, base + path, request), schema);
  const tell = async (path: string, request: HttpRequest): Promise<void> =>
    requireNoContent(await send(network, base + path, { method: 'POST', ...request }));
  const requestTokens = (path: string, body: unknown): Promise<AuthReply> =>
    ask(path, authReplySchema, { method: 'POST', body });

  return {
    supportUrl: `${base}/support`,
    config: () => ask('/config', serverConfigSchema),
    signUp: (credentials) => requestTokens('/auth/signup', credentials),
    logIn: (credentials) => requestTokens('/auth/login', credentials),
    refresh: (refreshToken) => requestTokens('/auth/refresh', { refreshToken }),
    logOut: (refreshToken) => tell('/auth/logout', { body: { refreshToken } }),
    mailResetCode: (email) => tell('/auth/password/forgot', { body: { email } }),
    resetPassword: (reset) => requestTokens('/auth/password/reset', reset),
    socialStartUrl: (providerId, start) =>
      `${base}/auth/social/${encodeURIComponent(providerId)}/start?${new URLSearchParams(start)}`,
    exchangeSocial: (exchange) =>
      ask('/auth/social', socialReplySchema, { method: 'POST', body: exchange }),
    account: (token) => ask('/account', accountReplySchema, { token }),
    getAccountStatus: (userId) =>
      ask('/account/status', accountStatusSchema, { method: 'POST', body: { userId } }),
    deleteAccount: (token) => tell('/account', { method: 'DELETE', token }),
    mailConfirmationCode: (token) => tell('/account/email/resend', { token }),
    confirmEmail: (token, code) =>
      ask('/account/email/confirm', accountReplySchema, { method: 'POST', token, body: { code } }),
    async catalog(part, etag) {
      const reply = await send(network, `${base}/catalog/${part}`, { etag });
      const revision = revisionSchema.parse(reply.headers.get(CATALOG_REVISION_HEADER));
      return { ...reply, etag: reply.headers.get('ETag'), revision };
    },
    videoLink: (token, videoId) =>
      ask(`/catalog/videos/${encodeURIComponent(videoId)}`, videoLinkSchema, { token }),
  };
}
