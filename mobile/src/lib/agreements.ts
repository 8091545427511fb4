import { t, type TFunction } from 'i18next';

import type { AgreementResponse, AgreementStatus, AgreementTerms } from '@/api/schema';

import { formatDate } from './dates';
import { formatPay } from './format-pay';
import { formatWeekdays } from './schedule';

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
  const lines: TermLine[] = [
    { name: 'salary', text: formatPay(terms.salary, terms.payPeriod, translate) },
    { name: 'startDate', text: formatDate(terms.startDate, translate) },
    { name: 'workingDays', text: formatWeekdays(terms.workingDays, translate) },
    { name: 'dailyHours', text: translate('duration.hours', { count: terms.dailyHours }) },
  ];
  if (terms.payPeriod !== 'visit') {
    lines.push(
      { name: 'weeklyOffs', text: formatWeekdays(terms.weeklyOffs, translate) },
      {
        name: 'paidHolidaysPerYear',
        text: translate('duration.days', { count: terms.paidHolidaysPerYear }),
      },
    );
  }
  if (terms.specialTerms) lines.push({ name: 'specialTerms', text: terms.specialTerms });
  return lines;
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
