import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const netInfo = jest.mocked(NetInfo);

it('turns the reachability probe off', () => {
  createConnectivity();
  const [configuration] = netInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = netInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});
