/** The text that the Listen button reads. Each line is a sentence, so that the voice pauses. */
import { t } from 'i18next';

import type { AgreementResponse, JobResponse } from '@/api/schema';

import { describeTerms } from './agreements';
import { formatSkills } from './categories';
import { formatBudget } from './format-pay';
import { formatPartyName } from './parties';
import { formatShifts, formatWeekdays } from './schedule';

const RANGE_DASH = / – /g;

function joinSentences(sentences: (string | false)[]): string {
  // A voice skips a dash, which would turn "Mon – Sat" into two days.
  return sentences
    .filter(Boolean)
    .join('.\n')
    .replace(RANGE_DASH, ` ${t('listen.rangeWord')} `);
}

export function buildJobSpeech(job: JobResponse): string {
  return joinSentences([
    t(`categories.${job.category}`),
    formatSkills(job.skills),
    `${t('terms.salary')}: ${formatBudget(job)}`,
    `${t('schedule.days')}: ${formatWeekdays(job.schedule.days)}`,
    `${t('schedule.hours')}: ${formatShifts(job.schedule.shifts)}`,
    job.areaLabel,
    job.distanceKm !== null && t('common.distanceAway', { distance: job.distanceKm }),
    // The homeowner's own words come last, because they may be in another language.
    job.title,
    job.description,
  ]);
}

export function buildAgreementSpeech({
  homeowner,
  professional,
  terms,
}: AgreementResponse): string {
  return joinSentences([
    t('agreement.title'),
    `${t('roles.homeowner.name')}: ${formatPartyName(homeowner)}`,
    `${t('roles.professional.name')}: ${formatPartyName(professional)}`,
    ...describeTerms(terms).map(({ name, text }) => `${t(`terms.${name}`)}: ${text}`),
  ]);
}
