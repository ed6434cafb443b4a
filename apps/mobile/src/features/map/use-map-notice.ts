import { getServiceDate } from '@garbi/shared';
import MapIcon from 'lucide-react-native/icons/map';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';
import { useCarParks } from '../../api/car-parks';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { useCurrentMinute } from '../../runtime/use-current-minute';
import { useIsOnline } from '../../runtime/use-is-online';
import type { InlineAlertProps } from '../../ui/InlineAlert';

/** Returns the warning about outdated car parks or missing tiles, or `null`. */
export function useMapNotice(areTilesAvailable: boolean, reloadTiles: () => void): InlineAlertProps | null {
  const { t, formatDate } = useI18n();
  const now = useCurrentMinute();
  const clockOffsetMs = useStore(useRuntime().preferences, ({ serverClockOffsetMs }) => serverClockOffsetMs);
  const isOnline = useIsOnline();
  const { data: carParks, dataUpdatedAt, isError, refetch } = useCarParks();
  if (!carParks) return null;

  function formatOutOfDateMessage(): string {
    const updatedAt = new Date(dataUpdatedAt + clockOffsetMs);
    const isFromToday = getServiceDate(updatedAt) === getServiceDate(now);
    return t('map.notices.outOfDate', { time: formatDate(updatedAt, isFromToday ? 'time' : 'dayMonth') });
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
