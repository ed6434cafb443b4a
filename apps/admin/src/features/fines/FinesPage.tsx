'use client';

import { dateTimeInputSchema } from '@garbi/shared/admin/date-input';
import {
  plateLookupRequestSchema,
  plateMatchListSchema,
  type PlateLookupRequest,
} from '@garbi/shared/admin/fines';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Form } from '../../ui/Form';
import { Grid } from '../../ui/Grid';
import { Page } from '../../ui/Page';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/use-schema-form';
import { PlateMatches } from './PlateMatches';

const ERROR_MESSAGES = { not_found: 'No motorbike in the fleet has this plate.' };

const formSchema = plateLookupRequestSchema.extend({ localTime: dateTimeInputSchema });

export function FinesPage(): ReactNode {
  const form = useSchemaForm(formSchema, { plate: '', localTime: '' });
  const lookUpPlate = useApiMutation({
    responseSchema: plateMatchListSchema,
    buildRequest: (data: PlateLookupRequest) => ({ method: 'POST', url: '/admin/plate-lookups', data }),
  });
  // A result must never stay beside another fine's plate or time.
  const fieldOptions = { onChange: lookUpPlate.reset };

  return (
    <Page
      title="Traffic fines"
      description="Find who rode a motorbike at the time on a fine. Each search is recorded in the audit log."
    >
      <Card>
        <Form onSubmit={form.handleSubmit((request) => lookUpPlate.mutate(request))}>
          <Grid minColumnWidth={220}>
            <TextField label="Plate" hint="Such as 4821 MKL" {...form.registerField('plate', fieldOptions)} />
            <TextField
              label="Date and time"
              hint="Barcelona time, such as 31/01/2027 16:45"
              {...form.registerField('localTime', fieldOptions)}
            />
          </Grid>
          <RequestErrorAlert error={lookUpPlate.error} errorMessages={ERROR_MESSAGES} />
          <Row>
            <Button type="submit" variant="primary" icon={Search} isLoading={lookUpPlate.isPending}>
              Find the rider
            </Button>
          </Row>
        </Form>
      </Card>
      {lookUpPlate.data && <PlateMatches matches={lookUpPlate.data} />}
    </Page>
  );
}
