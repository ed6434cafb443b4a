import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@garbi/mobile/services/map-overlays';
import type { MapViewProps } from '@garbi/mobile/services/map-view';
import { toCoordinates } from '@garbi/shared';
import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

/** Below this zoom, the area labels would overlap. */
const MIN_LABEL_ZOOM = 11;

/** Creates a map in `containerRef` and forwards its events to the callbacks of `props`. */
export function useMapLibreMap(
  containerRef: RefObject<HTMLElement | null>,
  props: MapViewProps,
): MapLibreMap | undefined {
  const [map, setMap] = useState<MapLibreMap>();
  const [initialCamera] = useState(props.initialCamera);
  const handleGesture = useEffectEvent(props.onGesture);
  const handleMoveEnd = useEffectEvent(props.onMoveEnd);
  const handlePress = useEffectEvent(() => props.onPress?.());

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return undefined;

    const newMap = new MapLibreMap({
      container,
      center: toCoordinates(initialCamera.center),
      zoom: initialCamera.zoom,
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
      attributionControl: false,
      dragRotate: false,
    });
    newMap.on('movestart', ({ originalEvent }) => {
      if (originalEvent) handleGesture();
    });
    newMap.on('wheel', () => handleGesture());
    newMap.on('moveend', () => {
      const { lat, lng } = newMap.getCenter();
      handleMoveEnd({ center: { lat, lon: lng }, zoom: newMap.getZoom() });
    });
    newMap.on('click', ({ originalEvent }) => {
      if (originalEvent.target === newMap.getCanvas()) handlePress();
    });
    newMap.on('render', () =>
      container.toggleAttribute('data-zoomed-out', newMap.getZoom() < MIN_LABEL_ZOOM),
    );
    // Screenshots wait until this attribute is gone.
    newMap.on('render', () => container.toggleAttribute('data-rendering', true));
    newMap.on('idle', () => container.toggleAttribute('data-rendering', false));

    setMap(newMap);
    return () => newMap.remove();
  }, [containerRef, initialCamera]);

  return map;
}
