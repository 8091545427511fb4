import { assessPin, choosePinLabel } from '../pin';

const KORAMANGALA = { lat: 12.927, lng: 77.627 };

describe('assessPin', () => {
  it.each([
    ['Tanot in the Thar', 27.8, 70.35],
    ['Demchok in Ladakh', 32.7, 79.45],
    ['Kibithu in Arunachal Pradesh', 28.28, 97.01],
    ['Bitra in Lakshadweep', 11.6, 72.18],
    ['Campbell Bay on Great Nicobar', 7, 93.93],
  ])('accepts %s', (_name, lat, lng) => {
    expect(assessPin({ center: { lat, lng }, zoom: 13 }).status).toBe('valid');
  });

  it.each([
    ['Karachi', 24.86, 67],
    ['Colombo', 6.93, 79.85],
    ['the Bay of Bengal', 15, 88],
  ])('rejects %s', (_name, lat, lng) => {
    expect(assessPin({ center: { lat, lng }, zoom: 13 }).status).toBe('outsideIndia');
  });

  it('rejects zoom 12', () => {
    expect(assessPin({ center: KORAMANGALA, zoom: 12 }).status).toBe('zoomTooLow');
  });
});

describe('choosePinLabel', () => {
  it.each([
    ['an empty label', { areaLabel: ' ', location: null }],
    ['a partly typed name', { areaLabel: 'Koram', location: null }],
    [
      'the label of a distant location',
      { areaLabel: 'Lucknow', location: { lat: 26.85, lng: 80.95 } },
    ],
  ])('replaces %s with the nearest place', (_name, area) => {
    expect(choosePinLabel(KORAMANGALA, area)).toBe('Koramangala, Bengaluru');
  });

  it.each([
    [
      'the label of an adjusted pin',
      { areaLabel: '5th Block', location: { lat: 12.93, lng: 77.625 } },
    ],
    ['a typed area that the list lacks', { areaLabel: 'Jakkasandra', location: null }],
  ])('keeps %s', (_name, area) => {
    expect(choosePinLabel(KORAMANGALA, area)).toBe(area.areaLabel);
  });
});
