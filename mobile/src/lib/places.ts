/** Searches the bundled list of Indian towns and neighbourhoods. No request leaves the phone. */
import type { Location } from '@/api/schema';

import { isInRange, LIMITS } from './limits';

export interface Place {
  label: string;
  location: Location;
}

interface IndexedPlace extends Place {
  /** `|name,region` for the name and for each alias, as search keys. */
  searchText: string;
}

interface PlaceFile {
  regions: string[];
  /** One `name|regionIndex|lat|lng|aliases` row a line, the most important first. */
  places: string;
}

const KM_PER_LATITUDE_DEGREE = 111.195;
const MAX_SUGGESTION_COUNT = 5;
const MIN_QUERY_LENGTH = 2;
// "J.P. Nagar", "JP Nagar" and "jpnagar" are one name. The range holds the Latin diacritics.
const IGNORED_CHARACTERS = /[ .()'-]|[\u0300-\u036f]/g;

let indexedPlaces: IndexedPlace[] | undefined;

function createSearchKey(text: string): string {
  return text.normalize('NFD').replace(IGNORED_CHARACTERS, '').toLowerCase();
}

function parsePlaces({ regions, places }: PlaceFile): IndexedPlace[] {
  const regionKeys = regions.map(createSearchKey);
  // One call for the whole list, because each normalize or toLowerCase is a native call in Hermes.
  const keyRows = createSearchKey(places).split('\n');
  return places.split('\n').map((row, rowIndex) => {
    const [name = '', regionIndex, lat, lng] = row.split('|');
    const [nameKey, , , , aliasKeys] = keyRows[rowIndex]!.split('|');
    const region = regions[Number(regionIndex)];
    const nameKeys = aliasKeys ? [nameKey, ...aliasKeys.split(',')] : [nameKey];
    return {
      label: name === region ? name : `${name}, ${region}`,
      location: { lat: Number(lat), lng: Number(lng) },
      searchText: nameKeys.map((key) => `|${key},${regionKeys[Number(regionIndex)]}`).join(''),
    };
  });
}

function loadPlaces(): IndexedPlace[] {
  indexedPlaces ??= parsePlaces(require('@assets/places.json'));
  return indexedPlaces;
}

function findPlacesByName(nameKey: string, regionKey: string): Place[] {
  const matches = loadPlaces().filter(({ searchText }) => searchText.includes(`|${nameKey}`));
  const exactMatches = matches.filter(({ searchText }) => searchText.includes(`|${nameKey},`));
  const rankedMatches = [...exactMatches, ...matches];
  const regionMatches = rankedMatches.filter(({ searchText }) =>
    searchText.includes(`,${regionKey}`),
  );
  return [...new Set([...regionMatches, ...rankedMatches])].slice(0, MAX_SUGGESTION_COUNT);
}

/** Matches as many leading words as possible to a name, and ranks by the rest as a region. */
export function searchPlaces(query: string): Place[] {
  const words = query
    .slice(0, LIMITS.areaLength.max)
    .split(/[\s,|]+/)
    .map(createSearchKey);
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const nameKey = words.slice(0, wordCount).join('');
    if (nameKey.length < MIN_QUERY_LENGTH) break;
    const places = findPlacesByName(nameKey, words.slice(wordCount).join(''));
    if (places.length > 0) return places;
  }
  return [];
}

/** An equirectangular approximation, which is accurate enough between neighbouring places. */
export function measureDistanceKm(origin: Location, { lat, lng }: Location): number {
  const lngScale = Math.cos((origin.lat * Math.PI) / 180);
  return Math.hypot(lat - origin.lat, (lng - origin.lng) * lngScale) * KM_PER_LATITUDE_DEGREE;
}

export function findNearestPlace(location: Location): Place {
  const places = loadPlaces();
  const distances = places.map((place) => measureDistanceKm(location, place.location));
  const minDistance = distances.reduce((min, distance) => Math.min(min, distance));
  return places[distances.indexOf(minDistance)]!;
}

export function isInIndia({ lat, lng }: Location): boolean {
  return isInRange(lat, LIMITS.latitude) && isInRange(lng, LIMITS.longitude);
}
