import type { ReactNode } from 'react';
import { useAccount, useRiderStatus } from '../../api/me';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { DetailsStep } from './DetailsStep';
import { LicenceStep } from './LicenceStep';
import { createDraft, type OnboardingDraft } from './onboarding-draft';
import { PhotoStep } from './PhotoStep';
import { ReviewStep } from './ReviewStep';
import { useOnboardingFlow } from './use-onboarding-flow';

function CurrentStep({ initialDraft }: { initialDraft: OnboardingDraft }): ReactNode {
  const flow = useOnboardingFlow(initialDraft);
  const { step } = flow.draft;

  // The key resets the form when the rider starts over on this step.
  if (step === 'details') return <DetailsStep key={String(flow.isRestored)} flow={flow} />;
  if (step === 'licence') return <LicenceStep flow={flow} />;
  if (step === 'review') return <ReviewStep flow={flow} />;
  return <PhotoStep key={step} flow={flow} side={step} />;
}

export function OnboardingScreen(): ReactNode {
  const accountQuery = useAccount();
  const isFirstSubmission = useRiderStatus().data?.verification === 'none';
  if (accountQuery.data || isFirstSubmission)
    return <CurrentStep initialDraft={createDraft(accountQuery.data)} />;

  return (
    <Screen header={<ScreenHeader />}>
      <QueryFallback query={accountQuery} placeholderHeights={[100, 72, 72, 72, 72]} />
    </Screen>
  );
}
