import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Location } from '@/api/schema';

export interface LocationService {
  /** Shows the system's prompt if necessary, and returns whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Rejects if location is switched off. Indoors, it may never settle. */
  getCurrentLocation: () => Promise<Location>;
}

export const locationService: LocationService = {
  async requestPermission() {
    return (await requestForegroundPermissionsAsync()).granted;
  },
  async getCurrentLocation() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
