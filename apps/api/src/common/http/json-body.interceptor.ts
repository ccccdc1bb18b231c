import { text } from 'node:stream/consumers';
import {
  BadRequestException,
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request } from 'express';
import type { Observable } from 'rxjs';
import { readBody } from './read-body';

/** Parses a JSON body. Unlike middleware, an interceptor runs after the guards. */
@Injectable()
export class JsonBodyInterceptor implements NestInterceptor {
  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<Request>();
    const bodyText = await text(readBody(request, 'bundle'));
    try {
      request.body = JSON.parse(bodyText);
    } catch {
      throw new BadRequestException('The request body is not valid JSON');
    }
    return next.handle();
  }
}
