import { useMutation } from '@tanstack/react-query';

import type { Location } from '@/api/schema';
import { isInIndia } from '@/lib/places';
import { applyTimeout } from '@/lib/timeout';
import { useServices } from '@/providers/services-context';
import type { LocationService } from '@/services/location';

import type { Mutation } from './types';

const GPS_TIMEOUT_MS = 15_000;

export type LocationFailure = 'denied' | 'unavailable' | 'outsideIndia';
export type LocationResult =
  { location: Location; failure?: undefined } | { location?: undefined; failure: LocationFailure };

async function readCurrentLocation(service: LocationService): Promise<LocationResult> {
  try {
    if (!(await service.requestPermission())) return { failure: 'denied' };
    const location = await applyTimeout(service.getCurrentLocation(), GPS_TIMEOUT_MS);
    return isInIndia(location) ? { location } : { failure: 'outsideIndia' };
  } catch {
    return { failure: 'unavailable' };
  }
}

export function useCurrentLocation(): Mutation<LocationResult> {
  const { location } = useServices();
  return useMutation({ mutationFn: () => readCurrentLocation(location) });
}
