import type { ComponentType } from 'react';

import type { ConnectivityService } from './connectivity';
import type { DatePickerProps } from './DatePicker';
import type { LocationService } from './location';
import type { MapServices } from './map';
import type { PushService } from './push';
import type { TokenStorage } from './token-storage';

/** The API's address and the device's capabilities. The entry point passes them to `App`. */
export interface Services {
  apiUrl: string;
  connectivity: ConnectivityService;
  location: LocationService;
  map: MapServices;
  push: PushService;
  tokenStorage: TokenStorage;
  DatePicker: ComponentType<DatePickerProps>;
}
