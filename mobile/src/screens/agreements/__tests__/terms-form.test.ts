import { createTermsFormSchema, createTermsValues } from '../terms-form';

const TERMS = {
  salary: 11000,
  payPeriod: 'month',
  workingDays: [1],
  dailyHours: 2,
  weeklyOffs: [7],
  paidHolidaysPerYear: 12,
  startDate: '2020-03-02',
  specialTerms: '',
};

function validateStartDate(applicationStatus, startDate) {
  const source = { application: { status: applicationStatus }, baseAgreement: { terms: TERMS } };
  return createTermsFormSchema(source).safeParse({ ...createTermsValues(source), startDate })
    .success;
}

it('lets an amendment keep its past start date', () => {
  expect(validateStartDate('hired', TERMS.startDate)).toBe(true);
});

it('rejects another past start date in an amendment', () => {
  expect(validateStartDate('hired', '2020-03-03')).toBe(false);
});

it('rejects a past start date in an offer', () => {
  expect(validateStartDate('applied', TERMS.startDate)).toBe(false);
});
