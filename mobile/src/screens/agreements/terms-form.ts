import { t } from 'i18next';
import { z } from 'zod';

import type { AgreementTerms, ApplicationResponse } from '@/api/schema';
import type { OfferSource } from '@/hooks/use-agreements';
import { getKeys } from '@/lib/collections';
import { getDateInIndia, getTodayInIndia } from '@/lib/dates';
import {
  createTextSchema,
  payPeriodSchema,
  rupeesSchema,
  shiftsSchema,
  skillsSchema,
} from '@/lib/field-schemas';
import { LIMITS } from '@/lib/limits';
import { calculateDailyHours, ISO_WEEKDAYS } from '@/lib/schedule';

const DEFAULT_PAID_HOLIDAYS = 12;
const UNSET_OPTIONAL_TERMS = {
  duties: [],
  shifts: [],
  payDay: null,
  trialDays: 0,
  noticeDays: 0,
  hasMeals: false,
  hasLodging: false,
};

const termsFieldsSchema = z.object({
  salary: rupeesSchema,
  payPeriod: payPeriodSchema,
  workingDays: z.array(z.number()).min(1, { error: () => t('validation.chooseDay') }),
  dailyHours: z.number(),
  weeklyOffs: z.array(z.number()),
  paidHolidaysPerYear: z.number(),
  startDate: z.string(),
  specialTerms: createTextSchema(LIMITS.specialTermsLength),
  duties: skillsSchema,
  shifts: shiftsSchema,
  payDay: z.number().nullable(),
  trialDays: z.number(),
  noticeDays: z.number(),
  hasMeals: z.boolean(),
  hasLodging: z.boolean(),
});

export type TermsFormValues = z.input<typeof termsFieldsSchema>;

export function createTermsFormSchema({
  application,
  baseAgreement,
}: OfferSource): z.ZodType<AgreementTerms, TermsFormValues> {
  // An amendment may keep the date on which the work began.
  const signedStartDate = application.status === 'hired' && baseAgreement?.terms.startDate;
  const startDate = z
    .string()
    .refine((date) => date === signedStartDate || date >= getTodayInIndia(), {
      error: () => t('errors.start_date_in_past'),
    });
  return termsFieldsSchema.extend({ startDate }).transform(removeHiddenTerms);
}

/** Resets the terms that the editor hides for the chosen pay period. */
function removeHiddenTerms(terms: AgreementTerms): AgreementTerms {
  if (terms.payPeriod === 'month') return terms;
  if (terms.payPeriod === 'hour') return { ...terms, payDay: null };
  return { ...terms, payDay: null, weeklyOffs: [], paidHolidaysPerYear: 0 };
}

/** Proposes the job's schedule, and the applicant's expected pay limited to the budget. */
function proposeTerms({ job, professional }: ApplicationResponse): AgreementTerms {
  const expectedPay = professional.payPeriod === job.payPeriod ? professional.expectedPay : null;
  return {
    salary: Math.min(job.budgetMax, Math.max(job.budgetMin, expectedPay ?? job.budgetMax)),
    payPeriod: job.payPeriod,
    workingDays: job.schedule.days,
    dailyHours: calculateDailyHours(job.schedule.shifts),
    weeklyOffs: ISO_WEEKDAYS.filter((day) => !job.schedule.days.includes(day)),
    paidHolidaysPerYear: DEFAULT_PAID_HOLIDAYS,
    startDate: getDateInIndia(1),
    specialTerms: '',
  };
}

export function createTermsValues({ application, baseAgreement }: OfferSource): TermsFormValues {
  const terms = baseAgreement?.terms ?? proposeTerms(application);
  return { ...UNSET_OPTIONAL_TERMS, ...terms, salary: String(terms.salary) };
}

export function hasOptionalTerms(values: TermsFormValues): boolean {
  return getKeys(UNSET_OPTIONAL_TERMS)
    .map((name) => values[name])
    .some((value) => (Array.isArray(value) ? value.length > 0 : Boolean(value)));
}
