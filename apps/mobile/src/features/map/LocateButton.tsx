import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useLocationPermission } from '../../runtime/use-permission';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { IconButton } from '../../ui/IconButton';
import { useLocationRemedy } from './use-location-remedy';
import { canReadPosition } from './use-rider-position';

/** Centres the map on the rider. Without permission, it also explains why Garbí asks for it. */
export function LocateButton({ onLocate }: { onLocate: () => void }): ReactNode {
  const { t } = useI18n();
  const { status } = useLocationPermission();
  const remedy = useLocationRemedy('findCarParks');
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const isRefused = status === 'denied' || status === 'blocked' || status === 'services_off';

  function handlePress(): void {
    onLocate();
    setIsExplanationOpen(!canReadPosition(status));
  }

  function handleConfirm(): void {
    setIsExplanationOpen(false);
    remedy?.action.onPress();
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon={isRefused ? LocateOff : LocateFixed}
        label={t('map.locate')}
        onPress={handlePress}
      />
      {remedy && (
        <ConfirmationSheet
          isOpen={isExplanationOpen}
          title={remedy.title}
          message={remedy.message}
          confirmButton={{ label: remedy.action.label, onPress: handleConfirm }}
          cancelLabel={t('map.location.notNow')}
          onCancel={() => setIsExplanationOpen(false)}
        />
      )}
    </>
  );
}
