const INVISIBLE_ONLY = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u3164\uFE0F]*$/;

/** Text as it was meant: composed, trimmed, single-spaced, and empty if none of it shows. */
export function tidyText(typed: string): string {
  if (INVISIBLE_ONLY.test(typed)) return '';
  return typed.normalize('NFC').replace(/\s+/g, ' ').trim();
}
