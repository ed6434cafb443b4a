import { spacing } from '@garbi/shared';
import { MapView } from '@rnmapbox/maps';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapViewProps } from '../map-view';
import { MapboxCamera } from './MapboxCamera';
import { MapboxOverlays } from './MapboxOverlays';
import { useMapboxCameraEvents } from './use-mapbox-camera-events';
import { useMapboxStyle } from './use-mapbox-style';

const LOGO_WIDTH = 88;

export function MapboxMapView(props: MapViewProps): ReactNode {
  const { initialCamera, camera, insets, markers, walkingPath, ridingZone } = props;
  const { isVisible, onTileAvailabilityChange, onPress } = props;
  const { styleKey, styleProps, areTilesAvailable, markStyleLoaded } = useMapboxStyle(isVisible);
  const handleCameraChange = useMapboxCameraEvents(props);
  const safeAreaInsets = useSafeAreaInsets();
  // iOS measures the logo's margin from the safe area, and Android from the edge of the map.
  const logoBottom = insets.bottom + spacing.xs - (Platform.OS === 'ios' ? safeAreaInsets.bottom : 0);

  useEffect(
    () => onTileAvailabilityChange?.(areTilesAvailable),
    [areTilesAvailable, onTileAvailabilityChange],
  );

  return (
    <MapView
      // iOS drops MarkerViews when the style of a mounted map changes.
      key={styleKey}
      {...styleProps}
      style={StyleSheet.absoluteFill}
      // Android hides MarkerViews over a SurfaceView in edge-to-edge mode.
      surfaceView={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: logoBottom, left: spacing.lg }}
      attributionPosition={{ bottom: logoBottom, left: spacing.lg + LOGO_WIDTH }}
      onDidFinishLoadingStyle={markStyleLoaded}
      onCameraChanged={handleCameraChange}
      onPress={() => onPress?.()}
    >
      <MapboxCamera initialCamera={initialCamera} camera={camera} insets={insets} />
      <MapboxOverlays markers={markers} walkingPath={walkingPath} ridingZone={ridingZone} />
    </MapView>
  );
}
