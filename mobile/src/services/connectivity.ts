import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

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
    subscribe(listener) {
      const unsubscribe = addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
      // iOS does not report a network change that happens while the app is in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
