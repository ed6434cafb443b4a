import type { MandateStatus } from '@garbi/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { GroupedList } from '../../ui/GroupedList';
import { ListItem } from '../../ui/ListItem';
import { StepMarker } from '../../ui/StepMarker';
import { getMandateBadge } from '../payment/get-mandate-badge';
import { getLicenceBadge, type LicenceStatus } from './licence-status';

const REVIEW_STEP_STATES = {
  none: 'upcoming',
  pending_review: 'current',
  approved: 'done',
  rejected: 'upcoming',
  expired: 'upcoming',
} as const;

interface VerificationChecklistProps {
  licenceStatus: LicenceStatus;
  mandateStatus: MandateStatus;
}

export function VerificationChecklist({
  licenceStatus,
  mandateStatus,
}: VerificationChecklistProps): ReactNode {
  const { t } = useI18n();
  const hasSubmitted = licenceStatus === 'pending_review' || licenceStatus === 'approved';
  const inactiveMandateState = licenceStatus === 'approved' ? 'current' : 'upcoming';
  const reuploadButton = (
    <Button
      variant="tonal"
      size="small"
      label={t('onboarding.verification.reupload')}
      onPress={() => router.navigate('/onboarding')}
    />
  );

  return (
    <GroupedList>
      <ListItem
        leading={<StepMarker stepNumber={1} state={hasSubmitted ? 'done' : 'current'} />}
        title={t('onboarding.verification.submissionStep')}
        trailing={hasSubmitted && reuploadButton}
      />
      <ListItem
        leading={<StepMarker stepNumber={2} state={REVIEW_STEP_STATES[licenceStatus]} />}
        title={t('onboarding.verification.reviewStep')}
        badge={getLicenceBadge(licenceStatus, t)}
      />
      <ListItem
        leading={
          <StepMarker stepNumber={3} state={mandateStatus === 'active' ? 'done' : inactiveMandateState} />
        }
        title={t('onboarding.verification.mandateStep')}
        badge={getMandateBadge(mandateStatus, t)}
      />
    </GroupedList>
  );
}
