import type { ImportKind, ImportReport } from '@garbi/shared/admin/csv-imports';
import type { ReactNode } from 'react';
import { formatCount } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IMPORT_TEXTS } from './import-texts';
import { ImportNotices } from './ImportNotices';
import styles from './ImportReportCard.module.css';
import { ImportRowTable } from './ImportRowTable';
import { RowErrorTable } from './RowErrorTable';
import { UploadErrorAlert } from './UploadErrorAlert';
import { useImportFile, type ImportPreview } from './use-csv-import';

interface ImportReportCardProps {
  kind: ImportKind;
  fileName: string;
  preview: ImportPreview;
  onClose: () => void;
}

function describeRowCounts({ create, update, keep, skip }: ImportReport['rowCounts']): string {
  return Object.entries({ new: create, changed: update, unchanged: keep, skipped: skip })
    .filter(([, count]) => count > 0)
    .map(([adjective, count]) => formatCount(count, `${adjective} row`))
    .join(', ');
}

/** Returns the items that the report counts but does not list, such as "20 more rows". */
function describeUnlistedItems({ errorCount, errors, rowCounts, rows }: ImportReport): string | null {
  if (errorCount > errors.length) return formatCount(errorCount - errors.length, 'more error');
  const rowCount = Object.values(rowCounts).reduce((sum, count) => sum + count);
  return errorCount === 0 && rowCount > rows.length ? formatCount(rowCount - rows.length, 'more row') : null;
}

export function ImportReportCard({ kind, fileName, preview, onClose }: ImportReportCardProps): ReactNode {
  const importFile = useImportFile(kind);
  const report = importFile.data ?? preview.report;
  const hasErrors = report.errorCount > 0;
  const changeCount = report.rowCounts.create + report.rowCounts.update;
  const changedRecords = formatCount(changeCount, IMPORT_TEXTS[kind].noun);
  const canImport = !hasErrors && changeCount > 0 && !importFile.isSuccess;
  const unlistedItems = describeUnlistedItems(report);

  return (
    <Card
      isFlush
      title={fileName}
      description={!hasErrors && describeRowCounts(report.rowCounts)}
      actions={
        <>
          {!importFile.isPending && <Button onClick={onClose}>{canImport ? 'Cancel' : 'Close'}</Button>}
          {canImport && (
            <Button
              variant="primary"
              isLoading={importFile.isPending}
              onClick={() => importFile.mutate(preview.content)}
            >
              Import {changedRecords}
            </Button>
          )}
        </>
      }
    >
      <div className={styles.notices}>
        {importFile.isSuccess && <Alert tone="success">{changedRecords} imported.</Alert>}
        <UploadErrorAlert error={importFile.error} />
        <ImportNotices report={report} />
      </div>
      {hasErrors ? (
        <RowErrorTable kind={kind} errors={report.errors} />
      ) : (
        <ImportRowTable kind={kind} report={report} />
      )}
      {unlistedItems && <p className={styles.footer}>And {unlistedItems}</p>}
    </Card>
  );
}
