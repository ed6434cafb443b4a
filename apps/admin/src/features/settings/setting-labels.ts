import type { RequiredSetting } from '@garbi/shared/admin/settings';

export const SETTING_LABELS: Record<RequiredSetting, string> = {
  operatorLegalName: 'Legal name',
  operatorTaxId: 'Tax ID',
  operatorAddress: 'Registered address',
  operatorEmail: 'Contact email',
  insurerName: 'Insurer',
  insurancePolicyNumber: 'Policy number',
  supportPhone: 'Support phone',
};
