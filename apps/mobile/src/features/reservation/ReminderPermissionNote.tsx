import { RESERVATION_REMINDER_MINUTES } from '@garbi/shared';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useServices } from '../../runtime/runtime-context';
import { useNotificationPermission } from '../../runtime/use-permission';
import { InlineAlert } from '../../ui/InlineAlert';

export function ReminderPermissionNote(): ReactNode {
  const { t } = useI18n();
  const { device } = useServices();
  const { status, requestPermission } = useNotificationPermission();

  if (status === undefined || status === 'granted') return null;
  if (status === 'blocked') {
    return (
      <InlineAlert
        icon={BellOff}
        message={t('reservation.reminder.blocked')}
        action={{ label: t('common.openSettings'), onPress: () => void device.openSettings() }}
      />
    );
  }
  return (
    <InlineAlert
      icon={Bell}
      message={t('reservation.reminder.offer', { minutes: RESERVATION_REMINDER_MINUTES })}
      action={{ label: t('reservation.reminder.allow'), onPress: () => void requestPermission() }}
    />
  );
}
