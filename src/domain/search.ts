// These letters have no decomposition in Unicode, yet people type them as their plain neighbours.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Drops case, accents, apostrophes and spaces. */
export function searchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’‛ʼ`′\s]/g, '')
    .replace(/[ßæœøđłıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function searchWords(query: string): string[] {
  return query.split(/\s+/).map(searchText).filter(Boolean);
}

export function matchesAll(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}
