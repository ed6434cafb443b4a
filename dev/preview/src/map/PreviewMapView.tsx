import type { MapViewProps } from '@garbi/mobile/services/map-view';
import { toCoordinates } from '@garbi/shared';
import { useEffect, useRef, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { phoneStore } from '../simulated-phone';
import { AreaLabels } from './AreaLabels';
import { MAP_CSS } from './map-css';
import { PreviewMarker } from './PreviewMarker';
import { createSchematicStyle } from './schematic-style';
import { useMapLibreMap } from './use-maplibre-map';

const CONTAINER_STYLE = { position: 'absolute', inset: 0, overflow: 'clip', isolation: 'isolate' } as const;

/** Stands in for Mapbox with a bundled schematic of Barcelona, so it needs no network or access token. */
export function PreviewMapView(props: MapViewProps): ReactNode {
  const { camera, insets, markers, walkingPath, ridingZone, onTileAvailabilityChange } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useMapLibreMap(containerRef, props);
  const isDark = useColorScheme() === 'dark';
  const hasTiles = useStore(phoneStore, ({ isOnline, areTilesAvailable }) => isOnline && areTilesAvailable);

  useEffect(() => onTileAvailabilityChange?.(hasTiles), [hasTiles, onTileAvailabilityChange]);

  useEffect(() => {
    map?.setStyle(createSchematicStyle({ isDark, hasTiles, walkingPath, ridingZone }));
  }, [map, isDark, hasTiles, walkingPath, ridingZone]);

  useEffect(() => {
    if (!camera) return;
    const padding = { top: insets.top, bottom: insets.bottom, left: 0, right: 0 };
    map?.easeTo({ center: toCoordinates(camera.center), zoom: camera.zoom, padding });
  }, [map, camera, insets.top, insets.bottom]);

  return (
    <>
      <style>{MAP_CSS}</style>
      <div ref={containerRef} data-rendering style={CONTAINER_STYLE} />
      {map && hasTiles && <AreaLabels map={map} />}
      {map && markers.map(({ id, ...marker }) => <PreviewMarker key={id} map={map} {...marker} />)}
      {hasTiles && (
        <span className="schematic-caption" style={{ bottom: insets.bottom }}>
          Schematic map
        </span>
      )}
    </>
  );
}
