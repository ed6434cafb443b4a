import type { ErrorBody, ErrorCode } from '@garbi/shared';

/** The API answered with a refusal. */
export class ApiError extends Error {
  constructor(readonly body: ErrorBody) {
    super(`${body.code}: ${body.message}`);
  }
}

/** The API gave no answer, so the request may or may not have taken effect. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.body.code === code;
}

/** The text to show for each refusal of one request. */
export type ErrorMessages = Partial<Record<ErrorCode, string>>;

const GENERAL_MESSAGES: ErrorMessages = {
  unauthenticated: 'Your session has ended. Sign in again.',
  forbidden: 'Only an admin can do this.',
  not_found: 'This record does not exist. It may have been deleted.',
  invalid_state: 'This record has changed. Reload the page to see its current state.',
  payload_too_large: 'This is too large to upload.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  email_unavailable: 'The email could not be sent. Try again in a moment.',
};
const UNEXPECTED_ERROR_MESSAGE = 'The server could not complete the request. Try again in a moment.';

export function describeError(error: Error, errorMessages: ErrorMessages = {}): string {
  if (error instanceof NetworkError) return 'The server did not answer. Check your connection and try again.';
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_MESSAGE;

  const messagesByCode: Partial<Record<string, string>> = { ...GENERAL_MESSAGES, ...errorMessages };
  const fieldMessages = error.body.fields?.map(({ message }) => message).join('. ');
  return messagesByCode[error.body.code] ?? fieldMessages ?? UNEXPECTED_ERROR_MESSAGE;
}
