import { extractDigits, findDigitRun, parseRupees } from '../parse-digits';

// Unicode's names for the numbering systems of Indian keyboards.
const NUMBERING_SYSTEMS =
  'arab arabext beng deva fullwide gujr guru knda mlym mtei olck orya tamldec telu'.split(' ');

describe('extractDigits', () => {
  it.each(NUMBERING_SYSTEMS)('converts all ten %s digits', (numberingSystem) => {
    const text = (1234567890).toLocaleString('en', { numberingSystem });

    expect(text).not.toMatch(/[0-9]/);
    expect(extractDigits(text)).toBe('1234567890');
  });
});

describe('findDigitRun', () => {
  it('skips numbers of other lengths', () => {
    expect(findDigitRun('Valid for 5 minutes on 9876543210: ४८२९१३', 6)).toBe('482913');
  });

  it('returns undefined if no number has the length', () => {
    expect(findDigitRun('4829137', 6)).toBeUndefined();
  });
});

describe('parseRupees', () => {
  it.each([
    '১৫০০০',
    '१५०००',
    '15,000',
    '₹ 15000',
    'Rs. 15,000/-',
    '15 000',
    '15000.00',
    '\u200e15000\u00a0',
  ])('reads %j as 15000', (text) => {
    expect(parseRupees(text)).toBe(15000);
  });

  it.each(['1,20,000', '120,000'])('reads %j as 120000', (text) => {
    expect(parseRupees(text)).toBe(120000);
  });

  it.each(['15000.50', '15k', '15,50', '15.000', '-500', '1e5', '10000-15000', '₹', ''])(
    'rejects %j',
    (text) => {
      expect(parseRupees(text)).toBeNull();
    },
  );
});
