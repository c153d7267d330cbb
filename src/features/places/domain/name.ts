import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { tidyText } from '@/core/text';

export const MAX_NAME_LENGTH = 40;

// Stacked accents can make one character any size. This admits the longest emoji, and keeps a
// whole name well inside the Live Activity's 4 KB.
const MAX_UNITS_PER_CHARACTER = 16;

const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u;

function fits(text: string, characters: number): boolean {
  return text.length <= characters * MAX_UNITS_PER_CHARACTER && countGraphemes(text) <= characters;
}

export function nameProblem(typed: string): 'blank' | 'tooLong' | null {
  const name = tidyText(typed);
  if (name === '') return 'blank';
  return fits(name, MAX_NAME_LENGTH) ? null : 'tooLong';
}

/** An icon is one emoji, or nothing. */
export function isValidIcon(typed: string): boolean {
  const icon = tidyText(typed);
  return icon === '' || (fits(icon, 1) && EMOJI.test(icon));
}

export function shortenName(fromMap: string): string {
  const name = tidyText(fromMap);
  if (fits(name, MAX_NAME_LENGTH)) return name;

  let kept = '';
  for (const character of splitGraphemes(name)) {
    if (!fits(kept + character, MAX_NAME_LENGTH - 1)) break;
    kept += character;
  }
  return `${kept.trimEnd()}…`;
}
