import { toCoordinates } from '@garbi/shared';
import { LineLayer, MarkerView, ShapeSource } from '@rnmapbox/maps';
import type { ReactNode } from 'react';
import { useColors } from '../../ui/theme/use-colors';
import { RIDING_ZONE_LINE, toLineString, WALKING_PATH_LINE } from '../map-overlays';
import type { MapViewProps } from '../map-view';

const ANCHORS = { bottom: { x: 0.5, y: 1 }, center: { x: 0.5, y: 0.5 } };

type MapboxOverlaysProps = Pick<MapViewProps, 'markers' | 'walkingPath' | 'ridingZone'>;

export function MapboxOverlays({ markers, walkingPath, ridingZone }: MapboxOverlaysProps): ReactNode {
  const colors = useColors();
  // iOS drops a MarkerView that moves among its siblings.
  const sortedMarkers = [...markers].sort((first, second) => (first.id < second.id ? -1 : 1));

  return (
    <>
      {ridingZone && (
        <ShapeSource id="riding-zone" shape={ridingZone}>
          <LineLayer
            id="riding-zone-line"
            style={{
              lineColor: colors.primary,
              lineWidth: RIDING_ZONE_LINE.width,
              lineDasharray: RIDING_ZONE_LINE.dashes,
            }}
          />
        </ShapeSource>
      )}
      {walkingPath && (
        <ShapeSource id="walking-path" shape={toLineString(walkingPath)}>
          <LineLayer
            id="walking-path-line"
            style={{
              lineColor: colors.location,
              lineCap: 'round',
              lineWidth: WALKING_PATH_LINE.width,
              lineDasharray: WALKING_PATH_LINE.dashes,
            }}
          />
        </ShapeSource>
      )}
      {sortedMarkers.map(({ id, position, anchor, isRaised, isInteractive, element }) => (
        <MarkerView
          key={id}
          coordinate={toCoordinates(position)}
          anchor={ANCHORS[anchor]}
          allowOverlap
          isSelected={isRaised}
          pointerEvents={isInteractive ? 'auto' : 'none'}
        >
          {element}
        </MarkerView>
      ))}
    </>
  );
}
