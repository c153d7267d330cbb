import {
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { createNotifier } from '@/phone/notifier';
import { at } from '@test/support/clock';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', CALENDAR: 'calendar' },
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}));

const text = { title: 'Leave now', body: 'Home' };

async function requestFor(moment, options) {
  await createNotifier().schedule('departure', moment, text, options);
  return jest.mocked(scheduleNotificationAsync).mock.lastCall[0];
}

test('an alert is time-sensitive, has sound, and is due at its date', async () => {
  expect(await requestFor(at('08:20'))).toMatchObject({
    identifier: 'departure',
    content: { ...text, sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: at('08:20') },
  });
});

test('an alert for now has no trigger', async () => {
  expect((await requestFor(null)).trigger).toBeNull();
});

test('a pending alert reads back as it was scheduled', async () => {
  jest.mocked(getAllScheduledNotificationsAsync).mockResolvedValue([await requestFor(at('08:20'))]);

  expect(await createNotifier().pending()).toEqual([{ id: 'departure', at: at('08:20'), ...text }]);
});

test('alerts show and sound while the app is open', async () => {
  createNotifier();
  const [handler] = jest.mocked(setNotificationHandler).mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('one that follows local time is set by the calendar, with no zone', async () => {
  const { trigger } = await requestFor(at('08:20'), { followsLocalTime: true });

  expect(trigger).toEqual({ type: 'calendar', year: 2027, month: 1, day: 7, hour: 8, minute: 20 });
});

test('the tap that launched the app is reported, and then cleared', () => {
  const listener = jest.fn();
  jest
    .mocked(getLastNotificationResponse)
    .mockReturnValue({ notification: { request: { identifier: 'headsUp' } } });

  createNotifier().onTap(listener);

  expect(listener).toHaveBeenCalledWith('headsUp');
  expect(clearLastNotificationResponse).toHaveBeenCalled();
});
