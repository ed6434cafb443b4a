import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useBackHandler } from '../../navigation/use-back-handler';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StepProgress } from '../../ui/StepProgress';
import { useAnnouncement } from '../../ui/use-announcement';
import { ONBOARDING_STEPS } from './onboarding-draft';
import { RestoredDraftAlert } from './RestoredDraftAlert';
import type { OnboardingFlow } from './use-onboarding-flow';

interface StepScreenProps {
  flow: OnboardingFlow;
  /** Keeps the rider on this step. */
  isBusy?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ flow, isBusy, footer, children }: StepScreenProps): ReactNode {
  const { t } = useI18n();
  const progress = {
    stepNumber: ONBOARDING_STEPS.indexOf(flow.draft.step) + 1,
    stepCount: ONBOARDING_STEPS.length,
  };
  const hasPreviousStep = progress.stepNumber > 1 || flow.isEditing;

  function handleBack(): void {
    if (!isBusy) flow.openPreviousStep();
  }

  useBackHandler(hasPreviousStep, handleBack);
  useAnnouncement(t('common.stepProgress', progress));

  const header = (
    <ScreenHeader onBack={handleBack}>
      <StepProgress {...progress} />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={footer}>
      <Stack.Screen options={{ gestureEnabled: !hasPreviousStep }} />
      {flow.isRestored && !isBusy && <RestoredDraftAlert onDelete={() => void flow.deleteDraft()} />}
      {children}
    </Screen>
  );
}
