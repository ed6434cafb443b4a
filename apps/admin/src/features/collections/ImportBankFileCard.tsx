import { MAX_BANK_FILE_MEGABYTES } from '@garbi/shared/admin/collections';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { Card } from '../../ui/Card';
import { FilePicker } from '../../ui/FilePicker';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { useImportBankFile } from './use-import-bank-file';

const ERROR_MESSAGES = {
  payload_too_large: `The file is larger than ${MAX_BANK_FILE_MEGABYTES} MB. Download a shorter period from your bank.`,
};

export function ImportBankFileCard(): ReactNode {
  const importFile = useImportBankFile();

  return (
    <Card title="Import a bank file" description="Your bank’s answer marks each payment as paid or failed.">
      <FilePicker
        label="Choose an XML file"
        hint={`A pain.002 status report or a camt.054 notification, up to ${MAX_BANK_FILE_MEGABYTES} MB`}
        accept=".xml"
        onSelect={importFile.mutate}
      />
      {importFile.isPending && <Alert tone="neutral">Importing {importFile.variables.name}…</Alert>}
      {importFile.data?.isRepeated && (
        <Alert tone="info">
          This file was already imported on {formatDateTime(importFile.data.createdAt)}, so nothing changed.{' '}
          <Link href={`/collections/bank-files/${importFile.data.id}`}>Open its report</Link>
        </Alert>
      )}
      <RequestErrorAlert error={importFile.error} errorMessages={ERROR_MESSAGES} />
    </Card>
  );
}
