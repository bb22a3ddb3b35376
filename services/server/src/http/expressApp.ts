import { ERROR_STATUS, LIMITS } from '@tiltwatch/contracts';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type * as z from 'zod';
import type { Logger } from '../runtime/logger';
import { ApiError, convertToApiError } from './apiError';
import { authorizeCall, type Authorization, type Guards } from './guards';
import { createRequestLimiter, getAddressKey, getSessionKey } from './rateLimits';
import type { HttpRoute } from './routeTable';

declare module 'express-serve-static-core' {
  interface Locals extends Partial<Authorization> {
    routePath?: string;
    errorCode?: string;
  }
}

const EXPRESS_METHODS = {
  GET: 'get',
  POST: 'post',
  PUT: 'put',
  PATCH: 'patch',
  DELETE: 'delete',
} as const;

function parseInput(schema: z.ZodType | undefined, input: unknown, inputName: string): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const reasons = result.error.issues
    .slice(0, 5)
    .map((issue) => `${issue.path.join('.') || inputName}: ${issue.message}`);
  throw new ApiError('invalid_request', reasons.join('; '));
}

function createGuardHandler({ endpoint }: HttpRoute, guards: Guards): RequestHandler {
  return async (request, response, next) => {
    response.locals.routePath = endpoint.path;
    Object.assign(response.locals, await authorizeCall(guards, endpoint, request, request.params));
    next();
  };
}

function createCallHandler({ endpoint, handleCall }: HttpRoute): RequestHandler {
  return async (request, response) => {
    const { session, device, params } = response.locals;
    const query = parseInput(endpoint.query, request.query, 'query');
    const body = parseInput(endpoint.body, request.body, 'JSON body');
    const result = await handleCall({ session, device, params, query, body, request, response });
    if (endpoint.response) response.json(result);
    else if (!endpoint.mediaType) response.status(204).end();
  };
}

/** Logs the route's pattern and never the URL, because a stream URL holds a grant. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () => {
      const { routePath, session, device, errorCode } = response.locals;
      const entry = {
        method: request.method,
        route: routePath,
        status: response.statusCode,
        errorCode,
        userId: session?.userId,
        deviceId: device?.id,
        durationMs: Math.round(performance.now() - startMs),
      };
      // Steering and stills make many requests a second.
      logger[errorCode ? 'info' : 'debug'](entry, 'Request finished');
    });
    next();
  };
}

function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    // A reply that is partly sent can only be cut off. This is how a viewer's disconnect arrives.
    if (response.headersSent || response.destroyed) return void response.destroy();
    const { code, message } = convertToApiError(error);
    if (code === 'internal_error')
      logger.error({ err: error, route: response.locals.routePath }, 'Request failed');
    response.locals.errorCode = code;
    response.status(ERROR_STATUS[code]).type('json').json({ code, message });
  };
}

interface ExpressAppOptions {
  routes: HttpRoute[];
  guards: Guards;
  logger: Logger;
  trustedProxies: string[];
}

export function createExpressApp({
  routes,
  guards,
  logger,
  trustedProxies,
}: ExpressAppOptions): Express {
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet());
  app.use((_request, response, next) => {
    // Every reply belongs to one user, and must not stay in a proxy's or phone's HTTP cache.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRequestLimiter(LIMITS.maxRequestsPerAddressPerMinute, getAddressKey));

  const limitSession = createRequestLimiter(LIMITS.maxRequestsPerSessionPerMinute, getSessionKey);
  const limitSignedInCaller: RequestHandler = (request, response, next) =>
    response.locals.session ? limitSession(request, response, next) : next();
  const parseJson = express.json({ limit: LIMITS.maxBodyBytes });

  for (const route of routes) {
    app[EXPRESS_METHODS[route.endpoint.method]](
      route.endpoint.path,
      // The body is read first, so that a slow upload cannot outlast the access that the guard saw.
      parseJson,
      createGuardHandler(route, guards),
      limitSignedInCaller,
      ...route.middleware,
      createCallHandler(route),
    );
  }

  app.use(() => {
    throw new ApiError('not_found', 'No such route.');
  });
  app.use(createErrorHandler(logger));
  return app;
}
