import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { HOME } from '@test/support/examples';
import { newPhone } from '@test/support/phone';
import {
  barColours,
  button,
  map,
  openApp,
  pickBySearch,
  planTrip,
  reopenApp,
  startTrip,
  tap,
} from '@test/support/screens';

test('more buffer means an earlier departure', async () => {
  await openApp();
  await planTrip();

  await tap('Increase: Buffer');

  expect(screen.getByText('08:15')).toBeVisible();
});

test.each([
  [0, 'Decrease: Buffer'],
  [120, 'Increase: Buffer'],
])('the buffer stops at %i', async (defaultBufferMin, name) => {
  await openApp(newPhone({}, { settings: { defaultBufferMin } }));

  await planTrip();

  expect(button(name)).toBeDisabled();
});

test('a time that has passed today is marked as tomorrow', async () => {
  await openApp();

  await planTrip('Union Station', '06:00');

  expect(screen.getByText('Tomorrow')).toBeVisible();
  expect(screen.getByText('Leave tomorrow at')).toBeVisible();
});

test('a destination on another clock shows the arrival time there', async () => {
  await openApp();

  await planTrip('Phoenix', '09:00');

  expect(screen.getByText('That is 10:00 at the destination.')).toBeVisible();
});

test.each([
  ['09:00', 'Forecast traffic'],
  ['08:00', 'Live traffic'],
])('the figure for %s says that it is "%s"', async (arriveBy, basis) => {
  await openApp(newPhone({ liveSec: 2000 }));

  await planTrip('Union Station', arriveBy);

  expect(screen.getByText(basis)).toBeVisible();
});

test.each([
  ['23:30', 'That is Fri 00:30 at the destination.'],
  ['07:10', 'If you leave now, you will arrive at 07:30 (08:30 at the destination).'],
])('Phoenix by %s says "%s"', async (arriveBy, text) => {
  await openApp();

  await planTrip('Phoenix', arriveBy);

  expect(screen.getByText(text)).toBeVisible();
});

test('a 31-hour drive names the days of its departure and arrival', async () => {
  await openApp(newPhone({ driveSec: 31 * 3600 }));

  await planTrip();

  expect(screen.getByText('Wed, Jan 6 · Leave at')).toBeVisible();
  expect(screen.getByText('If you leave now, you will arrive at Fri 14:00.')).toBeVisible();
});

test('a late plan says what is left of the buffer, and offers directions', async () => {
  const phone = await openApp();
  await planTrip('Union Station', '07:37');

  await tap('Directions');

  expect(screen.getByText('You would arrive at 07:30, with 7 min to spare.')).toBeVisible();
  expect(phone.systemCalls).toEqual([expect.stringContaining('daddr=34.056200,-118.236500')]);
});

test.each([
  ['09:40', undefined],
  ['09:41', 0.35],
])('arriving by %s, the bar’s opacity is %s', async (arriveBy, opacity) => {
  await openApp();

  await planTrip('Union Station', arriveBy);

  expect(StyleSheet.flatten(screen.getByTestId('traffic-bar').props.style).opacity).toBe(opacity);
});

describe('a new driver', () => {
  test('is told what the app does, until their first trip', async () => {
    await openApp();
    expect(screen.getByText(/be told when to leave/)).toBeVisible();

    await startTrip();
    await tap('Cancel');

    expect(screen.queryByText(/be told when to leave/)).toBeNull();
  });

  test('is asked for their location only when a plan needs it', async () => {
    const phone = await openApp();
    await tap('Search for a place');
    expect(phone.conditions.location).toBe('undetermined');

    await pickBySearch('Union Station');

    expect(phone.conditions.location).toBe('granted');
  });
});

test('the departure shows while the bar is still filling in', async () => {
  await openApp();
  await tap('Search for a place');

  await pickBySearch('Union Station');

  expect(screen.getByText('07:20')).toBeVisible();
  expect(barColours()).toBe('GGGGG...............');
});

test('the route on the map takes the bar’s colours', async () => {
  await openApp();

  await planTrip();

  const colours = map().props.lines.map((line) => line.color);
  expect(colours.slice(14, 18)).toEqual(['#C4281C', '#D47F00', '#1F9D61', '#868EA2']);
});

test('one destination’s figures are never shown for the next', async () => {
  const phone = await openApp(newPhone({}, { places: [HOME] }));
  await planTrip();
  phone.conditions.mapDelayMs = 10_000;

  await tap(/Union Station/);
  await tap('Home');

  expect(screen.queryByText('08:20')).toBeNull();
  expect(map().props.lines).toEqual([]);
  expect(button('Start countdown')).toBeDisabled();
});

test('a plan survives a relaunch', async () => {
  const phone = await openApp();
  await planTrip();
  await tap('Increase: Buffer');

  await reopenApp(phone);

  expect(screen.getByText('08:15')).toBeVisible();
});
