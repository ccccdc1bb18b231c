import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { isPlainRecord } from '@raseef/shared';
import { PublishingError, type Finding, type PublishingErrorCode } from '@raseef/shared/publishing';
import type { Response } from 'express';
import { DataSource } from 'typeorm';
import { isDatabaseReachable } from '../../database/data-source';
import { getErrorMessage } from '../logger/error-message';
import { REQUEST_ID_HEADER } from '../logger/track-request';

interface ErrorReply {
  status: number;
  code: string;
  message: string;
  details: Finding[];
}

const STATUS_BY_CODE: Record<PublishingErrorCode, HttpStatus> = {
  invalidContent: HttpStatus.UNPROCESSABLE_ENTITY,
  conflict: HttpStatus.CONFLICT,
  unreadableFile: HttpStatus.UNSUPPORTED_MEDIA_TYPE,
  tooLarge: HttpStatus.PAYLOAD_TOO_LARGE,
  unknownVersion: HttpStatus.NOT_FOUND,
  noContent: HttpStatus.SERVICE_UNAVAILABLE,
  invalidKey: HttpStatus.UNAUTHORIZED,
  tooManyAttempts: HttpStatus.TOO_MANY_REQUESTS,
  publishingDisabled: HttpStatus.FORBIDDEN,
  databaseUnavailable: HttpStatus.SERVICE_UNAVAILABLE,
};

function describePublishingError({ code, message, details }: PublishingError): ErrorReply {
  return { status: STATUS_BY_CODE[code], code, message, details };
}

function describeClientError(status: number, message: unknown): ErrorReply {
  const code = status === HttpStatus.NOT_FOUND ? 'notFound' : 'invalidRequest';
  return { status, code, message: [message].flat().join('; '), details: [] };
}

/** Answers every failure with `{ code, message, details }`. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  constructor(private readonly dataSource: DataSource) {}

  async catch(error: unknown, host: ArgumentsHost): Promise<void> {
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent || response.req.socket.destroyed) {
      response.destroy();
      return;
    }
    const { status, ...body } = await this.describeError(error, response);
    // A client that is still uploading reads the refusal only once its body has been discarded.
    response.req.resume();
    response.status(status).type('json').set('Cache-Control', 'no-store').json(body);
  }

  private async describeError(error: unknown, response: Response): Promise<ErrorReply> {
    if (error instanceof PublishingError) return describePublishingError(error);
    if (error instanceof HttpException) {
      const body = error.getResponse();
      return describeClientError(error.getStatus(), isPlainRecord(body) ? body.message : body);
    }
    // Express's own middleware marks the errors that a client caused as exposable.
    if (isPlainRecord(error) && error.expose === true) {
      return describeClientError(Number(error.status), error.message);
    }
    this.logger.error(
      { requestId: response.get(REQUEST_ID_HEADER), error: getErrorMessage(error) },
      error instanceof Error ? error.stack : undefined,
    );
    if (!(await isDatabaseReachable(this.dataSource))) {
      return describePublishingError(new PublishingError('databaseUnavailable'));
    }
    const status = HttpStatus.INTERNAL_SERVER_ERROR;
    return { status, code: 'internalError', message: 'Internal server error', details: [] };
  }
}
