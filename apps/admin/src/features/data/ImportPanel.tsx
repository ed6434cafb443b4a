import { IMPORT_COLUMNS } from '@garbi/shared/admin/csv-columns';
import type { CsvFormat } from '@garbi/shared/admin/csv-exports';
import {
  getTemplateFileName,
  IMPORT_KINDS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNTS,
  type ImportKind,
} from '@garbi/shared/admin/csv-imports';
import { Download } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useDownload } from '../../api/use-download';
import { formatCount } from '../../formatting';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FilePicker } from '../../ui/FilePicker';
import { FilterTabs } from '../../ui/FilterTabs';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { IMPORT_TEXTS } from './import-texts';
import { ImportedPlaces } from './ImportedPlaces';
import { ImportReportCard } from './ImportReportCard';
import { UploadErrorAlert } from './UploadErrorAlert';
import { usePreviewImport } from './use-csv-import';

const KIND_OPTIONS = IMPORT_KINDS.map((kind) => ({ value: kind, label: IMPORT_TEXTS[kind].label }));

export function ImportPanel({ format }: { format: CsvFormat }): ReactNode {
  const [kind, setKind] = useState<ImportKind>('car-parks');
  const preview = usePreviewImport(kind);
  const download = useDownload();

  function selectKind(selectedKind: ImportKind): void {
    preview.reset();
    setKind(selectedKind);
  }

  function downloadTemplate(): void {
    download.mutate({
      url: `/admin/imports/${kind}/template`,
      params: { format },
      fileName: getTemplateFileName(kind),
    });
  }

  return (
    <>
      <Card title="Import" description="You see a preview first. A file is imported whole or not at all.">
        <Row justify="space-between">
          <FilterTabs label="What to import" options={KIND_OPTIONS} value={kind} onChange={selectKind} />
          <Button icon={Download} isLoading={download.isPending} onClick={downloadTemplate}>
            Download template
          </Button>
        </Row>
        <RequestErrorAlert error={download.error} />
        <p>{IMPORT_TEXTS[kind].description}</p>
        <Row>
          <strong>Columns</strong>
          {IMPORT_COLUMNS[kind].map(({ header, isOptional }) => (
            <Badge
              key={header}
              label={isOptional ? `${header} (optional)` : header}
              tone={isOptional ? 'neutral' : 'success'}
            />
          ))}
        </Row>
        <FilePicker
          label="Choose a CSV file"
          hint={`Saved as CSV UTF-8, with commas or semicolons, up to ${formatCount(MAX_IMPORT_ROW_COUNTS[kind], 'row')} and ${MAX_IMPORT_MEGABYTES} MB`}
          accept=".csv,.tsv,.txt"
          onSelect={preview.mutate}
        />
        <UploadErrorAlert error={preview.error} />
        {kind === 'places' && <ImportedPlaces onRemoved={preview.reset} />}
      </Card>
      {preview.isPending && (
        <Card isFlush title={preview.variables.name} description="Checking the file…">
          <Skeleton />
        </Card>
      )}
      {preview.isSuccess && (
        <ImportReportCard
          kind={kind}
          fileName={preview.variables.name}
          preview={preview.data}
          onClose={preview.reset}
        />
      )}
    </>
  );
}
