import type { MapServices } from '@/services/map';

export function createFakeMapServices(): MapServices {
  return { resolveAssetUri: () => Promise.resolve(null) };
}
