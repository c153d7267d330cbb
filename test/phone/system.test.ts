import { reloadAppAsync } from 'expo';
import { AppState, Linking, Share } from 'react-native';

import { createClock, createLifecycle, locale, log, system } from '@/phone/system';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-CH', regionCode: 'CH' }, { languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: false, timeZone: 'Europe/Zurich', firstWeekday: 2 }],
}));

test('sharing hands the share sheet the link alone', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await system.share('https://example.com');

  expect(share).toHaveBeenCalledWith({ url: 'https://example.com' });
});

test('iOS is asked whether a maps app is installed', async () => {
  jest.spyOn(Linking, 'canOpenURL').mockImplementation(async (url) => url === 'waze://');

  expect(await system.canOpenUrl('waze://')).toBe(true);
});

test('a reload restarts the JavaScript', async () => {
  await system.reload();

  expect(reloadAppAsync).toHaveBeenCalled();
});

test('the locale is the phone’s', () => {
  expect([locale.languageTags(), locale.regionCode(), locale.uses24HourClock()]).toEqual([
    ['de-CH', 'en-GB'],
    'CH',
    false,
  ]);
});

test.each([
  [20_700, 345],
  [null, null],
])('an offset of %p s is %p min', (seconds, minutes) => {
  const clock = createClock({ secondsFromGmt: () => seconds });

  expect(clock.utcOffsetMin('Asia/Kathmandu', new Date())).toBe(minutes);
});

test.each([
  ['inactive', true],
  ['background', false],
])('the state "%s" is the foreground: %s', (state, isForeground) => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const lifecycle = createLifecycle();

  listen.mock.lastCall[1](state);

  expect(lifecycle.isForeground()).toBe(isForeground);
});

test('an error goes to the system log with its step and cause', () => {
  const write = jest.spyOn(console, 'error').mockImplementation(() => {});
  const cause = new Error('full');

  log.error('write trip', cause);

  expect(write).toHaveBeenCalledWith('Failed: write trip', cause);
});

test('a week that starts on Monday starts at 1', () => {
  expect(locale.firstWeekday()).toBe(1);
});
