import { Platform } from 'react-native';
import { useI18n } from '../../i18n/use-i18n';
import { useServices } from '../../runtime/runtime-context';
import { useLocationPermission } from '../../runtime/use-permission';

export type LocationPurpose = 'findCarParks' | 'startTrip';

interface LocationRemedy {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Returns why `purpose` needs location and the action that grants it, or `null` once precise location is granted. */
export function useLocationRemedy(purpose: LocationPurpose): LocationRemedy | null {
  const { t } = useI18n();
  const { device } = useServices();
  const { status, requestPermission } = useLocationPermission();
  if (status === undefined || status === 'granted') return null;

  const title = t(`map.location.titles.${status}`);
  const reason = t(`map.location.purposes.${purpose}`);
  // Android's settings page for an app cannot switch location on, and its prompt can.
  const canPromptForServices = status === 'services_off' && Platform.OS === 'android';
  if (status === 'undetermined' || status === 'denied' || canPromptForServices) {
    const action = { label: t('map.location.allow'), onPress: () => void requestPermission() };
    return { title, message: reason, action };
  }
  const action = { label: t('common.openSettings'), onPress: () => void device.openSettings() };
  return { title, message: `${reason} ${t(`map.location.instructions.${status}`)}`, action };
}
