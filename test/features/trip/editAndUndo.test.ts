import { act, fireEvent, screen } from '@testing-library/react-native';

import { at, jumpTo, wheelAt } from '@test/support/clock';
import { HOME, metresNorth, STATION } from '@test/support/examples';
import { moveTo } from '@test/support/headless';
import { newPhone } from '@test/support/phone';
import {
  button,
  openApp,
  planTrip,
  reopenApp,
  startTrip,
  tap,
  turnWheel,
  wait,
  whileAway,
} from '@test/support/screens';

let phone;

beforeEach(async () => {
  phone = await openApp(newPhone({ driveSec: 1800 }, { places: [HOME] }));
  await startTrip();
});

describe('Edit', () => {
  test('opens the planner filled in from the trip', async () => {
    await tap('Edit');

    expect(button('Union Station, 800 N Alameda St')).toBeVisible();
    expect(screen.getByTestId('wheel').props.value).toEqual(wheelAt('09:00'));
  });

  test('is applied with no question, to the same Live Activity', async () => {
    await tap('Edit');
    await turnWheel('09:30');

    await tap('Update countdown');

    expect(phone.pendingDepartures()).toEqual([at('08:50')]);
    expect(phone.cards()).toMatchObject([
      { id: 'card-1', content: { text: { departure: '08:50' } } },
    ]);
  });

  test('is dropped by Back', async () => {
    await tap('Edit');
    await turnWheel('09:30');

    await tap('Back');

    expect(screen.getByText('at 08:20')).toBeVisible();
  });

  test('drops an answer that was asked for before it', async () => {
    const slowJam = () =>
      new Promise((resolve) => setTimeout(resolve, 8000, { expectedTravelSec: 3600 }));
    jest.spyOn(phone.services.routes, 'travelTime').mockImplementationOnce(slowJam);
    await tap('Refresh');
    await tap('Edit');
    await turnWheel('09:30');

    await tap('Update countdown');
    await wait(10);

    expect(phone.pendingDepartures()).toEqual([at('08:50')]);
  });

  test('leaves another plan as it was', async () => {
    await tap('Plan another trip');
    await planTrip('Getty Center');
    await tap('Back to countdown');

    await tap('Edit');
    await tap('Update countdown');
    await tap('Plan another trip');

    expect(screen.getByText('Getty Center')).toBeVisible();
  });

  test('keeps a chosen start point', async () => {
    await tap('Edit');
    await tap('Starting from: Current location');
    await tap('Home');
    await tap('Update countdown');

    await tap('Edit');

    expect(button('Starting from: Home')).toBeVisible();
  });

  test('opens on the latest re-check', async () => {
    phone.conditions.driveSec = 2700;
    await tap('Refresh');

    await tap('Edit');

    expect(screen.getByText('08:05')).toBeVisible();
  });

  test('keeps the start point if the planner is the first to see the driver move', async () => {
    moveTo(phone, metresNorth(STATION, 110), 1);
    await tap('Edit');

    await tap('Update countdown');

    expect(phone.pendingDepartures()).toEqual([at('08:20')]);
  });

  test.each([
    [1, '08:15'],
    [50, '07:55'],
  ])('%i min from the destination, with more buffer, leaves at %s', async (driveMin, departure) => {
    await whileAway(phone, () => moveTo(phone, metresNorth(STATION, 110), driveMin));
    await tap('Edit');
    await tap('Increase: Buffer');
    phone.conditions.mapFailure = 'unreachable';

    await tap('Update countdown');

    expect(phone.pendingDepartures()).toEqual([at(departure)]);
  });
});

describe.each([
  ['Cancel', 'Trip to Union Station cancelled'],
  ['Left now', 'Trip to Union Station ended'],
])('after %s', (name, message) => {
  test('the Trip tab says which trip ended', async () => {
    await tap(name);

    expect(screen.getByText(message)).toBeVisible();
  });

  test('Undo restores the alert and the Live Activity, after a relaunch too', async () => {
    await tap(name);
    await reopenApp(phone);

    await tap('Undo');

    expect(phone.pendingDepartures()).toEqual([at('08:20')]);
    expect(phone.cards()).toHaveLength(1);
  });

  test('the second half of a double tap reaches nothing', async () => {
    await act(async () => fireEvent.press(button(name)));

    await tap('Home');

    expect(screen.getByText('Where do you need to be?')).toBeVisible();
  });
});

describe('Undo', () => {
  test('of a due trip does not say "Leave now" again', async () => {
    await whileAway(phone, () => jumpTo(at('08:22')));
    await tap('Left now');

    await tap('Undo');

    expect(phone.deliveredDepartures()).toEqual([at('08:20')]);
    expect(phone.cards()).toMatchObject([{ showsLeaveNow: true }]);
  });

  test('of an ending at the destination holds while the driver stays there', async () => {
    moveTo(phone, STATION, 1);
    await whileAway(phone, () => jumpTo(at('08:05')));

    await tap('Undo');
    await wait(240);

    expect(phone.pendingDepartures()).toEqual([at('08:20')]);
  });

  test('is not offered for a trip that has run out', async () => {
    await whileAway(phone, () => jumpTo(at('09:30')));

    expect(screen.getByText('Trip to Union Station ended')).toBeVisible();
    expect(screen.queryByText('Undo')).toBeNull();
  });
});
