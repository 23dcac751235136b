const MAX_DIGIT_COUNT = 10;
/** Includes the zero-width and direction marks that a number copied from a message can carry. */
const IGNORED_CHARACTERS = /[\s,#\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** The number pad types these in Arabic and Persian. Each range starts at a multiple of 16. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Reads an entry id from digits, which may be spaced, or from a team's web address. */
export function parseEntryId(text: string): number | null {
  const digits = /\/entry\/(\d+)/i.exec(text)?.[1] ?? normalizeDigits(text);
  if (!/^\d+$/.test(digits) || digits.length > MAX_DIGIT_COUNT) return null;
  return Number(digits) || null;
}
