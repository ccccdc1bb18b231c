import {
  applyDecorators,
  createParamDecorator,
  Injectable,
  UseGuards,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiBearerAuth, ApiTags } from '@nestjs/swagger';
import type { Response } from 'express';
import { PublisherAuthenticator } from './publisher-authenticator';

@Injectable()
class PublisherGuard implements CanActivate {
  constructor(private readonly authenticator: PublisherAuthenticator) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const response = context.switchToHttp().getResponse<Response>();
    const { headers, ip = '' } = response.req;
    const key = /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
    response.set('Cache-Control', 'no-store');
    response.locals.publisher = await this.authenticator.authenticateKey(key, ip);
    return true;
  }
}

/** Admits only requests with a publisher key, before any of their body is read. */
export function RequirePublisherKey(): ClassDecorator {
  return applyDecorators(UseGuards(PublisherGuard), ApiBearerAuth(), ApiTags('publishing'));
}

export const PublisherName = createParamDecorator(
  (_data: unknown, context: ExecutionContext): string =>
    context.switchToHttp().getResponse<Response>().locals.publisher,
);
