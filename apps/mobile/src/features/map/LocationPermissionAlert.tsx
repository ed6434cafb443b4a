import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { InlineAlert } from '../../ui/InlineAlert';
import { useLocationRemedy } from './use-location-remedy';

/** Explains that starting a trip needs precise location, with the way to grant it. Renders nothing once granted. */
export function LocationPermissionAlert(): ReactNode {
  const remedy = useLocationRemedy('startTrip');
  if (!remedy) return null;
  return <InlineAlert tone="warning" icon={LocateOff} {...remedy} title={`${remedy.title}.`} />;
}
