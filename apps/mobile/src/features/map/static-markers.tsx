import { lightColors, type Position } from '@garbi/shared';
import { View } from '@tamagui/core';
import Flag from 'lucide-react-native/icons/flag';
import type { MapMarker } from '../../services/map-view';
import { Icon } from '../../ui/Icon';
import { NamedPin } from './NamedPin';

export interface NamedPosition extends Position {
  name: string;
}

const DOT_STYLE = {
  borderRadius: '$full',
  borderWidth: 3,
  borderColor: lightColors.background,
  backgroundColor: '$location',
} as const;

export function createNamedMarker(carPark: NamedPosition): MapMarker {
  return {
    id: 'named-pin',
    position: carPark,
    anchor: 'bottom',
    isRaised: true,
    element: <NamedPin name={carPark.name} />,
  };
}

export function createDestinationMarker(destination: NamedPosition): MapMarker {
  return {
    id: 'destination',
    position: destination,
    anchor: 'center',
    element: (
      <View accessible role="img" aria-label={destination.name} padding={6} {...DOT_STYLE}>
        <Icon icon={Flag} color="inverseText" size={15} strokeWidth={2.5} />
      </View>
    ),
  };
}

export function createRiderMarker(position: Position, label: string): MapMarker {
  return {
    id: 'rider',
    position,
    anchor: 'center',
    element: (
      <View accessible role="img" aria-label={label} padding="$md">
        <View position="absolute" inset={0} borderRadius="$full" backgroundColor="$location" opacity={0.18} />
        <View width={20} height={20} {...DOT_STYLE} />
      </View>
    ),
  };
}
