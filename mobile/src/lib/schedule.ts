import { t, type TFunction } from 'i18next';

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

export function formatWeekday(isoWeekday: number, translate: TFunction = t): string {
  return translate(`weekdays.${WEEKDAY_KEYS[isoWeekday - 1]!}`);
}

export function formatWeekdays(days: number[], translate: TFunction = t): string {
  if (days.length === 0) return translate('common.none');
  if (days.length === ISO_WEEKDAYS.length) return translate('schedule.everyDay');
  const [firstDay, lastDay] = [Math.min(...days), Math.max(...days)];
  const isConsecutive = lastDay - firstDay + 1 === days.length;
  if (isConsecutive && days.length > 2) {
    return translate('common.range', {
      start: formatWeekday(firstDay, translate),
      end: formatWeekday(lastDay, translate),
    });
  }
  return days.map((day) => formatWeekday(day, translate)).join(translate('common.listSeparator'));
}

export function formatShift({ startHour, endHour }: Shift, translate: TFunction = t): string {
  if (startHour === 0 && endHour === 24) return translate('schedule.presets.liveIn');
  return translate('common.range', {
    start: formatHour(startHour, translate),
    end: formatHour(endHour, translate),
  });
}

export function formatShifts(shifts: Shift[], translate: TFunction = t): string {
  return shifts.map((shift) => formatShift(shift, translate)).join('\n');
}

function includesHour({ startHour, endHour }: Shift, hour: number): boolean {
  const isOvernight = endHour < startHour;
  return isOvernight ? hour >= startHour || hour < endHour : hour >= startHour && hour < endHour;
}

/** Returns the hours of a day that the shifts cover, counting an overlap once. */
export function calculateDailyHours(shifts: Shift[]): number {
  return HALF_HOURS.filter((hour) => shifts.some((shift) => includesHour(shift, hour))).length / 2;
}
