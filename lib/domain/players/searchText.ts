/** Letters that Unicode decomposition does not reduce to a basic Latin letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  þ: 'th',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’‘`]/g;
const SEPARATORS = /[\s.,-]+/;

/** Lower-case words without accents or punctuation: "B.Groß" gives ["b", "gross"]. */
export function splitSearchWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .split(SEPARATORS)
    .filter((word) => word !== '');
}
