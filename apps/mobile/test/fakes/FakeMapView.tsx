import { View } from 'react-native';
import type { MapViewProps } from '../../src/services/map-view';

/** Renders the markers, and exposes the other props on a host element. */
export function FakeMapView({ markers, ...props }: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, element }) => (
        <View key={id}>{element}</View>
      ))}
    </View>
  );
}
