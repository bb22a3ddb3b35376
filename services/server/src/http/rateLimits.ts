import { LIMITS } from '@tiltwatch/contracts';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import { ApiError } from './apiError';

type KeyGenerator = (request: Request, response: Response) => string;

export function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

export const getUserKey: KeyGenerator = (_request, response) =>
  String(response.locals.session?.userId);
export const getSessionKey: KeyGenerator = (_request, response) =>
  String(response.locals.session?.id);

function createLimiter(message: string, options: Partial<Options>): RequestHandler {
  return rateLimit({
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError('rate_limited', message)),
    // Several limiters may count one request, which the library's self-check reports as a mistake.
    validate: false,
    ...options,
  });
}

export function createRequestLimiter(limit: number, keyGenerator: KeyGenerator): RequestHandler {
  return createLimiter(`More than ${limit} requests in a minute.`, {
    limit,
    keyGenerator,
    windowMs: 60_000,
  });
}

/** Counts only the replies with `failureStatus`, so that correct attempts are free. */
export function createFailureLimiter(
  limit: number,
  failureStatus: number,
  keyGenerator: KeyGenerator,
): RequestHandler {
  return createLimiter(
    `More than ${limit} failed attempts. Retry-After gives the wait in seconds.`,
    {
      limit,
      keyGenerator,
      windowMs: LIMITS.failureWindowMs,
      skipSuccessfulRequests: true,
      requestWasSuccessful: (_request, response) => response.statusCode !== failureStatus,
    },
  );
}
