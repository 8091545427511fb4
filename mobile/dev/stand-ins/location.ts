import type { LocationService } from '@/services/location';

const KORAMANGALA = { lat: 12.9352, lng: 77.6245 };

export function createFakeLocationService(location = KORAMANGALA): LocationService {
  return {
    requestPermission: () => Promise.resolve(true),
    getCurrentLocation: () => Promise.resolve(location),
  };
}
