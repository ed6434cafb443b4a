import type { LicenceSide } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { hasErrorCode, NetworkError } from '../../api/errors';
import { useI18n } from '../../i18n/use-i18n';
import { Footnote } from '../../ui/Footnote';
import { InlineAlert } from '../../ui/InlineAlert';
import { OfflineAlert } from '../../ui/OfflineAlert';
import { ProgressBar } from '../../ui/ProgressBar';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import type { LicenceUpload } from './use-licence-upload';

interface UploadStatusProps {
  upload: LicenceUpload;
  onRetake: (side: LicenceSide) => void;
}

function UploadProgress({ uploadedPct }: { uploadedPct: number }): ReactNode {
  const { t } = useI18n();
  const label = t('onboarding.review.uploading', { percent: uploadedPct });
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={uploadedPct} gap="$xs" paddingBottom="$xs">
      <Footnote>{label}</Footnote>
      <ProgressBar filledPct={uploadedPct} />
    </View>
  );
}

export function UploadStatus({ upload, onRetake }: UploadStatusProps): ReactNode {
  const { t } = useI18n();
  const { isUploading, uploadedPct, error, unreadableSide } = upload;

  if (isUploading) return <UploadProgress uploadedPct={uploadedPct} />;
  if (unreadableSide) {
    return (
      <InlineAlert
        tone="error"
        message={t(`onboarding.review.unreadablePhoto.${unreadableSide}`)}
        action={{ label: t('onboarding.photo.retake'), onPress: () => onRetake(unreadableSide) }}
      />
    );
  }
  if (hasErrorCode(error, 'terms_outdated')) {
    return <InlineAlert tone="warning" message={t('onboarding.review.termsOutdated')} />;
  }
  if (error instanceof NetworkError) {
    return <OfflineAlert message={t('onboarding.review.uploadFailed')} />;
  }
  return <RequestErrorAlert error={error} />;
}
