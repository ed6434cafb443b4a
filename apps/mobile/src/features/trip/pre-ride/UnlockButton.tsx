import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../api/errors';
import { useI18n } from '../../../i18n/use-i18n';
import { useIsOnline } from '../../../runtime/use-is-online';
import { Button } from '../../../ui/Button';
import { OfflineAlert } from '../../../ui/OfflineAlert';
import { RequestErrorAlert } from '../../../ui/RequestErrorAlert';
import { useIsCompact } from '../../../ui/theme/use-is-compact';
import type { Unlock } from './use-unlock';

/** The whole screen changes to explain these, so they need no alert. */
const SCREEN_LEVEL_ERRORS = [
  'unlock_failed',
  'unlock_timeout',
  'reservation_expired',
  'reservation_cancelled',
  'invalid_trip_state',
] as const;

interface UnlockButtonProps {
  unlock: Unlock;
  label: string;
  onPress: () => void;
}

export function UnlockButton({ unlock, label, onPress }: UnlockButtonProps): ReactNode {
  const { t } = useI18n();
  const isCompact = useIsCompact();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <OfflineAlert message={t('reservation.start.offline')} />}
      {isOnline && !hasErrorCode(unlock.error, ...SCREEN_LEVEL_ERRORS) && (
        <RequestErrorAlert error={unlock.error} />
      )}
      <Button
        icon={isCompact ? undefined : LockOpen}
        label={unlock.isPending ? t('trip.unlock.pending') : label}
        isLoading={unlock.isPending}
        isDisabled={!isOnline}
        hasDoubleTapGuard
        onPress={onPress}
      />
    </>
  );
}
