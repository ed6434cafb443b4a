import { MAX_IMPORT_MEGABYTES } from '@garbi/shared/admin/csv-imports';
import type { ReactNode } from 'react';
import { ApiError } from '../../api/errors';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';

export function UploadErrorAlert({ error }: { error: Error | null }): ReactNode {
  return (
    <RequestErrorAlert
      error={error}
      errorMessages={{
        invalid_file: error instanceof ApiError ? error.body.message : undefined,
        payload_too_large: `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`,
        already_exists: 'Someone has just added one of these records, so nothing was imported. Try again.',
      }}
    />
  );
}
