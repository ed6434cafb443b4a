import { useEffect, useState } from 'react';
import { useIsOnline } from '../../runtime/use-is-online';
import { useColors, useIsDarkTheme } from '../../ui/theme/use-colors';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';

const ONLINE_STYLE_TIMEOUT_MS = 8000;
/** Offline, only Mapbox's disk cache can answer. */
const OFFLINE_STYLE_TIMEOUT_MS = 1500;

interface MapboxStyle {
  /** Differs for each style. */
  styleKey: string;
  styleProps: { styleURL: string } | { styleJSON: string };
  areTilesAvailable: boolean;
  markStyleLoaded: () => void;
}

function createPlainStyleJson(color: string): string {
  const layers = [{ id: 'background', type: 'background', paint: { 'background-color': color } }];
  return JSON.stringify({ version: 8, sources: {}, layers });
}

/**
 * Selects the theme's hosted style, or a local plain one after a timeout, because no marker renders until a style
 * loads. `onMapLoadingError` cannot replace the timeout: Android never emits it, and iOS emits it for a single tile.
 */
export function useMapboxStyle(isVisible: boolean): MapboxStyle {
  const { mapBackground } = useColors();
  const styleURL = useIsDarkTheme() ? DARK_STYLE_URL : LIGHT_STYLE_URL;
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [loadedStyleKey, setLoadedStyleKey] = useState<string>();

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setHasTimedOut(false);
  }

  const styleKey = hasTimedOut ? mapBackground : styleURL;
  const isLoading = isVisible && !hasTimedOut && loadedStyleKey !== styleKey;
  useEffect(() => {
    if (!isLoading) return undefined;
    const timeoutMs = isOnline ? ONLINE_STYLE_TIMEOUT_MS : OFFLINE_STYLE_TIMEOUT_MS;
    const timer = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => clearTimeout(timer);
  }, [isLoading, isOnline]);

  return {
    styleKey,
    styleProps: hasTimedOut ? { styleJSON: createPlainStyleJson(mapBackground) } : { styleURL },
    areTilesAvailable: !hasTimedOut,
    markStyleLoaded: () => setLoadedStyleKey(styleKey),
  };
}
