import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkMonitor } from './network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

const API_URL = 'https://api.garbi.example';

function subscribeToMonitor() {
  const listener = jest.fn();
  createNetworkMonitor(API_URL).addListener(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  return { listener, emitState };
}

it('probes the API and no third-party host', () => {
  createNetworkMonitor(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
  );
});

it.each([true, false])('reports the probe result %s', (isInternetReachable) => {
  const { listener, emitState } = subscribeToMonitor();

  emitState({ isConnected: true, isInternetReachable });

  expect(listener).toHaveBeenCalledWith(isInternetReachable);
});

it('stays offline while a new connection is being probed', () => {
  const { listener, emitState } = subscribeToMonitor();
  emitState({ isConnected: false, isInternetReachable: false });

  emitState({ isConnected: true, isInternetReachable: null });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reads the connection again when the app returns to the foreground', () => {
  subscribeToMonitor();
  const [, emitAppState] = jest.mocked(AppState).addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
