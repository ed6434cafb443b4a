import { Catch, HttpException, HttpStatus, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Logger } from '../logging/logger';
import { ApiError, createValidationError } from './api-error';

const FIRST_SERVER_ERROR_STATUS = 500;

/** Converts the client errors that Nest and Fastify raise before a handler runs. */
function convertFrameworkError(exception: HttpException): ApiError {
  const status: HttpStatus = exception.getStatus();
  switch (status) {
    case HttpStatus.NOT_FOUND:
      return new ApiError('not_found', 'No route matches the request method and path');
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return new ApiError('payload_too_large', exception.message);
    case HttpStatus.UNSUPPORTED_MEDIA_TYPE:
      return new ApiError('unsupported_media_type', exception.message);
    default:
      return createValidationError([{ field: 'body', message: exception.message }]);
  }
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(exception: unknown, host: ArgumentsHost): void {
    const error = this.toApiError(exception);
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    void reply.status(error.status).type('application/json').send(error.toBody());
  }

  private toApiError(exception: unknown): ApiError {
    if (exception instanceof ApiError) return exception;
    if (exception instanceof HttpException && exception.getStatus() < FIRST_SERVER_ERROR_STATUS)
      return convertFrameworkError(exception);
    this.logger.error({ error: exception }, 'Request failed with an unexpected error');
    return new ApiError('internal_error', 'The request failed with an unexpected error');
  }
}
