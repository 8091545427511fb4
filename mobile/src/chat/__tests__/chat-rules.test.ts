import { selectEvictedEntries } from '@/lib/cache-eviction';
import { MEGABYTE, MESSAGE_LENGTH, REPORT_NOTE_LENGTH } from '@/lib/chat-limits';
import { isOversized } from '@/lib/media';
import { containsPhoneNumber, formatMessageDay } from '@/lib/messages';

import openApi from '../../../../server/openapi.json';
import english from '../../i18n/locales/en.json';
import { findLastContiguousNumber, mergeMessages } from '../message-cache';

const { schemas } = openApi.components;
const createMessages = (numbers: number[]) => numbers.map((sequenceNumber) => ({ sequenceNumber }));

afterEach(() => jest.useRealTimers());

test('the text limits equal those in the OpenAPI file', () => {
  expect(MESSAGE_LENGTH.max).toBe(schemas.MessageSendRequest.properties.body.anyOf[0].maxLength);
  expect(REPORT_NOTE_LENGTH.max).toBe(schemas.ReportRequest.properties.note.maxLength);
});

test('every quick reply code has a text', () => {
  expect(Object.keys(english.quickReplies)).toEqual(schemas.QuickReplyCode.enum);
});

test.each([
  ['image', 10],
  ['audio', 10],
  ['video', 50],
  ['document', 20],
])('a file of kind %s is oversized from one byte above %d MB', (kind, megabytes) => {
  expect(isOversized({ kind, bytes: megabytes * MEGABYTE })).toBe(false);
  expect(isOversized({ kind, bytes: megabytes * MEGABYTE + 1 })).toBe(true);
});

test.each([
  '9876543210',
  'call +91 98765 43210',
  '098765-43210',
  '9 8 7 6 5 4 3 2 1 0',
  'मेरा नंबर ९८७६५ ४३२१०',
  '৯৮৭৬৫৪৩২১০',
])('%s contains a phone number', (text) => expect(containsPhoneNumber(text)).toBe(true));

test.each(['₹9,000 to ₹12,000', '9000-12000', 'from 16.02.2027 at 7', 'Bengaluru 560034'])(
  '%s contains no phone number',
  (text) => expect(containsPhoneNumber(text)).toBe(false),
);

test.each([
  ['2027-02-15T18:30:00Z', 'Today'],
  ['2027-02-15T18:29:00Z', 'Yesterday'],
  ['2027-02-14T18:29:00Z', '14 February 2027'],
])('at 02:08 IST on 16 February, the day of %s is %s', (sentAt, expected) => {
  jest.useFakeTimers({ now: new Date('2027-02-16T02:08:00+05:30') });
  expect(formatMessageDay({ sentAt })).toBe(expected);
});

test('mergeMessages orders by sequence number and drops duplicates', () => {
  expect(mergeMessages(createMessages([4, 1]), createMessages([2, 4, 5]))).toEqual(
    createMessages([5, 4, 2, 1]),
  );
});

test.each([
  [[], 0],
  [[9, 8, 7], 9],
  [[12, 10, 8, 7], 8],
])('the last contiguous number of %j is %d', (numbers, expected) => {
  expect(findLastContiguousNumber(createMessages(numbers))).toBe(expected);
});

test('selectEvictedEntries returns the oldest entries beyond the limit', () => {
  const entries = [2, 1, 3].map((modificationTime) => ({ modificationTime, size: 50 }));
  expect(selectEvictedEntries(entries, 100)).toEqual([{ modificationTime: 1, size: 50 }]);
});
