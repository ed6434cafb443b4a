import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useServices } from '../../runtime/runtime-context';
import { ListItem } from '../../ui/ListItem';
import { formatPhoneNumber } from '../../ui/masks/phone-mask';

export function SupportPhoneItem({ phoneNumber }: { phoneNumber: string }): ReactNode {
  const { t } = useI18n();
  const { device } = useServices();
  return (
    <ListItem
      icon={Phone}
      iconTone="primary"
      title={t('trip.help.callSupport')}
      subtitle={formatPhoneNumber(phoneNumber)}
      onPress={() => void device.callPhoneNumber(phoneNumber)}
    />
  );
}
