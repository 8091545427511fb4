import openApi from '../../../../server/openapi.json';
import { LIMITS } from '../limits';

const { schemas } = openApi.components;
const job = schemas.JobCreateRequest.properties;
const profile = schemas.ProfileRequest.properties;
const terms = schemas.AgreementTerms.properties;
const user = schemas.OnboardingRequest.properties;

/** The request fields that each entry of `LIMITS` validates. */
const SERVER_FIELDS = {
  addressLength: [job.addressLine],
  areaLength: [job.areaLabel, user.areaLabel],
  dailyHours: [terms.dailyHours],
  descriptionLength: [job.description],
  experienceYears: [profile.experienceYears],
  latitude: [schemas.IndianLocation.properties.lat],
  longitude: [schemas.IndianLocation.properties.lng],
  nameLength: [user.displayName],
  noteLength: [schemas.ApplicationRequest.properties.note, schemas.DeclineRequest.properties.note],
  otpLength: [schemas.OtpVerifyRequest.properties.code],
  paidHolidays: [terms.paidHolidaysPerYear],
  radiusKm: [profile.radiusKm],
  rupees: [job.budgetMin, job.budgetMax, profile.expectedPay, terms.salary],
  shiftCount: [schemas.Schedule.properties.shifts],
  skillCount: [job.skills, profile.skills],
  skillLength: [job.skills.items, profile.skills.items],
  specialTermsLength: [terms.specialTerms],
  titleLength: [job.title],
};

function getRange(field) {
  return {
    min: field.minimum ?? field.minLength ?? field.minItems ?? 0,
    max: field.maximum ?? field.maxLength ?? field.maxItems,
  };
}

test('SERVER_FIELDS lists every limit', () => {
  expect(Object.keys(SERVER_FIELDS).sort()).toEqual(Object.keys(LIMITS).sort());
});

test.each(Object.entries(SERVER_FIELDS))(
  '%s equals the range in the OpenAPI file',
  (name, fields) => {
    for (const field of fields) expect(LIMITS[name]).toEqual(getRange(field));
  },
);
