import { createConnectivityService } from './connectivity';
import { DatePicker } from './DatePicker';
import { locationService } from './location';
import { mapServices } from './map';
import { pushService } from './push';
import { secureTokenStorage } from './token-storage';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    connectivity: createConnectivityService(apiUrl),
    location: locationService,
    map: mapServices,
    push: pushService,
    tokenStorage: secureTokenStorage,
    DatePicker,
  };
}
