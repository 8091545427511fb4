import {
  convertToIsoDate,
  formatHour,
  formatTimeAgo,
  formatTimestamp,
  getTodayInIndia,
} from '../dates';

// In UTC it is still 15 February.
const NOW = new Date('2027-02-16T02:08:00+05:30');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test('convertToIsoDate keeps the date picked at 02:08 IST', () => {
  expect(convertToIsoDate(NOW)).toBe('2027-02-16');
});

test('getTodayInIndia returns the date in IST', () => {
  expect(getTodayInIndia()).toBe('2027-02-16');
});

test('formatTimestamp converts UTC to IST', () => {
  expect(formatTimestamp('2027-02-15T20:38:59Z')).toBe('16 February 2027, 2:08 am');
});

test.each([
  [0, '12:00 am'],
  [9.5, '9:30 am'],
  [12, '12:00 pm'],
  [23.5, '11:30 pm'],
  [24, '12:00 am'],
])('formatHour formats %d as %s', (hour, expected) => {
  expect(formatHour(hour)).toBe(expected);
});

test.each([
  ['2027-02-16T02:07:30+05:30', 'Just now'],
  ['2027-02-16T02:07:00+05:30', '1 minute ago'],
  ['2027-02-15T02:09:00+05:30', '23 hours ago'],
  ['2027-02-15T02:08:00+05:30', '15 February 2027'],
])('formatTimeAgo formats %s as %s', (timestamp, expected) => {
  expect(formatTimeAgo(timestamp)).toBe(expected);
});

test("formatTimeAgo tolerates a phone clock that is behind the server's", () => {
  expect(formatTimeAgo('2027-02-16T02:20:00+05:30')).toBe('Just now');
});
