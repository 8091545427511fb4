import { t } from 'i18next';
import { z } from 'zod';

import type { Category, JobResponse, JobUpdateRequest, UserResponse } from '@/api/schema';
import { CATEGORIES, formatSkills, getUsualPayPeriod } from '@/lib/categories';
import {
  areaSchema,
  createTextSchema,
  payPeriodSchema,
  rupeesSchema,
  scheduleSchema,
  skillsSchema,
} from '@/lib/field-schemas';
import { LIMITS } from '@/lib/limits';
import { DEFAULT_SCHEDULE } from '@/lib/schedule';

const parsedBudgetSchema = z.object({ budgetMin: z.number(), budgetMax: z.number() });

export const jobFormSchema = z
  .object({
    category: z.enum(CATEGORIES, { error: () => t('validation.chooseCategory') }),
    skills: skillsSchema,
    title: createTextSchema(LIMITS.titleLength),
    description: createTextSchema(LIMITS.descriptionLength),
    payPeriod: payPeriodSchema,
    budgetMin: rupeesSchema,
    budgetMax: rupeesSchema,
    schedule: scheduleSchema,
    area: areaSchema,
    // The hired professional needs the address to find the home.
    addressLine: createTextSchema({ ...LIMITS.addressLength, min: 1 }),
  })
  .refine(({ budgetMin, budgetMax }) => budgetMin <= budgetMax, {
    path: ['budgetMax'],
    error: () => t('validation.budgetOrder'),
    // By default this check would wait until every other field is valid.
    when: ({ value }) => parsedBudgetSchema.safeParse(value).success,
  })
  .transform(({ area, ...fields }): JobUpdateRequest => ({ ...fields, ...area }));

export type JobFormValues = z.input<typeof jobFormSchema>;
export type JobFormDefaults = Omit<JobFormValues, 'category'> & { category?: Category };

export function createEmptyJobValues(user: UserResponse, category?: Category): JobFormDefaults {
  return {
    category,
    skills: [],
    title: '',
    description: '',
    payPeriod: category ? getUsualPayPeriod(category) : 'month',
    budgetMin: '',
    budgetMax: '',
    schedule: DEFAULT_SCHEDULE,
    area: { areaLabel: user.areaLabel ?? '', location: user.location },
    addressLine: user.addressLine,
  };
}

export function convertJobToValues(job: JobResponse): JobFormValues {
  return {
    category: job.category,
    skills: job.skills,
    title: job.title,
    description: job.description,
    payPeriod: job.payPeriod,
    budgetMin: String(job.budgetMin),
    budgetMax: String(job.budgetMax),
    schedule: job.schedule,
    area: { areaLabel: job.areaLabel, location: job.location },
    addressLine: job.addressLine ?? '',
  };
}

export function suggestJobText({
  category,
  skills,
}: Pick<JobFormDefaults, 'category' | 'skills'>): Pick<JobFormValues, 'title' | 'description'> {
  if (!category) return { title: '', description: '' };
  const categoryName = t(`categories.${category}`);
  return {
    title: t('jobEditor.suggestedTitle', { category: categoryName }),
    description: t('jobEditor.suggestedDescription', {
      work: formatSkills(skills) || categoryName,
    }),
  };
}
