import { createStore } from 'zustand/vanilla';

import type { ConnectivityService } from '@/services/connectivity';

export interface FakeConnectivity extends ConnectivityService {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => true);
  return {
    setOnline: (isOnline) => store.setState(isOnline),
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}
