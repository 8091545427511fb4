/** The code point of zero in each script that an Indian keyboard can produce. */
const ZERO_CODE_POINTS = Object.values({
  arabic: 0x0660,
  urdu: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  olChiki: 0x1c50,
  meeteiMayek: 0xabf0,
  fullWidth: 0xff10,
});

// Zero-width and direction marks, which text copied from other apps often carries.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const CURRENCY_AFFIXES = /^(₹|rs\.?|inr)|(\/-|₹|rs\.?)$/gi;
// Ungrouped, or in Indian or Western groups. "15,50" could be a decimal, and does not match.
const WHOLE_NUMBER = /^(\d+|\d{1,3}([,\s]\d{2,3})*[,\s]\d{3})$/;

function convertDigitsToAscii(text: string): string {
  return text.replace(/[^\x00-\x7f]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

export function extractDigits(text: string): string {
  return convertDigitsToAscii(text).replace(/\D/g, '');
}

/** Returns the first run of exactly `length` digits, such as the code in a pasted SMS. */
export function findDigitRun(text: string, length: number): string | undefined {
  return convertDigitsToAscii(text)
    .split(/\D+/)
    .find((run) => run.length === length);
}

/** Returns null unless `text` is unambiguously a whole amount. */
export function parseRupees(text: string): number | null {
  const amount = convertDigitsToAscii(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(CURRENCY_AFFIXES, '')
    .trim()
    .replace(/\.00$/, '');
  return WHOLE_NUMBER.test(amount) ? Number(extractDigits(amount)) : null;
}
