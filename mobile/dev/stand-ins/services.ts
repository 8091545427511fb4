import type { Services } from '@/services/types';

import { createFakeConnectivity } from './connectivity';
import { createFakeLocationService } from './location';
import { createFakeMapServices } from './map';
import { createFakePushService } from './push';
import { TextDatePicker } from './TextDatePicker';
import { createMemoryTokenStorage } from './token-storage';

/** Returns a stand-in for every device capability, for tests and screenshots. */
export function createFakeServices(apiUrl: string, token: string | null = null): Services {
  return {
    apiUrl,
    connectivity: createFakeConnectivity(),
    location: createFakeLocationService(),
    map: createFakeMapServices(),
    push: createFakePushService(),
    tokenStorage: createMemoryTokenStorage(token),
    DatePicker: TextDatePicker,
  };
}
