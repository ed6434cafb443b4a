import type { CarPark, Position } from '@garbi/shared';
import { View } from '@tamagui/core';
import { useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useServices } from '../../runtime/runtime-context';
import { useCurrentMinute } from '../../runtime/use-current-minute';
import type { MapMarker, MapViewProps } from '../../services/map-view';
import { useMapInsets } from '../../ui/use-map-layout';
import { CarParkPin, type PinContent } from './CarParkPin';
import { isCluster, type CarParkGroup } from './group-car-parks';
import { MapFallback } from './MapFallback';
import {
  createDestinationMarker,
  createNamedMarker,
  createRiderMarker,
  type NamedPosition,
} from './static-markers';
import { useCarParkGroups } from './use-car-park-groups';
import { useMapCamera, type MapFocus } from './use-map-camera';

/** A pin with a name reaches this many points farther to each side than a pin with a count. */
const NAMED_PIN_INSET_POINTS = 60;

type ForwardedProps = Pick<
  MapViewProps,
  'walkingPath' | 'ridingZone' | 'onTileAvailabilityChange' | 'onPress'
>;

interface CarParkMapProps extends ForwardedProps {
  focus: MapFocus;
  /** The height of the sheet or the controls that cover the bottom of the map. */
  bottomInset: number;
  carParks?: readonly CarPark[];
  pinContent?: PinContent;
  /** Its pin is highlighted and never joins a cluster. */
  selectedCarParkId?: string;
  /** Every pin renders when its identity changes. */
  onSelectCarPark?: (carPark: CarPark) => void;
  /** A car park whose pin shows its name. */
  namedPin?: NamedPosition;
  destination?: NamedPosition | null;
  riderPosition?: Position | null;
}

/** Fills its parent with the map. */
export function CarParkMap({
  focus,
  bottomInset,
  carParks,
  pinContent = 'motorbikes',
  selectedCarParkId,
  onSelectCarPark,
  namedPin,
  destination,
  riderPosition,
  ...forwardedProps
}: CarParkMapProps): ReactNode {
  const { t } = useI18n();
  const { MapView } = useServices();
  const isFocused = useIsFocused();
  const now = useCurrentMinute();
  const insets = useMapInsets(bottomInset);
  const { fittedCamera, camera, overrideCamera } = useMapCamera(
    focus,
    insets,
    namedPin ? NAMED_PIN_INSET_POINTS : 0,
  );
  const [visibleCamera, setVisibleCamera] = useState(fittedCamera);
  const pinCamera = camera ?? visibleCamera;

  const groups = useCarParkGroups(carParks, selectedCarParkId, pinCamera);

  const handlePinPress = useCallback(
    (group: CarParkGroup): void => {
      if (isCluster(group)) overrideCamera({ center: group, zoom: group.expansionZoom });
      else onSelectCarPark?.(group);
    },
    [overrideCamera, onSelectCarPark],
  );

  const markers = groups.map((group): MapMarker => {
    const isSelected = group.id === selectedCarParkId;
    const isInteractive = isCluster(group) || onSelectCarPark !== undefined;
    const pinProps = { group, content: pinContent, isSelected, now };
    return {
      id: group.id,
      position: group,
      anchor: 'bottom',
      isRaised: isSelected,
      isInteractive,
      element: <CarParkPin {...pinProps} onPress={isInteractive ? handlePinPress : undefined} />,
    };
  });
  if (namedPin) markers.push(createNamedMarker(namedPin));
  if (destination) markers.push(createDestinationMarker(destination));
  if (riderPosition) markers.push(createRiderMarker(riderPosition, t('map.riderPosition')));

  return (
    <View position="absolute" inset={0} backgroundColor="$mapBackground">
      {MapView ? (
        <MapView
          {...forwardedProps}
          initialCamera={pinCamera}
          camera={camera}
          insets={insets}
          isVisible={isFocused}
          markers={markers}
          onGesture={() => overrideCamera(null)}
          onMoveEnd={setVisibleCamera}
        />
      ) : (
        <MapFallback insets={insets} />
      )}
    </View>
  );
}
