import type { ImportReport } from '@garbi/shared/admin/csv-imports';
import type { ReactNode } from 'react';
import { formatCount } from '../../formatting';
import { Alert } from '../../ui/Alert';

export function ImportNotices({ report }: { report: ImportReport }): ReactNode {
  const { errorCount, rowCounts, ignoredHeaders } = report;
  if (errorCount > 0) {
    return (
      <Alert tone="error">
        The file has {formatCount(errorCount, 'error')}, so nothing can be imported yet. Correct it and choose
        it again.
      </Alert>
    );
  }

  return (
    <>
      {rowCounts.create + rowCounts.update === 0 && <Alert tone="info">This file changes nothing.</Alert>}
      {rowCounts.skip > 0 && (
        <Alert tone="warning">
          A skipped motorbike stays where it is, because a rider has it or has left it at another car park.
        </Alert>
      )}
      {ignoredHeaders.length > 0 && (
        <Alert tone="neutral">Ignored columns: {ignoredHeaders.join(', ')}</Alert>
      )}
    </>
  );
}
