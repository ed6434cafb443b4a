import type { Map as MapLibreMap } from 'maplibre-gl';
import type { ReactNode } from 'react';
import areaLabels from './area-labels.json';
import { PreviewMarker } from './PreviewMarker';

/** DOM markers, because a MapLibre text layer downloads its glyphs. */
export function AreaLabels({ map }: { map: MapLibreMap }): ReactNode {
  return areaLabels.map(({ name, ...position }) => (
    <PreviewMarker
      key={name}
      map={map}
      position={position}
      anchor="center"
      element={<span aria-hidden className="schematic-label" data-name={name} />}
    />
  ));
}
