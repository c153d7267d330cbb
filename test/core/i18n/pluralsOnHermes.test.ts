import { LANGUAGES } from '@/core/i18n/languages';

const NodePluralRules = Intl.PluralRules;

// Taken away before the app loads, as on Hermes.
for (const missing of ['PluralRules', 'Locale', 'ListFormat', 'Segmenter']) delete Intl[missing];
const { wordingIn } = jest.requireActual('@test/support/wording');
const { TRANSLATIONS } = jest.requireActual('@/core/i18n/translations');

test.each([
  ['ru', 1, '1 минута'],
  ['ru', 2, '2 минуты'],
  ['ru', 5, '5 минут'],
  ['ru', 21, '21 минута'],
  ['ar', 0, '0 دقيقة'],
  ['ar', 1, 'دقيقة واحدة'],
  ['ar', 2, 'دقيقتان'],
  ['ar', 3, '3 دقائق'],
  ['ar', 11, '11 دقيقة'],
])('%s speaks %i minutes as %s', (language, minutes, spoken) => {
  expect(wordingIn(language).spokenDuration(minutes)).toBe(spoken);
});

test.each(LANGUAGES)('%s picks the same plural forms as a full Intl', (language) => {
  const counts = [0, 1, 2, 3, 5, 11, 21, 22];
  const forms = TRANSLATIONS[language].time.spoken;
  const rules = new NodePluralRules(language);

  expect(counts.map(wordingIn(language).spokenDuration)).toEqual(
    counts.map((count) => forms[`minutes_${rules.select(count)}`].replace('{{count}}', count)),
  );
});
