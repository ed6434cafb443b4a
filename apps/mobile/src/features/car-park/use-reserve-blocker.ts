import { findEligibilityRefusal, type VerificationStatus } from '@garbi/shared';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAccount } from '../../api/me';
import { useServiceConfig } from '../../api/service-config';
import { useI18n } from '../../i18n/use-i18n';
import { useIsOnline } from '../../runtime/use-is-online';
import type { InlineAlertProps } from '../../ui/InlineAlert';

const LICENCE_PROBLEMS = {
  licenceMissing: { actionName: 'addLicence', route: '/onboarding' },
  licencePending: { actionName: 'viewVerification', route: '/verification' },
  licenceRejected: { actionName: 'viewVerification', route: '/verification' },
  licenceExpired: { actionName: 'updateLicence', route: '/onboarding' },
  licenceCategory: { actionName: 'updateLicence', route: '/onboarding' },
} as const;

type LicenceProblem = keyof typeof LICENCE_PROBLEMS;

function getVerificationProblem(verification: VerificationStatus): LicenceProblem {
  if (verification === 'pending_review') return 'licencePending';
  return verification === 'rejected' ? 'licenceRejected' : 'licenceMissing';
}

function useLicenceProblem(now: Date): LicenceProblem | null {
  const { data: account } = useAccount();
  const acceptedLicenceCategories = useServiceConfig().data?.acceptedLicenceCategories;
  if (!account || !acceptedLicenceCategories) return null;

  const refusal = findEligibilityRefusal({ ...account, acceptedLicenceCategories, now });
  if (refusal === 'licence_not_approved') return getVerificationProblem(account.user.verification);
  if (refusal === 'licence_expired') return 'licenceExpired';
  return refusal === 'licence_category_not_accepted' ? 'licenceCategory' : null;
}

/** Returns why Reserve is disabled, or `null`. Every other refusal comes from the API once the rider presses it. */
export function useReserveBlocker(now: Date): InlineAlertProps | null {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const licenceProblem = useLicenceProblem(now);
  const categories = useServiceConfig().data?.acceptedLicenceCategories.join(', ') ?? '';

  if (!isOnline) {
    return { icon: WifiOff, title: t('common.offline.notice'), message: t('carPark.refusals.offline') };
  }
  if (!licenceProblem) return null;

  const { actionName, route } = LICENCE_PROBLEMS[licenceProblem];
  const action = { label: t(`carPark.refusals.${actionName}`), onPress: () => router.navigate(route) };
  return { icon: IdCard, message: t(`carPark.refusals.${licenceProblem}`, { categories }), action };
}
