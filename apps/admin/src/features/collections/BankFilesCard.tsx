import { bankFilePageSchema, type BankFile } from '@garbi/shared/admin/collections';
import { FileCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query';
import { formatDateTime } from '../../formatting';
import { CaptionedText } from '../../ui/CaptionedText';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import { RowLink } from '../../ui/RowLink';
import type { Column } from '../../ui/Table';

const COLUMNS: Column<BankFile>[] = [
  {
    header: 'File',
    renderCell: ({ id, fileName, format }) => (
      <CaptionedText caption={format}>
        <RowLink href={`/collections/bank-files/${id}`}>{fileName}</RowLink>
      </CaptionedText>
    ),
  },
  { header: 'Imported', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
  { header: 'Paid', align: 'end', renderCell: ({ confirmedCount }) => confirmedCount },
  { header: 'Failed', align: 'end', renderCell: ({ failedCount }) => failedCount },
  { header: 'Unmatched', align: 'end', renderCell: ({ unmatchedCount }) => unmatchedCount },
];

const EMPTY_STATE = {
  icon: FileCheck,
  title: 'No bank files yet',
  message: 'Each file that you import appears here with its report.',
};

export function BankFilesCard(): ReactNode {
  const query = usePagedQuery(bankFilePageSchema, '/admin/collections/bank-files');

  return (
    <Card isFlush>
      <PagedTable label="Bank files" query={query} columns={COLUMNS} emptyState={EMPTY_STATE} />
    </Card>
  );
}
