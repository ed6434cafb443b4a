import type { ErrorBody, ErrorCode } from '@garbi/shared';

/** The API answered with a refusal. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`${body.code}: ${body.message}`);
  }
}

/** The API gave no answer, so the request may or may not have taken effect. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.body.code);
}
