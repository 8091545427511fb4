import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { t, type TFunction } from 'i18next';

// India has one time zone and no daylight saving time.
const INDIA_UTC_OFFSET_MINUTES = 330;

const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

interface IndiaTime {
  isoDate: string;
  /** Hours since midnight, with the minutes as a fraction. */
  hour: number;
}

export function convertToIndiaTime(instant: Date): IndiaTime {
  const shifted = addMinutes(instant, INDIA_UTC_OFFSET_MINUTES);
  return {
    isoDate: shifted.toISOString().slice(0, 'YYYY-MM-DD'.length),
    hour: shifted.getUTCHours() + shifted.getUTCMinutes() / 60,
  };
}

/** Returns the date `dayOffset` days from today. */
export function getDateInIndia(dayOffset: number): string {
  return convertToIndiaTime(addDays(new Date(), dayOffset)).isoDate;
}

export function getTodayInIndia(): string {
  return getDateInIndia(0);
}

/** Returns the date that a picker shows. `toISOString` gives the previous day before 05:30 IST. */
export function convertToIsoDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

export function formatDate(isoDate: string, translate: TFunction = t): string {
  const date = parseISO(isoDate);
  const month = translate(`months.${MONTH_KEYS[date.getMonth()]!}`);
  return translate('time.date', { day: date.getDate(), month, year: date.getFullYear() });
}

/** Formats an hour from 0 to 24. Indian languages name the part of the day, not am or pm. */
export function formatHour(hour: number, translate: TFunction = t): string {
  const minuteOfDay = Math.round(hour * 60) % (24 * 60);
  const wholeHour = Math.floor(minuteOfDay / 60);
  const time = `${wholeHour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, '0')}`;
  if (wholeHour < 4) return translate('time.afterMidnight', { time });
  if (wholeHour < 12) return translate('time.morning', { time });
  if (wholeHour < 16) return translate('time.afternoon', { time });
  if (wholeHour < 20) return translate('time.evening', { time });
  return translate('time.night', { time });
}

export function formatTimestamp(timestamp: string, translate: TFunction = t): string {
  const { isoDate, hour } = convertToIndiaTime(parseISO(timestamp));
  return translate('time.dateAndTime', {
    date: formatDate(isoDate, translate),
    time: formatHour(hour, translate),
  });
}

export function formatTimestampDate(timestamp: string): string {
  return formatDate(convertToIndiaTime(parseISO(timestamp)).isoDate);
}

export function formatTimeAgo(timestamp: string): string {
  const minuteCount = differenceInMinutes(new Date(), parseISO(timestamp));
  if (minuteCount < 1) return t('time.justNow');
  if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount });
  if (minuteCount < 24 * 60) return t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  return formatTimestampDate(timestamp);
}
