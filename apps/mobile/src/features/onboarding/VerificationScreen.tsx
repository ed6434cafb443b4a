import { CATEGORY_B_MINIMUM_YEARS } from '@garbi/shared';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useAccount, useRiderStatus, type Account, type RiderStatus } from '../../api/me';
import type { TranslationKey } from '../../i18n/translate';
import { useI18n } from '../../i18n/use-i18n';
import { navigateToMap } from '../../navigation/navigate';
import { useRuntime } from '../../runtime/runtime-context';
import { Button } from '../../ui/Button';
import { IconPanel } from '../../ui/IconPanel';
import { InlineAlert } from '../../ui/InlineAlert';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { CategoryRefusalAlert } from './CategoryRefusalAlert';
import { getLicenceStatus, type LicenceStatus } from './licence-status';
import { UnderAgeAlert } from './UnderAgeAlert';
import { VerificationChecklist } from './VerificationChecklist';

const REVIEW_POLL_INTERVAL_MS = 3000;

const STATUS_PANELS = {
  none: { icon: IdCard, tone: 'primary' },
  pending_review: { icon: Hourglass, tone: 'primary' },
  approved: { icon: BadgeCheck, tone: 'primary' },
  rejected: { icon: IdCard, tone: 'error' },
  expired: { icon: CalendarClock, tone: 'error' },
} as const;

interface NextStep {
  labelKey: TranslationKey;
  route: string;
}

function findNextStep(licenceStatus: LicenceStatus, needsMandate: boolean): NextStep | null {
  if (licenceStatus === 'none')
    return { labelKey: 'onboarding.verification.addLicence', route: '/onboarding' };
  if (licenceStatus === 'rejected' || licenceStatus === 'expired') {
    return { labelKey: 'onboarding.verification.uploadAgain', route: '/onboarding' };
  }
  return needsMandate ? { labelKey: 'onboarding.verification.setUpPayment', route: '/payment' } : null;
}

function AccountAlerts({ account: { user, licence } }: { account: Account }): ReactNode {
  const { t } = useI18n();
  return (
    <>
      {user.rejectionReason && (
        <InlineAlert
          tone="error"
          message={t(`onboarding.verification.rejectionReasons.${user.rejectionReason}`, {
            years: CATEGORY_B_MINIMUM_YEARS,
          })}
        />
      )}
      {user.birthDate !== null && <UnderAgeAlert birthDate={user.birthDate} />}
      {licence && <CategoryRefusalAlert category={licence.category} />}
    </>
  );
}

function VerificationStatus({ riderStatus }: { riderStatus: RiderStatus }): ReactNode {
  const { t } = useI18n();
  const isCompact = useIsCompact();
  const { serverClock } = useRuntime();
  const { data: account } = useAccount();
  const { verification, mandateStatus } = riderStatus;
  const status = getLicenceStatus(verification, account?.licence, serverClock.getNow());
  const needsMandate = mandateStatus === 'none' || mandateStatus === 'failed';
  const nextStep = findNextStep(status, needsMandate);

  const { icon, tone } = STATUS_PANELS[status];
  const sentences = [t(`onboarding.verification.${status}.message`)];
  if (status === 'pending_review' && needsMandate) sentences.push(t('onboarding.verification.paymentHint'));

  const footer = (
    <>
      {nextStep && <Button label={t(nextStep.labelKey)} onPress={() => router.navigate(nextStep.route)} />}
      <Button
        variant={nextStep ? 'text' : 'primary'}
        label={t('onboarding.verification.viewMap')}
        onPress={navigateToMap}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      {!isCompact && <IconPanel icon={icon} tone={tone} height={190} />}
      <ScreenTitle
        tone={tone}
        title={t(`onboarding.verification.${status}.title`)}
        accent={t(`onboarding.verification.${status}.accent`)}
        isAnnounced
        hasLineBreak
        description={sentences.join(' ')}
      />
      {account?.user.verification === verification && <AccountAlerts account={account} />}
      <VerificationChecklist licenceStatus={status} mandateStatus={mandateStatus} />
    </Screen>
  );
}

export function VerificationScreen(): ReactNode {
  const statusQuery = useRiderStatus(REVIEW_POLL_INTERVAL_MS);
  if (statusQuery.data) return <VerificationStatus riderStatus={statusQuery.data} />;

  return (
    <Screen header={<ScreenHeader />}>
      <QueryFallback query={statusQuery} placeholderHeights={[200, 110, 170]} />
    </Screen>
  );
}
