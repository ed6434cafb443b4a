import type { LicenceSide } from '@garbi/shared';
import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRiderStatus } from '../../api/me';
import { useServiceConfig } from '../../api/service-config';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { InlineAlert } from '../../ui/InlineAlert';
import { QueryFallback } from '../../ui/QueryFallback';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SelectionIndicator } from '../../ui/SelectionIndicator';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { Touchable } from '../../ui/Touchable';
import { DraftSummary } from './DraftSummary';
import type { OnboardingStep } from './onboarding-draft';
import { StepScreen } from './StepScreen';
import { UploadStatus } from './UploadStatus';
import { useLicenceUpload } from './use-licence-upload';
import type { OnboardingFlow } from './use-onboarding-flow';

function TermsCheckbox({ isChecked, onToggle }: { isChecked: boolean; onToggle: () => void }): ReactNode {
  const { t } = useI18n();
  const label = t('onboarding.review.acceptTerms');
  return (
    <View gap="$md" padding={14} borderRadius="$card" backgroundColor="$surface">
      <Touchable
        role="checkbox"
        label={label}
        isChecked={isChecked}
        onPress={onToggle}
        flexDirection="row"
        alignItems="center"
        gap="$md"
        minHeight="$touchTarget"
      >
        <SelectionIndicator isSelected={isChecked} shape="square" />
        <Text variant="callout" flex={1}>
          {label}
        </Text>
      </Touchable>
      <View paddingLeft={40}>
        <TextLink label={t('onboarding.review.readTerms')} onPress={() => router.navigate('/terms')} />
      </View>
    </View>
  );
}

export function ReviewStep({ flow }: { flow: OnboardingFlow }): ReactNode {
  const { t } = useI18n();
  const upload = useLicenceUpload(flow);
  const configQuery = useServiceConfig();
  const isApproved = useRiderStatus().data?.verification === 'approved';
  const [acceptedVersion, setAcceptedVersion] = useState<string | null>(null);
  const termsVersion = configQuery.data?.termsVersion;
  const hasAcceptedTerms = acceptedVersion === termsVersion;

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
      {!hasAcceptedTerms && <Footnote>{t('onboarding.errors.terms')}</Footnote>}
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
      {termsVersion ? (
        <TermsCheckbox
          isChecked={hasAcceptedTerms}
          onToggle={() => setAcceptedVersion(hasAcceptedTerms ? null : termsVersion)}
        />
      ) : (
        <QueryFallback query={configQuery} placeholderHeights={[100]} />
      )}
    </StepScreen>
  );
}
