import { LICENCE_CATEGORIES, VAT_PERCENT, type LicenceCategory } from '@garbi/shared';
import { operatorSettingsSchema, type OperatorSettings } from '@garbi/shared/admin/settings';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { Form } from '../../ui/Form';
import { Grid } from '../../ui/Grid';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { TextField } from '../../ui/TextField';
import { useLeaveConfirmation } from '../../ui/use-leave-confirmation';
import { useSchemaForm } from '../../ui/use-schema-form';
import { SETTING_LABELS } from './setting-labels';
import { settingsFormSchema, toFormValues } from './settings-form-schema';
import styles from './SettingsForm.module.css';

const CATEGORY_DESCRIPTIONS: Record<LicenceCategory, string> = {
  A1: 'Up to 125cc',
  A2: 'Up to 35 kW',
  A: 'Any motorbike',
  B: 'Car licence',
};

export function SettingsForm({ settings }: { settings: OperatorSettings }): ReactNode {
  const { register, registerField, handleSubmit, reset, formState } = useSchemaForm(
    settingsFormSchema,
    toFormValues(settings),
  );
  const saveSettings = useApiMutation({
    responseSchema: operatorSettingsSchema,
    buildRequest: (data: OperatorSettings) => ({ method: 'PUT', url: '/admin/settings', data }),
    successMessage: 'Settings saved',
    onSuccess: (savedSettings) => reset(toFormValues(savedSettings)),
  });
  useLeaveConfirmation(formState.isDirty);

  return (
    <Form onSubmit={handleSubmit((values) => saveSettings.mutate(values))}>
      <Card
        title="Prices"
        description={`In euros, with ${VAT_PERCENT}% VAT. A reservation or trip that has begun keeps its price.`}
      >
        <Grid minColumnWidth={220}>
          <TextField
            label="Rate per minute"
            inputMode="decimal"
            hint="Includes third-party insurance"
            {...registerField('perMinuteCents')}
          />
          <TextField
            label="Full cover per minute"
            inputMode="decimal"
            hint="Added when the rider chooses full cover"
            {...registerField('fullInsuranceCentsPerMinute')}
          />
        </Grid>
      </Card>
      <Card title="Insurance" description="Riders see this when they choose their cover.">
        <Grid minColumnWidth={200}>
          <TextField label={SETTING_LABELS.insurerName} {...registerField('insurerName')} />
          <TextField
            label={SETTING_LABELS.insurancePolicyNumber}
            {...registerField('insurancePolicyNumber')}
          />
          <TextField
            label="Full cover excess"
            inputMode="decimal"
            hint="In euros, for each claim"
            {...registerField('fullInsuranceExcessCents')}
          />
        </Grid>
      </Card>
      <Card
        title="Licences"
        description="A rider with another category cannot reserve, and the app tells them why."
      >
        <ChoiceGroup label="Accepted categories" error={formState.errors.acceptedLicenceCategories?.message}>
          <Grid>
            {LICENCE_CATEGORIES.map((category) => (
              <Choice
                key={category}
                type="checkbox"
                value={category}
                label={category}
                description={CATEGORY_DESCRIPTIONS[category]}
                {...register('acceptedLicenceCategories')}
              />
            ))}
          </Grid>
        </ChoiceGroup>
      </Card>
      <Card
        title="Operator"
        description="Shown in the terms, the privacy notice, receipts and the help screens."
      >
        <Grid minColumnWidth={220}>
          <TextField label={SETTING_LABELS.operatorLegalName} {...registerField('operatorLegalName')} />
          <TextField label={SETTING_LABELS.operatorTaxId} {...registerField('operatorTaxId')} />
        </Grid>
        <TextField label={SETTING_LABELS.operatorAddress} {...registerField('operatorAddress')} />
        <Grid minColumnWidth={220}>
          <TextField label={SETTING_LABELS.operatorEmail} type="email" {...registerField('operatorEmail')} />
          <TextField label={SETTING_LABELS.supportPhone} type="tel" {...registerField('supportPhone')} />
        </Grid>
      </Card>
      <footer className={styles.saveBar}>
        <RequestErrorAlert error={saveSettings.error} />
        {formState.isDirty && <Badge label="Unsaved changes" tone="warning" />}
        <Button type="submit" variant="primary" isLoading={saveSettings.isPending}>
          Save settings
        </Button>
      </footer>
    </Form>
  );
}
