// These rules match the server's, in aangan/schemas/text.py.
const TRIMMED_CHARACTERS = /^[\s\u200b]+|[\s\u200b]+$/g;
// Control characters other than tab and line breaks, lone surrogates, and over 30 stacked marks.
const FORBIDDEN_CHARACTER = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ud800-\udfff]|\p{M}{31}/u;

export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(TRIMMED_CHARACTERS, '');
}

/** Counts code points after normalization. `String.length` counts an emoji twice. */
export function measureTextLength(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function hasForbiddenCharacter(text: string): boolean {
  return FORBIDDEN_CHARACTER.test(text);
}
