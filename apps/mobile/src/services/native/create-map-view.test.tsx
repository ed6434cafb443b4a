import '@rnmapbox/maps/setup-jest';
import { MapView as MapboxView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { NativeModules, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from '../../ui/theme/ThemeProvider';
import type { MapMarker, MapViewProps } from '../map-view';
import { createMapView } from './create-map-view';

// The libraries' own mocks lack this event and this hook.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));

const CAMERA = { center: { lat: 41.39, lon: 2.17 }, zoom: 13 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function createMarker(id: string, overrides: Partial<MapMarker> = {}): MapMarker {
  return { id, position: CAMERA.center, anchor: 'bottom', element: <Text>{id}</Text>, ...overrides };
}

function getMapboxView() {
  return screen.UNSAFE_getByType(MapboxView);
}

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const MapView = createMapView('pk.test-token')!;
  const callbacks = { onGesture: jest.fn(), onMoveEnd: jest.fn(), onTileAvailabilityChange: jest.fn() };
  const props = { initialCamera: CAMERA, camera: CAMERA, insets: { top: 100, bottom: 300 }, markers: [] };
  await renderAsync(
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <ThemeProvider>
        <MapView {...props} {...callbacks} isVisible {...overrides} />
      </ThemeProvider>
    </SafeAreaInsetsContext>,
  );
  return callbacks;
}

/** Mapbox renders its children only after its first layout. */
function layOutMap() {
  return fireEventAsync(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

function emitCameraChange(isGestureActive: boolean, zoom = 11) {
  const state = { gestures: { isGestureActive }, properties: { center: [2.1, 41.5], zoom } };
  return act(async () => getMapboxView().props.onCameraChanged(state));
}

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

describe('access token', () => {
  it.each([undefined, '', '  '])('provides no map for the token %p', (accessToken) => {
    expect(createMapView(accessToken)).toBeNull();
  });

  it('mounts no map until Mapbox has the token', async () => {
    jest.mocked(setAccessToken).mockReturnValueOnce(new Promise(() => {}));

    await renderMap();

    expect(setAccessToken).toHaveBeenCalledWith('pk.test-token');
    expect(screen.toJSON()).toBeNull();
  });

  it('turns telemetry off', async () => {
    await renderMap();

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });
});

describe('style', () => {
  it('falls back to a local style when none loads in 8 seconds', async () => {
    const { onTileAvailabilityChange } = await renderMap();

    await advanceTimers(8000);

    expect(getMapboxView().props.styleURL).toBeUndefined();
    expect(JSON.parse(getMapboxView().props.styleJSON).layers).toMatchObject([{ type: 'background' }]);
    expect(onTileAvailabilityChange).toHaveBeenLastCalledWith(false);
  });

  it('remounts the map when its style changes', async () => {
    await renderMap();
    const firstInstance = getMapboxView().instance;

    await advanceTimers(8000);

    expect(getMapboxView().instance === firstInstance).toBe(false);
  });

  it('keeps a style that has loaded', async () => {
    await renderMap();
    await act(async () => getMapboxView().props.onDidFinishLoadingStyle());

    await advanceTimers(60_000);

    expect(getMapboxView().props.styleURL).toMatch(/^mapbox:/);
  });

  it('does not time out under another screen', async () => {
    await renderMap({ isVisible: false });

    await advanceTimers(60_000);

    expect(getMapboxView().props.styleURL).toMatch(/^mapbox:/);
  });

  it('tries the hosted style again when the phone reconnects', async () => {
    onlineManager.setOnline(false);
    const { onTileAvailabilityChange } = await renderMap();
    await advanceTimers(1500);

    await act(async () => onlineManager.setOnline(true));

    expect(onTileAvailabilityChange.mock.calls).toEqual([[true], [false], [true]]);
  });
});

describe('markers', () => {
  it('keeps their order stable', async () => {
    await renderMap({ markers: [createMarker('b'), createMarker('a')] });

    await layOutMap();

    expect(screen.root).toHaveTextContent('ab');
  });

  it('passes touches through a marker that is not interactive', async () => {
    await renderMap({ markers: [createMarker('pin', { isInteractive: true }), createMarker('rider')] });

    await layOutMap();

    expect(screen.UNSAFE_getAllByType(MarkerView).map(({ props }) => props)).toMatchObject([
      { pointerEvents: 'auto' },
      { pointerEvents: 'none' },
    ]);
  });

  it('draws them over a TextureView', async () => {
    await renderMap();

    expect(getMapboxView().props.surfaceView).toBe(false);
  });
});

describe('camera', () => {
  it('centres between the insets', async () => {
    await renderMap();

    await layOutMap();

    expect(screen.UNSAFE_getByProps({ animationMode: 'easeTo' }).props).toMatchObject({
      centerCoordinate: [2.17, 41.39],
      zoomLevel: 13,
      padding: { paddingTop: 100, paddingBottom: 300 },
    });
  });

  it('reports a gesture once', async () => {
    const { onGesture } = await renderMap();

    await emitCameraChange(false);
    await emitCameraChange(true);
    await emitCameraChange(true);

    expect(onGesture).toHaveBeenCalledTimes(1);
  });

  it('reports the zoom of a double tap as a gesture', async () => {
    const { onGesture } = await renderMap();

    await emitCameraChange(false, CAMERA.zoom + 1);
    await advanceTimers(120);

    expect(onGesture).toHaveBeenCalledTimes(1);
  });

  it('reports no gesture when the map reaches the requested camera', async () => {
    const { onGesture } = await renderMap();

    await emitCameraChange(false, CAMERA.zoom);
    await advanceTimers(120);

    expect(onGesture).not.toHaveBeenCalled();
  });

  it('reports only the end of a movement', async () => {
    const { onMoveEnd } = await renderMap();
    await emitCameraChange(true);
    await emitCameraChange(true);

    await advanceTimers(120);

    expect(onMoveEnd.mock.calls).toEqual([[{ center: { lat: 41.5, lon: 2.1 }, zoom: 11 }]]);
  });
});

it('keeps the logo and the attribution button above the bottom inset', async () => {
  const bottom = Platform.OS === 'ios' ? 304 - SAFE_AREA_INSETS.bottom : 304;

  await renderMap();

  expect(getMapboxView().props).toMatchObject({ logoPosition: { bottom }, attributionPosition: { bottom } });
});
