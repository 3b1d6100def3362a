import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOnline: true }));

export function startConnectivityMonitor(apiUrl) {
  // The library's default probe is a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });
  // `isInternetReachable` is ignored: it is false on a network that reaches only our server.
  return NetInfo.addEventListener(({ isConnected }) =>
    useConnectivityStore.setState({ isOnline: isConnected !== false }),
  );
}

export function onReconnect(listener) {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) {
      listener();
    }
  });
}
