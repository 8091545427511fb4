import { t, type TFunction } from 'i18next';

import type { AgreementResponse, AgreementStatus, AgreementTerms } from '@/api/schema';

import { formatSkills } from './categories';
import { getKeys } from './collections';
import { formatDate } from './dates';
import { formatPay } from './format-pay';
import { formatShifts, formatWeekdays } from './schedule';

export const CURRENT_AGREEMENT_STATUSES: AgreementStatus[] = ['draft', 'sent', 'accepted'];
export const DECLINE_REASONS = ['pay_too_low', 'hours', 'too_far', 'other_job', 'other'] as const;

// The weekly limit in India's labour codes.
const MAX_ADVISED_WEEKLY_HOURS = 48;

export interface TermLine {
  name: Exclude<keyof AgreementTerms, 'payPeriod'>;
  text: string;
}

/** Returns the terms that apply, as text in reading order. `terms.<name>` is each one's label. */
export function describeTerms(terms: AgreementTerms, translate: TFunction = t): TermLine[] {
  const { duties = [], shifts = [], payDay, trialDays, noticeDays } = terms;
  const isRecurring = terms.payPeriod !== 'visit';
  const formatDays = (count: number): string => translate('duration.days', { count });
  const texts = {
    salary: formatPay(terms.salary, terms.payPeriod, translate),
    payDay: payDay ? translate('agreement.dayOfMonth', { day: payDay }) : '',
    startDate: formatDate(terms.startDate, translate),
    duties: formatSkills(duties, translate),
    workingDays: formatWeekdays(terms.workingDays, translate),
    dailyHours: translate('duration.hours', { count: terms.dailyHours }),
    shifts: formatShifts(shifts, translate),
    weeklyOffs: isRecurring ? formatWeekdays(terms.weeklyOffs, translate) : '',
    paidHolidaysPerYear: isRecurring ? formatDays(terms.paidHolidaysPerYear) : '',
    trialDays: trialDays ? formatDays(trialDays) : '',
    noticeDays: noticeDays ? formatDays(noticeDays) : '',
    hasMeals: terms.hasMeals ? translate('common.yes') : '',
    hasLodging: terms.hasLodging ? translate('common.yes') : '',
    specialTerms: terms.specialTerms,
  } satisfies Record<TermLine['name'], string>;
  return getKeys(texts)
    .map((name) => ({ name, text: texts[name] }))
    .filter(({ text }) => text !== '');
}

/** Returns the terms that differ, added and removed ones included. */
export function compareTerms(
  previousTerms: AgreementTerms,
  terms: AgreementTerms,
): (TermLine & { previousText: string })[] {
  const [previousLines, lines] = [describeTerms(previousTerms), describeTerms(terms)];
  const findText = (termLines: TermLine[], name: string): string =>
    termLines.find((line) => line.name === name)?.text ?? t('common.none');
  return [...new Set([...lines, ...previousLines].map(({ name }) => name))]
    .map((name) => ({
      name,
      previousText: findText(previousLines, name),
      text: findText(lines, name),
    }))
    .filter(({ previousText, text }) => previousText !== text);
}

export function formatAddress({
  addressLine,
  areaLabel,
}: Partial<Pick<AgreementResponse, 'addressLine' | 'areaLabel'>>): string {
  return [addressLine, areaLabel].filter(Boolean).join('\n');
}

export function listWorkloadWarnings({
  payPeriod,
  workingDays,
  dailyHours,
  weeklyOffs,
}: Pick<AgreementTerms, 'payPeriod' | 'workingDays' | 'dailyHours' | 'weeklyOffs'>): string[] {
  if (payPeriod === 'visit') return [];
  const weeklyHours = workingDays.length * dailyHours;
  const warnings = [];
  if (weeklyHours > MAX_ADVISED_WEEKLY_HOURS)
    warnings.push(
      t('agreementEditor.longHours', { hours: weeklyHours, max: MAX_ADVISED_WEEKLY_HOURS }),
    );
  if (weeklyOffs.length === 0) warnings.push(t('agreementEditor.noWeeklyOff'));
  return warnings;
}

export function formatDeclineReason({ declineReason, declineNote }: AgreementResponse): string {
  const code = DECLINE_REASONS.find((reason) => reason === declineReason);
  return [code ? t(`declineReasons.${code}`) : declineReason, declineNote]
    .filter(Boolean)
    .join('\n');
}
