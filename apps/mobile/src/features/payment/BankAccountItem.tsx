import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { ListItem } from '../../ui/ListItem';
import type { StatusBadgeProps } from '../../ui/StatusBadge';

interface BankAccountItemProps {
  maskedIban: string | null;
  badge: StatusBadgeProps;
  isReplacement?: boolean;
}

export function BankAccountItem({ maskedIban, badge, isReplacement }: BankAccountItemProps): ReactNode {
  const { t } = useI18n();
  return (
    <ListItem
      icon={Landmark}
      title={maskedIban ?? t('profile.paymentMethod')}
      subtitle={t(isReplacement ? 'payment.replacement' : 'payment.directDebit')}
      badge={badge}
    />
  );
}
