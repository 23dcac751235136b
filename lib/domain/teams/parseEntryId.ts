const MAX_DIGIT_COUNT = 10;

/** Reads an entry id from digits, which may be spaced, or from a team's web address. */
export function parseEntryId(text: string): number | null {
  const digits = /\/entry\/(\d+)/i.exec(text)?.[1] ?? text.replace(/[\s,]/g, '');
  if (!/^\d+$/.test(digits) || digits.length > MAX_DIGIT_COUNT) return null;
  return Number(digits) || null;
}
