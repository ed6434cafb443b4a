import { RIDING_ZONE_LINE, toLineString, WALKING_PATH_LINE } from '@garbi/mobile/services/map-overlays';
import type { MapViewProps } from '@garbi/mobile/services/map-view';
import { darkColors, lightColors } from '@garbi/shared';
import type { GeoJSONSourceSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import basemap from './schematic-basemap.json';

type GeoJson = GeoJSONSourceSpecification['data'];

const LIGHT_PALETTE = {
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  motorway: '#FCEBC0',
  park: '#CFEAD6',
  beach: '#F6EED5',
  water: '#C2E4F0',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  street: '#253231',
  avenue: '#324240',
  motorway: '#3F4B41',
  park: '#17332A',
  beach: '#2B2E24',
  water: '#0D2833',
};

const NO_FEATURES: GeoJson = { type: 'FeatureCollection', features: [] };

function createAreaLayer(featureClass: string, color: string): LayerSpecification {
  return {
    id: featureClass,
    type: 'fill',
    source: 'basemap',
    filter: ['==', ['get', 'class'], featureClass],
    paint: { 'fill-color': color },
  };
}

/** `width` applies at zoom 13. */
function createLineLayer(featureClass: string, color: string, width: number): LayerSpecification {
  return {
    id: featureClass,
    type: 'line',
    source: 'basemap',
    filter: ['==', ['get', 'class'], featureClass],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 9, width / 8, 13, width, 18, width * 10],
    },
  };
}

function createBasemapLayers(palette: typeof LIGHT_PALETTE): LayerSpecification[] {
  return [
    createLineLayer('street', palette.street, 2.2),
    createAreaLayer('park', palette.park),
    createAreaLayer('beach', palette.beach),
    createAreaLayer('water', palette.water),
    createLineLayer('river', palette.water, 9),
    createLineLayer('runway', palette.avenue, 10),
    createLineLayer('avenue', palette.avenue, 6),
    createLineLayer('motorway', palette.motorway, 6),
  ];
}

interface StyleOptions extends Pick<MapViewProps, 'walkingPath' | 'ridingZone'> {
  isDark: boolean;
  hasTiles: boolean;
}

export function createSchematicStyle(options: StyleOptions): StyleSpecification {
  const { isDark, hasTiles, walkingPath, ridingZone } = options;
  const colors = isDark ? darkColors : lightColors;
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return {
    version: 8,
    sources: {
      // TypeScript widens the "type" literals of imported JSON to string.
      basemap: { type: 'geojson', data: basemap as GeoJson },
      ridingZone: { type: 'geojson', data: ridingZone ?? NO_FEATURES },
      walkingPath: { type: 'geojson', data: walkingPath ? toLineString(walkingPath) : NO_FEATURES },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': colors.mapBackground } },
      ...(hasTiles ? createBasemapLayers(palette) : []),
      {
        id: 'ridingZone',
        type: 'line',
        source: 'ridingZone',
        paint: {
          'line-color': colors.primary,
          'line-width': RIDING_ZONE_LINE.width,
          'line-dasharray': RIDING_ZONE_LINE.dashes,
        },
      },
      {
        id: 'walkingPath',
        type: 'line',
        source: 'walkingPath',
        layout: { 'line-cap': 'round' },
        paint: {
          'line-color': colors.location,
          'line-width': WALKING_PATH_LINE.width,
          'line-dasharray': WALKING_PATH_LINE.dashes,
        },
      },
    ],
  };
}
