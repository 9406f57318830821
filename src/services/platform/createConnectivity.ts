import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './types';

export function createConnectivity(): Connectivity {
  // The default reachability probe polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
