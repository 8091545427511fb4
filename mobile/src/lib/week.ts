import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { Shift, WeekEntry } from '@/api/schema';

import { convertToIsoDate } from './dates';
import { ISO_WEEKDAYS } from './schedule';

export interface ScheduledShift {
  entry: WeekEntry;
  shift: Shift;
}

export interface ScheduledDay {
  isoDate: string;
  isoWeekday: number;
  dayOfMonth: number;
  shifts: ScheduledShift[];
}

function isWorkingDay(entry: WeekEntry, isoDate: string, isoWeekday: number): boolean {
  if (entry.isSingleVisit) return isoDate === entry.startDate;
  const isInForce =
    isoDate >= entry.startDate && (entry.endDate === null || isoDate <= entry.endDate);
  return isInForce && entry.schedule.days.includes(isoWeekday);
}

/** Returns seven days from `firstIsoDate`, each with the shifts that start on it, in order. */
export function buildWeek(entries: WeekEntry[], firstIsoDate: string): ScheduledDay[] {
  return ISO_WEEKDAYS.map((_, dayOffset) => {
    const date = addDays(parseISO(firstIsoDate), dayOffset);
    const [isoDate, isoWeekday] = [convertToIsoDate(date), getISODay(date)];
    const shifts = entries
      .filter((entry) => isWorkingDay(entry, isoDate, isoWeekday))
      .flatMap((entry) => entry.schedule.shifts.map((shift) => ({ entry, shift })))
      .sort((a, b) => a.shift.startHour - b.shift.startHour);
    return { isoDate, isoWeekday, dayOfMonth: date.getDate(), shifts };
  });
}
