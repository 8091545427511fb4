import { t } from 'i18next';
import { z } from 'zod';

import type { ProfileResponse } from '@/api/schema';
import { LANGUAGES } from '@/i18n/languages';
import { CATEGORIES } from '@/lib/categories';
import { payPeriodSchema, rupeesSchema, scheduleSchema, skillsSchema } from '@/lib/field-schemas';
import { DEFAULT_SCHEDULE } from '@/lib/schedule';

export const profileFormSchema = z.object({
  categories: z.array(z.enum(CATEGORIES)).min(1, { error: () => t('validation.chooseCategory') }),
  skills: skillsSchema,
  experienceYears: z.number(),
  spokenLanguages: z.array(z.enum(LANGUAGES)),
  availability: scheduleSchema,
  expectedPay: rupeesSchema,
  payPeriod: payPeriodSchema,
  radiusKm: z.number(),
});

export function convertProfileToValues(
  profile: ProfileResponse,
): z.input<typeof profileFormSchema> {
  return {
    ...profile,
    availability: profile.availability ?? DEFAULT_SCHEDULE,
    expectedPay: String(profile.expectedPay ?? ''),
  };
}
