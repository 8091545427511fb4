export interface Range {
  min: number;
  max: number;
}

/** Limits that the server also enforces. A test compares them with its OpenAPI file. */
export const LIMITS = {
  addressLength: { min: 0, max: 200 },
  areaLength: { min: 1, max: 80 },
  dailyHours: { min: 0.5, max: 24 },
  descriptionLength: { min: 20, max: 1000 },
  experienceYears: { min: 0, max: 60 },
  latitude: { min: 6.5, max: 37.5 },
  longitude: { min: 68, max: 97.5 },
  nameLength: { min: 1, max: 60 },
  noteLength: { min: 0, max: 300 },
  otpLength: { min: 6, max: 6 },
  paidHolidays: { min: 0, max: 365 },
  radiusKm: { min: 1, max: 50 },
  rupees: { min: 1, max: 10_000_000 },
  shiftCount: { min: 1, max: 3 },
  skillCount: { min: 0, max: 60 },
  skillLength: { min: 1, max: 40 },
  specialTermsLength: { min: 0, max: 2000 },
  titleLength: { min: 5, max: 80 },
} satisfies Record<string, Range>;

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}
