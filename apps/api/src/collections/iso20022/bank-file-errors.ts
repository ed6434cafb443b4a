import { MAX_BANK_FILE_ENTRY_COUNT } from '@garbi/shared/admin/collections';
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

export function assertEntryLimit(entryCount: number): void {
  if (entryCount <= MAX_BANK_FILE_ENTRY_COUNT) return;
  throw createInvalidFileError(
    `The file covers more than ${MAX_BANK_FILE_ENTRY_COUNT.toLocaleString('en')} payments. ` +
      'Download a shorter period from your bank.',
  );
}
