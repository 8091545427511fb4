import { addEventListener, configure } from '@react-native-community/netinfo';

export interface ConnectivityService {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createConnectivityService(apiUrl: string): ConnectivityService {
  // Online means that our API answers. By default NetInfo probes a third party's address.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
