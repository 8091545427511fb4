/** Validation rules that several forms share. Messages are translated when validation runs. */
import { t } from 'i18next';
import { z } from 'zod';

import type { Location, PayPeriod, Schedule, Shift } from '@/api/schema';

import { formatRupees } from './format-pay';
import { isInRange, LIMITS, type Range } from './limits';
import { parseRupees } from './parse-digits';
import { hasForbiddenCharacter, measureTextLength, normalizeText } from './text';

export const PAY_PERIODS = ['month', 'visit', 'hour'] as const satisfies PayPeriod[];

/** Returns the message for invalid text, and undefined for valid text. */
export function findTextError(text: string, { min, max }: Range): string | undefined {
  const length = measureTextLength(text);
  if (hasForbiddenCharacter(text)) return t('validation.forbiddenCharacter');
  if (length > max) return t('validation.tooLong', { max });
  if (length < min)
    return length === 0 ? t('validation.required') : t('validation.tooShort', { min });
  return undefined;
}

function reportIssue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export function createTextSchema(length: Range): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const message = findTextError(text, length);
    return message ? reportIssue(context, message) : normalizeText(text);
  });
}

export const optionalRupeesSchema = z.string().transform((text, context) => {
  if (normalizeText(text) === '') return undefined;
  const amount = parseRupees(text);
  if (amount === null) return reportIssue(context, t('validation.wholeRupees'));
  if (isInRange(amount, LIMITS.rupees)) return amount;
  const { min, max } = LIMITS.rupees;
  return reportIssue(
    context,
    t('validation.amountRange', { min: formatRupees(min), max: formatRupees(max) }),
  );
});

export const rupeesSchema = optionalRupeesSchema.transform(
  (amount, context) => amount ?? reportIssue(context, t('validation.required')),
);

export const payPeriodSchema = z.enum(PAY_PERIODS);

function hasDuration({ startHour, endHour }: Shift): boolean {
  return startHour !== endHour;
}

export const shiftsSchema = z
  .custom<Shift[]>()
  .refine((shifts) => shifts.every(hasDuration), { error: () => t('validation.emptyShift') });

export const scheduleSchema = z
  .custom<Schedule>()
  .refine(({ days }) => days.length > 0, { error: () => t('validation.chooseDay') })
  .refine(({ shifts }) => shifts.every(hasDuration), {
    error: () => t('validation.emptyShift'),
  });

export interface AreaValue {
  areaLabel: string;
  location: Location | null;
}

export const areaSchema = z.custom<AreaValue>().transform(({ areaLabel, location }, context) => {
  if (!location) return reportIssue(context, t('validation.chooseArea'));
  const message = findTextError(areaLabel, LIMITS.areaLength);
  return message
    ? reportIssue(context, message)
    : { areaLabel: normalizeText(areaLabel), location };
});

export const skillsSchema = z.array(z.string()).max(LIMITS.skillCount.max, {
  error: () => t('validation.tooManySkills', { max: LIMITS.skillCount.max }),
});
