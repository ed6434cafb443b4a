import { z } from 'zod';
import { ApiError } from '../../http/api-error';

/** The back office shows `message` to staff. */
export function createInvalidFileError(message: string): ApiError {
  return new ApiError('invalid_file', message, { fields: [{ field: 'body', message }] });
}

/** Names the element of the first issue of `error`. `parentPath` leads to the element that was validated. */
export function createInvalidElementError(error: z.ZodError, parentPath: PropertyKey[] = []): ApiError {
  const elementPath = z.core.toDotPath([...parentPath, ...(error.issues[0]?.path ?? [])]);
  return createInvalidFileError(`The element ${elementPath} is missing or invalid.`);
}
