import { isValidIcon, nameProblem, shortenName } from '@/features/places/domain/name';
import { FAMILY_EMOJI } from '@test/support/examples';

test.each([
  ['only spaces', ' \u00A0\u3000 ', 'blank'],
  ['only invisible marks', '\u200B\u200F', 'blank'],
  ['only fillers, tags and controls', '\u2800\u115F\uFFA0\u180E\u034F\u{E0041}\u0007', 'blank'],
  ['100,000 stacked accents', `a${'\u0301\u0323'.repeat(50_000)}`, 'tooLong'],
  ['41 letters', 'a'.repeat(41), 'tooLong'],
  ['one letter under 700 accents', `a${'\u0301'.repeat(700)}`, 'tooLong'],
  ['40 letters between spaces', `  ${'a'.repeat(40)}  `, null],
  ['40 family emoji', FAMILY_EMOJI.repeat(40), null],
  ['40 letters with separate accents', 'e\u0301'.repeat(40), null],
])('a name of %s', (_description, name, problem) => {
  expect(nameProblem(name)).toBe(problem);
});

test('a long name from the map is shortened to 40 characters', () => {
  expect(shortenName('Hartsfield-Jackson Atlanta International Airport')).toBe(
    'Hartsfield-Jackson Atlanta Internationa…',
  );
});

test('shortening never cuts an emoji', () => {
  expect(shortenName(FAMILY_EMOJI.repeat(41))).toBe(`${FAMILY_EMOJI.repeat(39)}…`);
});

test.each(['', ' 🏋️ ', FAMILY_EMOJI, '🇫🇮', '1️⃣'])('"%s" is an icon', (icon) => {
  expect(isValidIcon(icon)).toBe(true);
});

test.each(['a', '1', '🎒🎒'])('"%s" is not an icon', (icon) => {
  expect(isValidIcon(icon)).toBe(false);
});
