import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { useRiderStatus } from '../../api/me';
import { useI18n } from '../../i18n/use-i18n';
import { navigateToMap } from '../../navigation/navigate';
import { getRentalRoute } from '../../navigation/resume-route';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StatusMessage } from '../../ui/StatusMessage';
import { StageRedirect } from './StageRedirect';

/** Stands in for a stage of the rental that the rider is not in, and opens the current stage if there is one. */
export function StageFallback(): ReactNode {
  const { t } = useI18n();
  const statusQuery = useRiderStatus();
  const rentalRoute = statusQuery.data && getRentalRoute(statusQuery.data);

  if (rentalRoute) return <StageRedirect route={rentalRoute} />;
  return (
    <Screen header={<ScreenHeader onBack={navigateToMap} />}>
      {statusQuery.data ? (
        <StatusMessage
          icon={Motorbike}
          title={t('reservation.none.title')}
          message={t('reservation.none.message')}
          action={{ label: t('common.backToMap'), onPress: navigateToMap }}
        />
      ) : (
        <QueryFallback query={statusQuery} placeholderHeights={[220, 100, 52]} />
      )}
    </Screen>
  );
}
