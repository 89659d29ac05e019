import { OpenAPIHono } from '@hono/zod-openapi';
import { CATALOG_REVISION_HEADER } from '@tokkun/contract';
import { ERROR_STATUS, type ErrorBody } from '@tokkun/contract';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { requestId } from 'hono/request-id';
import type { Logger } from 'pino';

import { ApiError, invalidRequest, toApiError } from './errors';

export type Api = OpenAPIHono;

const MAX_BODY_BYTES = 64 * 1024;

/** Logs the path alone: queries, headers and bodies carry codes and tokens. */
function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startedAt = performance.now();
    await next();
    const { method, path } = c.req;
    const ms = Math.round(performance.now() - startedAt);
    logger.info(
      { requestId: c.get('requestId'), method, path, status: c.res.status, ms },
      'request',
    );
  };
}

const safeDefaultHeaders: MiddlewareHandler = (c, next) => {
  c.header('Cache-Control', 'no-store');
  c.header('X-Content-Type-Options', 'nosniff');
  return next();
};

function allowOrigins(isAllowed: (origin: string) => boolean): MiddlewareHandler {
  return cors({
    origin: (origin) => (isAllowed(origin) ? origin : null),
    allowMethods: ['GET', 'POST', 'DELETE'],
    exposeHeaders: [CATALOG_REVISION_HEADER, 'ETag', 'Retry-After', 'X-Request-Id'],
    maxAge: 7_200,
  });
}

const limitBody = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError('body_too_large');
  },
});

export function logErrorCause(c: Context, { code, cause }: ApiError, logger: Logger): void {
  const level = ERROR_STATUS[code] < 500 ? 'warn' : 'error';
  if (cause) logger[level]({ requestId: c.get('requestId'), err: cause }, code);
}

function answerError(c: Context, error: ApiError, logger: Logger): Response {
  const { code, message, headers } = error;
  const body: ErrorBody = { code, message, requestId: c.get('requestId') };
  logErrorCause(c, error, logger);
  return c.json(body, ERROR_STATUS[code], headers);
}

/** An API with no routes yet: what every request passes through, and how errors are answered. */
export function createShell(logger: Logger, isAllowedOrigin: (origin: string) => boolean): Api {
  const api = new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) throw invalidRequest(result.error);
    },
  });
  api.use(requestId({ limitLength: 64 }), logRequests(logger));
  api.use(allowOrigins(isAllowedOrigin), safeDefaultHeaders);
  api.on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', limitBody);
  api.notFound((c) => answerError(c, new ApiError('not_found'), logger));
  api.onError((error, c) => answerError(c, toApiError(error), logger));
  return api;
}
