import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { unwrapResponse } from '@/api/client';
import { createAccount, saveProfile, type Account } from '@dev/support/accounts';

export const API_URL = process.env.TEST_API_URL!;

const KM_PER_LATITUDE_DEGREE = 111.195;
const REGION_SPACING_DEGREES = 0.25;
const REGIONS_PER_ROW = 100;

let regionIndex: number | undefined;

/** All tests share one server, so each gets a region of its own for its jobs and professionals. */
export function moveToNewRegion() {
  regionIndex = undefined;
}

export function getLocation(northKm = 0) {
  regionIndex ??= reserveRegionIndex();
  return {
    lat:
      8 +
      Math.floor(regionIndex / REGIONS_PER_ROW) * REGION_SPACING_DEGREES +
      northKm / KM_PER_LATITUDE_DEGREE,
    lng: 70 + (regionIndex % REGIONS_PER_ROW) * REGION_SPACING_DEGREES,
  };
}

/** Creating a directory is atomic, so parallel workers never reserve the same index. */
function reserveRegionIndex() {
  for (let index = 0; ; index += 1) {
    const createdPath = mkdirSync(path.join(process.env.TEST_REGION_DIRECTORY!, String(index)), {
      recursive: true,
    });
    if (createdPath) return index;
  }
}

export function createHomeowner(displayName = 'Ananya Rao') {
  return createAccount(API_URL, { role: 'homeowner', displayName, location: getLocation() });
}

/**
 * Creates a cook with a 5 km radius, by default 1 km from the homeowner. Job alerts are off by
 * default, because the worker sends them at a time that a test cannot predict.
 */
export async function createProfessional({
  displayName = 'Lakshmi Gowda',
  northKm = 1,
  profile = {},
  hasJobAlerts = false,
} = {}) {
  const account = await createAccount(API_URL, {
    role: 'professional',
    displayName,
    location: getLocation(northKm),
  });
  await saveProfile(account, profile);
  await unwrapResponse(account.api.PATCH('/me/professional-profile', { body: { hasJobAlerts } }));
  return account;
}

/** Returns the first page of a list, as the server has it. */
export async function listItems(account: Account, listPath: string) {
  return (await unwrapResponse(account.api.GET(listPath))).items;
}
