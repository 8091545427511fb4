import { calculateDailyHours, formatShift, formatWeekdays } from '../schedule';

function createShift(startHour, endHour) {
  return { startHour, endHour };
}

test.each([
  [[], 'None'],
  [[6, 7], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[1, 2, 3, 4, 5, 6], 'Mon – Sat'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('formatWeekdays formats %j as %s', (days, expected) => {
  expect(formatWeekdays(days)).toBe(expected);
});

test.each([
  [22, 6, '10:00 pm – 6:00 am'],
  [0, 24, 'Live-in'],
])('formatShift formats %d to %d as %s', (startHour, endHour, expected) => {
  expect(formatShift({ startHour, endHour })).toBe(expected);
});

test.each([
  ['two shifts', 4.5, [createShift(7, 9.5), createShift(18, 20)]],
  ['overlapping shifts', 5, [createShift(7, 10), createShift(9, 12)]],
  ['an overnight shift', 8, [createShift(22, 6)]],
  ['a live-in shift', 24, [createShift(0, 24)]],
])('calculateDailyHours counts %s as %d hours', (_description, expected, shifts) => {
  expect(calculateDailyHours(shifts)).toBe(expected);
});
