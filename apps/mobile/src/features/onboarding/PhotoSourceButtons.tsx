import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useServices } from '../../runtime/runtime-context';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { InlineAlert } from '../../ui/InlineAlert';
import type { PhotoPicker } from './use-photo-picker';

export function PhotoSourceButtons({ picker }: { picker: PhotoPicker }): ReactNode {
  const { cameraPermission, activeSource, hasFailed, pickPhoto } = picker;
  const { t } = useI18n();
  const { device } = useServices();
  const isCameraRefused = cameraPermission === 'denied' || cameraPermission === 'blocked';

  return (
    <>
      {hasFailed && <InlineAlert tone="error" message={t('onboarding.photo.pickFailed')} />}
      {cameraPermission === 'undetermined' && <Footnote>{t('onboarding.photo.cameraExplanation')}</Footnote>}
      {isCameraRefused ? (
        <InlineAlert tone="warning" message={t('onboarding.photo.cameraDenied')} />
      ) : (
        <Button
          icon={Camera}
          label={t('onboarding.photo.openCamera')}
          isLoading={activeSource === 'camera'}
          onPress={() => pickPhoto('camera')}
        />
      )}
      <Button
        variant={isCameraRefused ? 'primary' : 'text'}
        icon={ImageIcon}
        label={t('onboarding.photo.openGallery')}
        isLoading={activeSource === 'gallery'}
        onPress={() => pickPhoto('gallery')}
      />
      {cameraPermission === 'denied' && (
        <Button
          variant="text"
          label={t('onboarding.photo.allowCamera')}
          onPress={() => pickPhoto('camera')}
        />
      )}
      {cameraPermission === 'blocked' && (
        <Button variant="text" label={t('common.openSettings')} onPress={() => void device.openSettings()} />
      )}
    </>
  );
}
