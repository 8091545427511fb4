import { findNearestPlace, isInIndia, searchPlaces } from '../places';

describe('searchPlaces', () => {
  it.each([
    ['koraman', /^Koramangala/],
    ['  PUNE ', /^Pune/],
    ['Bangalore', /^Bengaluru/],
    ['Aurangabad, Bihar', /^Aurangabad, Bihar/],
    ['Koramangala near the water tank', /^Koramangala/],
  ])('ranks the expected place first for %j', (query, expected) => {
    expect(searchPlaces(query)[0].label).toMatch(expected);
  });

  it('ignores dots and spaces in initials', () => {
    expect(searchPlaces('J.P. Nagar')).not.toEqual([]);
    expect(searchPlaces('jpnagar')).toEqual(searchPlaces('J.P. Nagar'));
  });

  it('returns at most five places', () => {
    expect(searchPlaces('ra')).toHaveLength(5);
  });

  it.each(['', 'k', '.*', '||', 'zzzzqq'])('returns nothing for %j', (query) => {
    expect(searchPlaces(query)).toEqual([]);
  });
});

test('findNearestPlace returns the place 10 m from the location', () => {
  const [{ location }] = searchPlaces('Shimla');
  const nearestPlace = findNearestPlace({ ...location, lat: location.lat + 0.0001 });
  expect(nearestPlace.location).toEqual(location);
});

test.each([
  ['Port Blair', true, { lat: 11.62, lng: 92.73 }],
  ['Kavaratti', true, { lat: 10.57, lng: 72.64 }],
  ['Dubai', false, { lat: 25.2, lng: 55.27 }],
])('isInIndia for %s is %s', (_name, expected, location) => {
  expect(isInIndia(location)).toBe(expected);
});
