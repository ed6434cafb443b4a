import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useLocationPermission } from '../../runtime/use-permission';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { IconPanel } from '../../ui/IconPanel';
import { ModalSheet } from '../../ui/ModalSheet';
import { Text } from '../../ui/Text';
import { useLocationRemedy } from './use-location-remedy';
import { canReadPosition } from './use-rider-position';

/** Centres the map on the rider. Without permission, it also explains why Garbí asks for it. */
export function LocateButton({ onLocate }: { onLocate: () => void }): ReactNode {
  const { t } = useI18n();
  const { status } = useLocationPermission();
  const remedy = useLocationRemedy('findCarParks');
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const isRefused = status === 'denied' || status === 'blocked' || status === 'services_off';
  const icon = isRefused ? LocateOff : LocateFixed;

  function handlePress(): void {
    onLocate();
    setIsExplanationOpen(!canReadPosition(status));
  }

  function closeExplanation(): void {
    setIsExplanationOpen(false);
  }

  function handleConfirm(): void {
    closeExplanation();
    remedy?.action.onPress();
  }

  return (
    <>
      <IconButton variant="floating" icon={icon} label={t('map.locate')} onPress={handlePress} />
      {remedy && (
        <ModalSheet
          isOpen={isExplanationOpen}
          title={remedy.title}
          onClose={closeExplanation}
          footer={
            <>
              <Button label={remedy.action.label} onPress={handleConfirm} />
              <Button variant="text" label={t('map.location.notNow')} onPress={closeExplanation} />
            </>
          }
        >
          <IconPanel icon={icon} tone={isRefused ? 'warning' : 'primary'} height={180} />
          <Text color="$textSecondary">{remedy.message}</Text>
        </ModalSheet>
      )}
    </>
  );
}
