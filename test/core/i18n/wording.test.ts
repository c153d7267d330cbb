import { at } from '@test/support/clock';
import { wordingIn } from '@test/support/wording';

test.each([
  ['18:10', '18:10'],
  ['00:05', '00:05'],
])('English on a 24-hour phone shows %s', (time, shown) => {
  expect(wordingIn('en').time(at(time))).toBe(shown);
});

test.each([
  ['en', '17:20', '5:20 PM'],
  ['en', '00:05', '12:05 AM'],
  ['en', '12:00', '12:00 PM'],
  ['ja', '17:20', '午後5:20'],
])('%s on a 12-hour phone shows %s as %s', (language, time, shown) => {
  expect(wordingIn(language, false).time(at(time))).toBe(shown);
});

test.each([
  [1, '1 min', '1 minute'],
  [11, '11 min', '11 minutes'],
  [60, '1 hr', '1 hour'],
  [125, '2 hr 5 min', '2 hours 5 minutes'],
])('%i minutes are shown as "%s" and spoken as "%s"', (minutes, shown, spoken) => {
  const { duration, spokenDuration } = wordingIn('en');

  expect([duration(minutes), spokenDuration(minutes)]).toEqual([shown, spoken]);
});
