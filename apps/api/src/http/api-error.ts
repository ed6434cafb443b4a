import { ERROR_STATUSES, type ErrorBody, type ErrorCode, type ErrorDetails } from '@garbi/shared';

/** A refusal that the API returns as `{ code, message, ...details }`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} does not exist`);
}

export function createValidationError(fields: { field: string; message: string }[]): ApiError {
  const summary = fields.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ApiError('validation_failed', summary, { fields });
}
