import { getFirstEligibleDate, MINIMUM_AGE } from '@garbi/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/errors';
import { useAccount, useRiderStatus } from '../../api/me';
import { useI18n } from '../../i18n/use-i18n';
import { getRentalRoute } from '../../navigation/resume-route';
import { InlineAlert } from '../../ui/InlineAlert';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';

/** Explains why a request to reserve failed. */
export function ReserveRefusalAlert({ error }: { error: Error }): ReactNode {
  const { t, formatDate } = useI18n();
  const birthDate = useAccount().data?.user.birthDate;
  const { data: riderStatus } = useRiderStatus();

  if (hasErrorCode(error, 'under_age')) {
    const date = birthDate && formatDate(getFirstEligibleDate(birthDate), 'long');
    return (
      <InlineAlert
        tone="error"
        title={t('carPark.refusals.underAge', { minimumAge: MINIMUM_AGE })}
        message={date ? t('carPark.refusals.firstEligibleDate', { date }) : undefined}
      />
    );
  }
  if (hasErrorCode(error, 'licence_not_approved', 'licence_expired', 'licence_category_not_accepted')) {
    const action = {
      label: t('carPark.refusals.viewVerification'),
      onPress: () => router.navigate('/verification'),
    };
    return <InlineAlert tone="warning" message={t('carPark.refusals.licenceRefused')} action={action} />;
  }
  if (hasErrorCode(error, 'rental_in_progress')) {
    const rentalRoute = riderStatus && getRentalRoute(riderStatus);
    if (!rentalRoute) return null;
    const action = { label: t('carPark.refusals.viewRental'), onPress: () => router.navigate(rentalRoute) };
    return <InlineAlert tone="warning" message={t('carPark.refusals.rentalInProgress')} action={action} />;
  }
  if (hasErrorCode(error, 'car_park_closed')) {
    return <InlineAlert tone="warning" message={t('carPark.refusals.carParkClosed')} />;
  }
  if (hasErrorCode(error, 'vehicle_unavailable', 'not_found')) {
    return <InlineAlert tone="warning" title={t('carPark.refusals.vehicleTaken')} />;
  }
  return <RequestErrorAlert error={error} />;
}
