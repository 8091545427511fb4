import { t } from 'i18next';

import type { Schedule, Shift } from '@/api/schema';

import { formatHour } from './dates';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DEFAULT_SCHEDULE: Schedule = {
  days: [1, 2, 3, 4, 5, 6],
  shifts: [{ startHour: 9, endHour: 17 }],
};
/** The start of each half hour of a day: 0, 0.5, … 23.5. */
export const HALF_HOURS = Array.from({ length: 48 }, (_, index) => index / 2);

const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export function formatWeekday(isoWeekday: number): string {
  return t(`weekdays.${WEEKDAY_KEYS[isoWeekday - 1]!}`);
}

export function formatWeekdays(days: number[]): string {
  if (days.length === 0) return t('common.none');
  if (days.length === ISO_WEEKDAYS.length) return t('schedule.everyDay');
  const [firstDay, lastDay] = [Math.min(...days), Math.max(...days)];
  const isConsecutive = lastDay - firstDay + 1 === days.length;
  if (isConsecutive && days.length > 2) {
    return t('schedule.range', { start: formatWeekday(firstDay), end: formatWeekday(lastDay) });
  }
  return days.map(formatWeekday).join(t('common.listSeparator'));
}

export function formatShift({ startHour, endHour }: Shift): string {
  if (startHour === 0 && endHour === 24) return t('schedule.presets.liveIn');
  return t('schedule.range', { start: formatHour(startHour), end: formatHour(endHour) });
}

export function formatShifts(shifts: Shift[]): string {
  return shifts.map(formatShift).join('\n');
}

function includesHour({ startHour, endHour }: Shift, hour: number): boolean {
  const isOvernight = endHour < startHour;
  return isOvernight ? hour >= startHour || hour < endHour : hour >= startHour && hour < endHour;
}

/** Returns the hours of a day that the shifts cover, counting an overlap once. */
export function calculateDailyHours(shifts: Shift[]): number {
  return HALF_HOURS.filter((hour) => shifts.some((shift) => includesHour(shift, hour))).length / 2;
}
