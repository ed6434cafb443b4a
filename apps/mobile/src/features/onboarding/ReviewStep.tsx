import type { LicenceSide } from '@garbi/shared';
import { useState, type ReactNode } from 'react';
import { useRiderStatus } from '../../api/me';
import { useServiceConfig } from '../../api/service-config';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { InlineAlert } from '../../ui/InlineAlert';
import { QueryFallback } from '../../ui/QueryFallback';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { DraftSummary } from './DraftSummary';
import type { OnboardingStep } from './onboarding-draft';
import { StepScreen } from './StepScreen';
import { TermsCheckbox } from './TermsCheckbox';
import { UploadStatus } from './UploadStatus';
import { useLicenceUpload } from './use-licence-upload';
import type { OnboardingFlow } from './use-onboarding-flow';

export function ReviewStep({ flow }: { flow: OnboardingFlow }): ReactNode {
  const { t } = useI18n();
  const upload = useLicenceUpload(flow);
  const configQuery = useServiceConfig();
  const isApproved = useRiderStatus().data?.verification === 'approved';
  const [acceptedVersion, setAcceptedVersion] = useState<string | null>(null);
  const termsVersion = configQuery.data?.termsVersion;
  const hasAcceptedTerms = acceptedVersion === termsVersion;
  // A small screen has no room for both the checkbox and the upload's status.
  const hasUploadStatus = upload.isUploading || upload.error !== null;
  const isCheckboxVisible = !hasAcceptedTerms || !hasUploadStatus;

  function submitDraft(): void {
    if (acceptedVersion) upload.startUpload(acceptedVersion);
  }

  function editStep(step: OnboardingStep): void {
    if (!upload.isUploading) flow.editStep(step);
  }

  function retakePhoto(side: LicenceSide): void {
    flow.setPhotoUri(side, null);
    editStep(side);
  }

  const footer = (
    <>
      <UploadStatus upload={upload} onRetake={retakePhoto} />
      {termsVersion !== undefined && isCheckboxVisible && (
        <TermsCheckbox
          isChecked={hasAcceptedTerms}
          onToggle={() => setAcceptedVersion(hasAcceptedTerms ? null : termsVersion)}
        />
      )}
      <Button
        label={t('onboarding.review.submit')}
        isDisabled={!hasAcceptedTerms}
        isLoading={upload.isUploading}
        onPress={submitDraft}
      />
    </>
  );

  return (
    <StepScreen flow={flow} isBusy={upload.isUploading} footer={footer}>
      <ScreenTitle title={t('onboarding.review.title')} accent={t('onboarding.review.accent')} />
      {isApproved && <InlineAlert tone="warning" message={t('onboarding.review.reviewWarning')} />}
      <DraftSummary draft={flow.draft} onEdit={editStep} />
      {termsVersion === undefined && <QueryFallback query={configQuery} placeholderHeights={[100]} />}
    </StepScreen>
  );
}
