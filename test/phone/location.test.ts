import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { backgroundLocation, locator } from '@/phone/location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const aFix = (latitude, accuracy) => ({ coords: { latitude, longitude: 5, accuracy } });

async function listenerAfter(event) {
  const listener = { onFix: jest.fn(), onStop: jest.fn() };
  backgroundLocation.define(listener);
  await jest.mocked(defineTask).mock.lastCall[1]({ data: {}, error: null, ...event });
  return listener;
}

test('only When In Use is asked for', async () => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });

  expect(await locator.requestPermission()).toBe('granted');
});

test('a fix becomes a point', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(aFix(50, 1000));

  expect(await locator.position()).toEqual({ lat: 50, lon: 5 });
});

test('a fix rougher than a kilometre is refused', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(aFix(50, 1001));

  await expect(locator.position()).rejects.toThrow('too rough');
});

test('updates are coarse, never pause, show the indicator and have no distance filter', async () => {
  await backgroundLocation.start();

  expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith('follow-driver', {
    accuracy: 3,
    deferredUpdatesInterval: 10_000,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
});

test.each([
  [true, 1],
  [false, 0],
])('when updates have started is %s, the library is stopped %i times', async (started, times) => {
  library.hasStartedLocationUpdatesAsync.mockResolvedValue(started);

  await backgroundLocation.stop();

  expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(times);
});

test('a batch of updates gives its newest sharp fix', async () => {
  const locations = [aFix(1, 65), aFix(2, 65), aFix(3, 900), aFix(4, -1)];

  const { onFix } = await listenerAfter({ data: { locations } });

  expect(onFix.mock.calls).toEqual([[{ lat: 2, lon: 5 }]]);
});

test.each([
  ['no fix yet', 0, 0],
  ['denied', 1, 1],
])('Core Location’s "%s" (%i) is reported as a stop %i times', async (_name, code, times) => {
  const { onStop } = await listenerAfter({ error: { code } });

  expect(onStop).toHaveBeenCalledTimes(times);
});
