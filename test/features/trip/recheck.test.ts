import { DEFAULT_PREFERENCES } from '@/features/settings/domain/preferences';
import { departureFor } from '@/features/traffic/domain/departure';
import { afterRecheck } from '@/features/trip/domain/recheck';
import { at } from '@test/support/clock';
import { aTrip } from '@test/support/examples';

function rechecked(trip, travelSec, now = at('07:10')) {
  return afterRecheck(trip, {
    answers: [{ travelSec, basis: 'forecast', checkedAt: now, from: null }],
    isComplete: true,
    thresholds: DEFAULT_PREFERENCES,
    now,
  });
}

function drivesWarnedAbout(drives, trip = aTrip()) {
  const warned = [];
  for (const travelSec of drives) {
    trip = rechecked({ ...trip, warning: null }, travelSec);
    if (trip.warning) warned.push(travelSec);
  }
  return warned;
}

test.each([
  [1800, '08:20'],
  [1801, '08:19'],
  [1900, '08:18'],
  [2200, '08:13'],
])('a drive of %i s rounds the departure down to %s', (travelSec, departure) => {
  expect(departureFor({ arriveAt: at('09:00'), travelSec, bufferMin: 10 })).toEqual(at(departure));
});

test.each([
  [[2099], []],
  [[2100], [2100]],
  [[1900, 2000, 2100], [2100]],
  [
    [2200, 2400, 2500],
    [2200, 2500],
  ],
  [[2800, 2800], [2800]],
  [
    [2200, 1900, 2200],
    [2200, 2200],
  ],
  [[1200, 1600], [1600]],
])('from 1,800 s, drives of %j warn at %j', (drives, warned) => {
  expect(drivesWarnedAbout(drives)).toEqual(warned);
});

test('on a long drive the percentage sets the threshold', () => {
  const trip = aTrip({ initialTravelSec: 5000, shortestTravelSec: 5000 });

  expect(drivesWarnedAbout([5499, 5500], trip)).toEqual([5500]);
});

test('a shorter drive moves the departure later, silently', () => {
  expect(rechecked(aTrip(), 1500)).toMatchObject({ departAt: at('08:25'), warning: null });
});

test('a warning is withdrawn once the drive has eased', () => {
  expect(rechecked(rechecked(aTrip(), 2200), 1900).warning).toBeNull();
});

test('a second jam that eases leaves the warning about the first', () => {
  const trip = [2200, 2500, 2450].reduce((before, sec) => rechecked(before, sec), aTrip());

  expect(trip.warning).toMatchObject({ fromTravelSec: 1800 });
});

test('a departure put in the past makes the trip due now', () => {
  expect(rechecked(aTrip(), 2200, at('08:15'))).toMatchObject({ state: 'due', dueAt: at('08:15') });
});

test.each([
  [16, { state: 'due', departAt: at('08:20') }],
  [15, { state: 'active', departAt: at('08:35') }],
])('at zero, a drive that eases to %i min leaves the trip %j', (driveMin, trip) => {
  expect(rechecked(aTrip(), driveMin * 60, at('08:20'))).toMatchObject(trip);
});
