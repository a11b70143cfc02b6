import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { Connectivity } from '@/types/action';

export const deviceConnectivity: Connectivity = {
  // Android also reports `isConnected` false for a transport that it does not recognize, so only NONE is
  // offline. If the state is unknown, the request itself finds out.
  isOffline: () =>
    getNetworkStateAsync().then(
      ({ type }) => type === NetworkStateType.NONE,
      () => false,
    ),
};
