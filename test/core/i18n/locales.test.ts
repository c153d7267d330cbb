// The rules that ship, which ask for more forms than Node's in vi and zh-Hant.
import '@/core/i18n/pluralRules';

import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@/core/i18n/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const stringsOf = (language): Record<string, string> =>
  Object.fromEntries(
    flatten(JSON.parse(readFileSync(`src/core/i18n/locales/${language}.json`, 'utf8'))),
  );

const english = stringsOf('en');
const englishFor = (key) => english[key.replace(PLURAL_SUFFIX, '_other')];
const placeholdersIn = (text) => (text.match(/{{.*?}}|<.*?>/g) ?? []).sort().join();

test('there are 36 languages', () => {
  expect([...LANGUAGES].sort().join(' ')).toBe(
    'ar bg ca cs da de el en es fi fr he hi hr hu id it ja ko ms nb nl pl pt-BR pt-PT ro ru sk sl sv th tr uk vi zh-Hans zh-Hant',
  );
});

describe.each(LANGUAGES)('in %s,', (language) => {
  const keysWhere = (isWrong) =>
    Object.entries(stringsOf(language))
      .filter(([key, text]) => isWrong(key, text))
      .map(([key]) => key);

  test('every key is there, with each plural form of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = Object.keys(english).flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : key,
    );

    expect(new Set(Object.keys(stringsOf(language)))).toEqual(new Set(wanted));
  });

  test('every placeholder is kept', () => {
    // Arabic and Hebrew say "one hour" and "two hours" without a numeral.
    const isSpelledOut = (key, text) =>
      ['ar', 'he'].includes(language) && /_(one|two)$/.test(key) && placeholdersIn(text) === '';

    expect(
      keysWhere(
        (key, text) =>
          !isSpelledOut(key, text) && placeholdersIn(text) !== placeholdersIn(englishFor(key)),
      ),
    ).toEqual([]);
  });

  test('no string is blank, and no sentence is left in English', () => {
    const isEnglishSentence = (key, text) =>
      language !== 'en' && text === english[key] && text.split(' ').length > 2;

    expect(keysWhere((key, text) => text.trim() === '' || isEnglishSentence(key, text))).toEqual(
      [],
    );
  });
});
