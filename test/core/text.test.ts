import { hasAllWords } from '@/core/text';

test.each([
  ['Tía Inés', 'ines TIA', true],
  ['Hauptstraße', 'STRASSE', true],
  ['Łódź', 'lodz', true],
  ['İstanbul Kadıköy', 'istanbul kadikoy', true],
  ['Mum’s', "mum's", true],
  ['St. Mary’s', 'st marys', true],
  ['Gym', '?', false],
  ['東京駅', '東京', true],
  ['Gym', 'ｇｙｍ', true],
  ['Tía Inés', 'tio', false],
])('"%s" has the words "%s": %s', (text, query, isMatch) => {
  expect(hasAllWords(text, query)).toBe(isMatch);
});
