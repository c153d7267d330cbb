import { matchLanguage } from '@/core/i18n/languages';

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['pt-AO'], 'pt-PT'],
  [['pt-BR'], 'pt-BR'],
  [['no'], 'nb'],
  [['de-CH'], 'de'],
  [['is-IS', 'da-DK', 'en-GB'], 'da'],
  [['is-IS'], 'en'],
  [[], 'en'],
])('a phone set to %j gets %s', (tags, language) => {
  expect(matchLanguage(tags)).toBe(language);
});
