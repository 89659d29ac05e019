import { errorSchema, type ErrorCode } from '@tokkun/contract';
import { SECOND } from '@tokkun/rules';
import attempt from 'lodash/attempt';
import type { ZodType } from 'zod';

import { UserError } from '../actions/errors';
import type { NetworkService } from '../services/network';

const TIME_LIMIT = 15 * SECOND;

/** Our server answered, and said no. */
export class RefusedError extends UserError {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function isRefusal(error: unknown, code: ErrorCode): boolean {
  return error instanceof RefusedError && error.code === code;
}

export interface HttpRequest {
  method?: 'GET' | 'POST' | 'DELETE';
  body?: unknown;
  token?: string;
  etag?: string | null;
}

export interface HttpReply {
  status: number;
  headers: Headers;
  json: unknown;
}

/** Resolves for a success or a 304, and otherwise rejects with a message for the user. */
export async function send(
  network: NetworkService,
  url: string,
  request: HttpRequest,
): Promise<HttpReply> {
  const reply = await exchange(network, url, request);
  if (reply.status < 400) return reply;
  const { code, message } = bodyOf(reply, errorSchema);
  throw new RefusedError(code, message);
}

export function bodyOf<Body>(reply: HttpReply, schema: ZodType<Body>): Body {
  const parsed = schema.safeParse(reply.json);
  if (!parsed.success) throw strangeReply();
  return parsed.data;
}

/** A Wi-Fi sign-in page answers 200 to anything, so only our own 204 confirms. */
export function requireNoContent(reply: HttpReply): void {
  if (reply.status !== 204) throw strangeReply();
}

const strangeReply = (): UserError =>
  new UserError('Tokkun did not answer. On public Wi-Fi, sign in to it first.');

async function exchange(
  network: NetworkService,
  url: string,
  { method = 'GET', body, token, etag }: HttpRequest,
): Promise<HttpReply> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), TIME_LIMIT);
  try {
    const response = await network.fetch(url, {
      method,
      signal: limit.signal,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(etag && { 'If-None-Match': etag }),
      },
    });
    const json = attempt(JSON.parse, await response.text());
    return { status: response.status, headers: response.headers, json };
  } catch (cause) {
    throw new UserError(
      limit.signal.aborted
        ? 'The server is taking too long. Try again in a moment.'
        : 'Can’t reach Tokkun. Check your connection and try again.',
      { cause },
    );
  } finally {
    clearTimeout(timer);
  }
}
