import type { LicenceSide } from '@garbi/shared';
import { useState } from 'react';
import { navigateBack } from '../../navigation/navigate';
import { useServices } from '../../runtime/runtime-context';
import { useRiderValue } from '../../runtime/use-rider-value';
import {
  ONBOARDING_DRAFT,
  ONBOARDING_STEPS,
  type OnboardingDraft,
  type OnboardingStep,
} from './onboarding-draft';

export interface OnboardingFlow {
  draft: OnboardingDraft;
  /** `true` while the rider is on the step that an earlier visit stored. */
  isRestored: boolean;
  /** `true` on a step that was opened from the review. Both Next and Back then return to the review. */
  isEditing: boolean;
  updateDraft: (changes: Partial<OnboardingDraft>) => void;
  setPhotoUri: (side: LicenceSide, photoUri: string | null) => void;
  /** Also deletes the photos. */
  deleteDraft: () => Promise<void>;
  /** Deletes the stored draft, and keeps `draft` on screen while the screen closes. */
  completeFlow: () => Promise<void>;
  openNextStep: () => void;
  openPreviousStep: () => void;
  editStep: (step: OnboardingStep) => void;
}

/** `initialDraft` applies until the first change, which stores a draft. */
export function useOnboardingFlow(initialDraft: OnboardingDraft): OnboardingFlow {
  const { imagePicker } = useServices();
  const [storedDraft, updateStoredDraft] = useRiderValue(ONBOARDING_DRAFT);
  const [isRestored, setIsRestored] = useState(storedDraft !== null);
  const [isEditing, setIsEditing] = useState(false);
  const [submittedDraft, setSubmittedDraft] = useState<OnboardingDraft | null>(null);
  const draft = submittedDraft ?? storedDraft ?? initialDraft;
  const stepIndex = ONBOARDING_STEPS.indexOf(draft.step);

  function updateDraft(changes: Partial<OnboardingDraft>): void {
    updateStoredDraft((currentDraft) => ({ ...(currentDraft ?? initialDraft), ...changes }));
  }

  function setPhotoUri(side: LicenceSide, photoUri: string | null): void {
    updateDraft({ photoUris: { ...draft.photoUris, [side]: photoUri } });
  }

  function deleteDraft(): Promise<void> {
    setIsRestored(false);
    updateStoredDraft(() => null);
    return imagePicker.deleteAllPhotos();
  }

  function completeFlow(): Promise<void> {
    setSubmittedDraft(draft);
    return deleteDraft();
  }

  function openStep(step: OnboardingStep): void {
    setIsRestored(false);
    setIsEditing(false);
    updateDraft({ step });
  }

  function openNextStep(): void {
    const nextStep = ONBOARDING_STEPS[stepIndex + 1];
    openStep(nextStep && !isEditing ? nextStep : 'review');
  }

  function openPreviousStep(): void {
    const previousStep = isEditing ? 'review' : ONBOARDING_STEPS[stepIndex - 1];
    if (previousStep) openStep(previousStep);
    else navigateBack();
  }

  function editStep(step: OnboardingStep): void {
    openStep(step);
    setIsEditing(true);
  }

  return {
    draft,
    isRestored,
    isEditing,
    updateDraft,
    setPhotoUri,
    deleteDraft,
    completeFlow,
    openNextStep,
    openPreviousStep,
    editStep,
  };
}
