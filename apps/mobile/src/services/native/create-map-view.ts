import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { createElement, lazy, Suspense, type ReactNode } from 'react';
import type { AppServices } from '../app-services';
import type { MapViewProps } from '../map-view';
import { MapboxMapView } from './MapboxMapView';

/** Returns `null` for a blank `accessToken`. Android throws when a map mounts before Mapbox has a token. */
export function createMapView(accessToken: string | undefined): AppServices['MapView'] {
  const trimmedToken = accessToken?.trim();
  if (!trimmedToken) return null;

  const ConfiguredMapView = lazy(async () => {
    await setAccessToken(trimmedToken);
    setTelemetryEnabled(false);
    return { default: MapboxMapView };
  });

  return function MapView(props: MapViewProps): ReactNode {
    return createElement(Suspense, { fallback: null }, createElement(ConfiguredMapView, props));
  };
}
