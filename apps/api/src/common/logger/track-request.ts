import { randomUUID } from 'node:crypto';
import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

export const REQUEST_ID_HEADER = 'X-Request-Id';

const logger = new Logger('Request');

/**
 * Gives each request an id, and logs editors' requests. Riders' requests are not logged, and no
 * entry holds an address, a user agent or a key.
 */
export function trackRequest(request: Request, response: Response, next: NextFunction): void {
  const requestId = randomUUID();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  if (request.url.startsWith('/publishing/')) {
    const { method, path } = request;
    const startMs = Date.now();
    response.once('finish', () => {
      const durationMs = Date.now() - startMs;
      logger.log({ requestId, method, path, status: response.statusCode, durationMs });
    });
  }
  next();
}
