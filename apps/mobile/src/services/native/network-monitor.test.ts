import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network-monitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it('probes the API and no third-party host', () => {
  createNetworkMonitor('https://api.garbi.example');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.garbi.example/health' }),
  );
});

it.each([
  { isConnected: true, isInternetReachable: true, expectedIsOnline: true },
  { isConnected: null, isInternetReachable: null, expectedIsOnline: true },
  { isConnected: true, isInternetReachable: false, expectedIsOnline: false },
  { isConnected: false, isInternetReachable: null, expectedIsOnline: false },
])(
  'reports $expectedIsOnline for isConnected $isConnected and isInternetReachable $isInternetReachable',
  ({ expectedIsOnline, ...state }) => {
    jest.mocked(NetInfo.addEventListener).mockImplementation((emitState) => emitState(state));
    const listener = jest.fn();

    createNetworkMonitor('https://api.garbi.example').addListener(listener);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  },
);
