import {
  areaSchema,
  createTextSchema,
  optionalRupeesSchema,
  rupeesSchema,
  scheduleSchema,
} from '../field-schemas';
import { LIMITS } from '../limits';
import { DEFAULT_SCHEDULE } from '../schedule';

function getErrorMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe('createTextSchema', () => {
  const noteSchema = createTextSchema(LIMITS.noteLength);
  const titleSchema = createTextSchema(LIMITS.titleLength);

  it('accepts a note of 300 emoji', () => {
    expect(noteSchema.parse('🙏'.repeat(300))).toBe('🙏'.repeat(300));
  });

  it('rejects a note of 301 emoji', () => {
    expect(getErrorMessage(noteSchema, '🙏'.repeat(301))).toBe('Use 300 letters or fewer.');
  });

  it('trims and normalizes before it counts', () => {
    expect(noteSchema.parse(` ${'e\u0301'.repeat(300)}\u200b\n`)).toBe('\u00e9'.repeat(300));
  });

  it('keeps the joiners that Indic spelling needs', () => {
    expect(noteSchema.parse('അവന്\u200d')).toBe('അവന്\u200d');
  });

  it.each(['a\u0000b', 'a\ud83db'])('rejects the forbidden character in %j', (text) => {
    expect(getErrorMessage(noteSchema, text)).toMatch('hidden symbol');
  });

  it('rejects more than 30 consecutive combining marks', () => {
    expect(getErrorMessage(noteSchema, `a${'\u0301'.repeat(30)}`)).toBeUndefined();
    expect(getErrorMessage(noteSchema, `a${'\u0301'.repeat(31)}`)).toMatch('hidden symbol');
  });

  it('treats whitespace as empty', () => {
    expect(getErrorMessage(titleSchema, ' \u200b\n   ')).toBe('Please fill this in.');
  });

  it('names the minimum length', () => {
    expect(getErrorMessage(titleSchema, 'Cook')).toBe('Write at least 5 letters.');
  });
});

describe('rupeesSchema', () => {
  it.each(['15000.50', '15k'])('asks for whole rupees instead of %j', (text) => {
    expect(getErrorMessage(rupeesSchema, text)).toMatch('Write whole rupees');
  });

  it.each(['0', '1,00,00,001'])('names the range for %j', (text) => {
    expect(getErrorMessage(rupeesSchema, text)).toBe('Write an amount from ₹1 to ₹1,00,00,000.');
  });

  it('accepts the maximum amount', () => {
    expect(rupeesSchema.parse('1,00,00,000')).toBe(10_000_000);
  });

  it('requires an amount, unlike optionalRupeesSchema', () => {
    expect(getErrorMessage(rupeesSchema, ' ')).toBe('Please fill this in.');
    expect(optionalRupeesSchema.parse(' ')).toBeUndefined();
  });
});

describe('scheduleSchema', () => {
  it('requires a day', () => {
    const schedule = { ...DEFAULT_SCHEDULE, days: [] };
    expect(getErrorMessage(scheduleSchema, schedule)).toBe('Choose at least one day.');
  });

  it('rejects a shift that ends when it starts', () => {
    const schedule = { ...DEFAULT_SCHEDULE, shifts: [{ startHour: 9, endHour: 9 }] };
    expect(getErrorMessage(scheduleSchema, schedule)).toMatch('must be different');
  });
});

describe('areaSchema', () => {
  it('rejects a label without a location', () => {
    const area = { areaLabel: 'Near the temple', location: null };
    expect(getErrorMessage(areaSchema, area)).toMatch('Choose your area');
  });
});
