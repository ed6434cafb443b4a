import type { Trip } from '@garbi/shared';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { hasErrorCode, NetworkError } from '../../../api/errors';
import { useI18n } from '../../../i18n/use-i18n';
import { navigateToMap } from '../../../navigation/navigate';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Footnote } from '../../../ui/Footnote';
import { IconPanel } from '../../../ui/IconPanel';
import { RequestErrorAlert } from '../../../ui/RequestErrorAlert';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { ScreenTitle } from '../../../ui/ScreenTitle';
import { useIsCompact } from '../../../ui/theme/use-is-compact';
import { RateBreakdown } from '../../insurance/RateBreakdown';
import { formatPlate } from '../../reservation/format-plate';
import { HelpButton } from '../../reservation/HelpButton';
import { useCancellation } from '../../reservation/use-cancellation';
import { UnlockButton } from './UnlockButton';
import type { Unlock } from './use-unlock';

function getUnlockStatus({ isPending, error }: Unlock): 'unlocking' | 'unanswered' | 'locked' {
  if (isPending) return 'unlocking';
  return hasErrorCode(error, 'unlock_timeout') || error instanceof NetworkError ? 'unanswered' : 'locked';
}

/** Shows the trip's own cover and rates, which are the ones billed. */
export function UnlockAttempt({ trip, unlock }: { trip: Trip; unlock: Unlock }): ReactNode {
  const { t } = useI18n();
  const isCompact = useIsCompact();
  const cancellation = useCancellation(trip.reservationId);
  const status = getUnlockStatus(unlock);
  const tone = unlock.isPending ? 'primary' : 'error';
  const description = t(`trip.unlock.${status}.message`, { plate: formatPlate(trip.vehicle) });

  const header = (
    <ScreenHeader onBack={navigateToMap}>
      <HelpButton route="/support" />
    </ScreenHeader>
  );
  const footer = (
    <>
      <RequestErrorAlert error={cancellation.error} />
      <UnlockButton unlock={unlock} label={t('common.retry')} onPress={() => unlock.unlockTrip(trip)} />
      {unlock.isPending ? (
        <Footnote>{t('trip.unlock.meterNote')}</Footnote>
      ) : (
        <Button
          variant="text"
          label={t('trip.unlock.cancel')}
          isLoading={cancellation.isPending}
          hasDoubleTapGuard
          onPress={() => cancellation.mutate()}
        />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {!isCompact && <IconPanel icon={unlock.isPending ? LockOpen : Lock} tone={tone} />}
      <ScreenTitle
        title={t(`trip.unlock.${status}.title`)}
        accent={t(`trip.unlock.${status}.accent`)}
        tone={tone}
        description={description}
        hasLineBreak
        isAnnounced
      />
      <Card padding="$md">
        <RateBreakdown insurance={trip.insurance} rates={trip} />
      </Card>
    </Screen>
  );
}
