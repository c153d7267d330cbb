const INVISIBLE_ONLY = /^[\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Past this, text is over every limit in the app. It is not composed, which could take seconds. */
export const LONGEST_TEXT = 2000;

// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

/** Text as it was meant: composed, trimmed, single-spaced, and empty if none of it shows. */
export function tidyText(typed: string): string {
  const spaced = typed.replace(/\s+/g, ' ').trim();
  if (spaced.length > LONGEST_TEXT) return spaced;
  return INVISIBLE_ONLY.test(spaced) ? '' : spaced.normalize('NFC');
}

/** Whether every word of the query is in the text, whatever the case, accents or punctuation. */
export function hasAllWords(text: string, query: string): boolean {
  const plain = plainLetters(text);
  const words = plainLetters(query).split(' ').filter(Boolean);
  return words.length > 0 && words.every((word) => plain.includes(word));
}

function plainLetters(text: string): string {
  // Going through upper case turns ß into ss, and ı into i.
  return text
    .toUpperCase()
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}\p{P}]/gu, '')
    .replace(/./g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
