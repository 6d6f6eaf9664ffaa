/** Lower-case letters that Unicode does not decompose, with what users type for them. */
const REPLACEMENT_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/**
 * Removes case, accents and repeated spaces in any script. SQLite's `LIKE` and `lower` fold only
 * ASCII, so rows store this form and a query compares it with `instr`.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mn}/gu, '')
    .replace(/[ßæœøłđıς]/g, (letter) => REPLACEMENT_BY_LETTER[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
