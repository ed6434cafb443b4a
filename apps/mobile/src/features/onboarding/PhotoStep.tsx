import type { LicenceSide } from '@garbi/shared';
import Lock from 'lucide-react-native/icons/lock';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { LicenceScene } from '../../ui/illustrations/LicenceScene';
import { InlineAlert } from '../../ui/InlineAlert';
import { Row } from '../../ui/Row';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { LicencePhoto } from './LicencePhoto';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { StepScreen } from './StepScreen';
import type { OnboardingFlow } from './use-onboarding-flow';
import { usePhotoPicker } from './use-photo-picker';

function PhotoGuidance({ side }: { side: LicenceSide }): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <LicenceScene side={side} />
      <ScreenTitle
        title={t('onboarding.photo.title')}
        accent={t(`onboarding.photo.${side}.accent`)}
        description={t(`onboarding.photo.${side}.message`)}
      />
      <Row gap="$sm" flexWrap="wrap">
        <Chip icon={Sun} label={t('onboarding.photo.goodLight')} />
        <Chip icon={Scan} label={t('onboarding.photo.wholeCard')} />
        <Chip icon={ZapOff} label={t('onboarding.photo.noFlash')} />
      </Row>
    </>
  );
}

function PhotoPreview({ side, uri }: { side: LicenceSide; uri: string }): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <ScreenTitle
        title={t('onboarding.photo.preview.title')}
        accent={t('onboarding.photo.preview.accent')}
        description={t('onboarding.photo.preview.message')}
      />
      <LicencePhoto uri={uri} label={t(`onboarding.photo.${side}.label`)} />
    </>
  );
}

export function PhotoStep({ flow, side }: { flow: OnboardingFlow; side: LicenceSide }): ReactNode {
  const { t } = useI18n();
  const photoUri = flow.draft.photoUris[side];
  const picker = usePhotoPicker((uri) => flow.setPhotoUri(side, uri));

  const footer = photoUri ? (
    <>
      <Button label={t('onboarding.photo.use')} onPress={flow.openNextStep} />
      <Button
        variant="text"
        label={t('onboarding.photo.retake')}
        onPress={() => flow.setPhotoUri(side, null)}
      />
    </>
  ) : (
    <PhotoSourceButtons picker={picker} />
  );

  return (
    <StepScreen flow={flow} footer={footer}>
      {photoUri ? <PhotoPreview side={side} uri={photoUri} /> : <PhotoGuidance side={side} />}
      <InlineAlert icon={Lock} message={t('onboarding.photo.privacy')} />
    </StepScreen>
  );
}
