import type { Licence } from '@garbi/shared';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useMandate } from '../../api/mandate';
import { useRiderStatus } from '../../api/me';
import type { Translate } from '../../i18n/translate';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { GroupedList } from '../../ui/GroupedList';
import { ListItem } from '../../ui/ListItem';
import { getLicenceBadge, getLicenceStatus } from '../onboarding/licence-status';
import { getMandateBadge } from '../payment/get-mandate-badge';

function formatLicenceSummary({ category, expiry }: Licence, t: Translate): string {
  const [year, month] = expiry.split('-');
  return t('profile.licenceSummary', { category, expiry: `${month}/${year}` });
}

export function AccountList({ licence }: { licence: Licence | null | undefined }): ReactNode {
  const { t } = useI18n();
  const { serverClock } = useRuntime();
  const { data: riderStatus } = useRiderStatus();
  const { data: mandate } = useMandate();
  const licenceStatus =
    riderStatus && getLicenceStatus(riderStatus.verification, licence, serverClock.getNow());
  const licenceBadge = licenceStatus && getLicenceBadge(licenceStatus, t);
  const mandateBadge = riderStatus && getMandateBadge(riderStatus.mandateStatus, t);

  return (
    <GroupedList>
      <ListItem
        icon={UserRound}
        title={t('profile.personalDetails')}
        onPress={() => router.navigate('/profile/details')}
      />
      <ListItem
        icon={IdCard}
        iconTone={licenceBadge?.tone}
        title={t('profile.licence')}
        subtitle={licence ? formatLicenceSummary(licence, t) : undefined}
        badge={licenceBadge}
        onPress={() => router.navigate('/verification')}
      />
      <ListItem
        icon={Landmark}
        iconTone={mandateBadge?.tone}
        title={t('profile.paymentMethod')}
        subtitle={mandate?.maskedIban ?? undefined}
        badge={mandateBadge}
        onPress={() => router.navigate('/payment')}
      />
    </GroupedList>
  );
}
