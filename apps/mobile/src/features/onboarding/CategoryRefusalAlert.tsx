import type { LicenceCategory } from '@garbi/shared';
import type { ReactNode } from 'react';
import { useServiceConfig } from '../../api/service-config';
import { useI18n } from '../../i18n/use-i18n';
import { InlineAlert } from '../../ui/InlineAlert';

export function CategoryRefusalAlert({ category }: { category: LicenceCategory }): ReactNode {
  const { t } = useI18n();
  const acceptedCategories = useServiceConfig().data?.acceptedLicenceCategories;
  if (!acceptedCategories || acceptedCategories.includes(category)) return null;

  const values = { category, acceptedCategories: acceptedCategories.join(', ') };
  return <InlineAlert tone="warning" message={t('onboarding.eligibility.categoryNotAccepted', values)} />;
}
