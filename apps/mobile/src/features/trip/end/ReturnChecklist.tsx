import type { Trip } from '@garbi/shared';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../../api/errors';
import { useFinishTrip } from '../../../api/trips';
import { useI18n } from '../../../i18n/use-i18n';
import { useIsOnline } from '../../../runtime/use-is-online';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { HelpButton } from '../../reservation/HelpButton';
import { CannotFinishSheet } from './CannotFinishSheet';
import { CompactTripMeter } from './CompactTripMeter';
import { FinishAlert } from './FinishAlert';
import { ReturnSteps } from './ReturnSteps';
import { useFirstFinishAttempt } from './use-first-finish-attempt';
import { useReturnStep } from './use-return-step';

function getFinishStatus(trip: Trip, isPending: boolean): 'locking' | 'checking' | 'idle' {
  if (trip.state === 'ending') return 'locking';
  return isPending ? 'checking' : 'idle';
}

export function ReturnChecklist({ trip }: { trip: Trip }): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const finish = useFinishTrip(trip.id);
  const [currentStep, selectStep] = useReturnStep(trip);
  const { firstAttemptAt, recordAttempt } = useFirstFinishAttempt(trip.id);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const finishStatus = getFinishStatus(trip, finish.isPending);

  function finishTrip(): void {
    recordAttempt();
    finish.mutate(undefined, {
      onError: (error) => {
        if (hasErrorCode(error, 'not_charging')) selectStep('plugIn');
      },
    });
  }

  function openReport(): void {
    recordAttempt();
    setIsReportOpen(true);
  }

  const header = (
    <ScreenHeader>
      <CompactTripMeter trip={trip} />
      <HelpButton route="/trip/help" />
    </ScreenHeader>
  );
  const footer = (
    <>
      <FinishAlert trip={trip} error={finish.error} />
      <Button
        label={t(`trip.end.finish.${finishStatus}`)}
        isLoading={finishStatus !== 'idle'}
        isDisabled={!isOnline}
        onPress={finishTrip}
      />
      {finishStatus !== 'locking' && (
        <Button variant="text" label={t('trip.cannotFinish.action')} hasDoubleTapGuard onPress={openReport} />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ReturnSteps
        currentStep={currentStep}
        hasWarning={!isOnline || finish.isError}
        onSelectStep={selectStep}
      />
      {firstAttemptAt ? (
        <CannotFinishSheet
          trip={trip}
          firstAttemptAt={firstAttemptAt}
          isOpen={isReportOpen}
          onClose={() => setIsReportOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
