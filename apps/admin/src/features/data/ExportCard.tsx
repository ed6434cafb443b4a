import { getServiceDate, getServiceMonth } from '@garbi/shared';
import {
  exportParamsSchema,
  exportQuerySchema,
  getExportFileName,
  type CsvFormat,
} from '@garbi/shared/admin/csv-exports';
import { dateInputSchema } from '@garbi/shared/admin/date-input';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSession } from '../../api/session';
import { useDownload } from '../../api/use-download';
import { formatDay } from '../../formatting';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { Form } from '../../ui/Form';
import { Grid } from '../../ui/Grid';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/use-schema-form';

const exportFormSchema = exportQuerySchema.safeExtend({
  ...exportParamsSchema.shape,
  from: dateInputSchema,
  to: dateInputSchema,
});

export function ExportCard({ format }: { format: CsvFormat }): ReactNode {
  const now = new Date(useSession().serverTime);
  const download = useDownload();
  const form = useSchemaForm(exportFormSchema, {
    kind: 'trips',
    from: formatDay(`${getServiceMonth(now)}-01`),
    to: formatDay(getServiceDate(now)),
  });

  const downloadExport = form.handleSubmit(({ kind, from, to }) => {
    const query = { from, to, format };
    download.mutate({
      url: `/admin/exports/${kind}`,
      params: query,
      fileName: getExportFileName(kind, query),
    });
  });

  return (
    <Card title="Export" description="For the accounts: each row has its net amount, VAT and total.">
      <Form onSubmit={downloadExport}>
        <Grid minColumnWidth={320}>
          <ChoiceGroup label="What to export">
            <Choice
              type="radio"
              value="trips"
              label="Trips"
              description="By the day they ended, with motorbike, car parks and cover"
              {...form.register('kind')}
            />
            <Choice
              type="radio"
              value="payments"
              label="Payments"
              description="Every direct debit attempt and refund, with its state"
              {...form.register('kind')}
            />
          </ChoiceGroup>
          <Stack>
            <Grid minColumnWidth={140}>
              <TextField label="First day" {...form.registerField('from')} />
              <TextField label="Last day" {...form.registerField('to')} />
            </Grid>
            <Row justify="end">
              <Button type="submit" variant="primary" icon={Download} isLoading={download.isPending}>
                Download CSV
              </Button>
            </Row>
          </Stack>
        </Grid>
        <RequestErrorAlert error={download.error} />
      </Form>
    </Card>
  );
}
