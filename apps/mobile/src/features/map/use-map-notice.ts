import { getServiceDate } from '@garbi/shared';
import MapIcon from 'lucide-react-native/icons/map';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCarParks } from '../../api/car-parks';
import { useI18n } from '../../i18n/use-i18n';
import { useCurrentMinute } from '../../runtime/use-current-minute';
import { useIsOnline } from '../../runtime/use-is-online';
import type { InlineAlertProps } from '../../ui/InlineAlert';

/** Returns the warning about outdated car parks or missing tiles, or `null`. */
export function useMapNotice(areTilesAvailable: boolean, reloadTiles: () => void): InlineAlertProps | null {
  const { t, formatDate } = useI18n();
  const now = useCurrentMinute();
  const isOnline = useIsOnline();
  const { data: carParks, dataUpdatedAt, isError, refetch } = useCarParks();
  if (!carParks) return null;

  function formatOutOfDateMessage(): string {
    const isFromToday = getServiceDate(new Date(dataUpdatedAt)) === getServiceDate(now);
    return t('map.notices.outOfDate', { time: formatDate(dataUpdatedAt, isFromToday ? 'time' : 'dayMonth') });
  }

  if (!isOnline)
    return { icon: WifiOff, title: t('common.offline.notice'), message: formatOutOfDateMessage() };
  if (isError) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return { icon: WifiOff, title: t('map.notices.unreachable'), message: formatOutOfDateMessage(), action };
  }
  if (areTilesAvailable) return null;
  const action = { label: t('common.retry'), onPress: reloadTiles };
  return {
    icon: MapIcon,
    title: t('map.notices.tilesFailed'),
    message: t('map.notices.tilesFailedMessage'),
    action,
  };
}
