import { screen } from '@testing-library/react-native';

import { DRIVER_POSITION } from '@dev/standIns/places';
import { HOME, metresNorth, STATION } from '@test/support/examples';
import { newPhone } from '@test/support/phone';
import { button, map, openApp, planTrip, tap, wait, whileAway } from '@test/support/screens';

describe('the start point', () => {
  test('must be picked when location is denied, and nothing is routed until then', async () => {
    const phone = await openApp(newPhone({ location: 'denied' }));

    await planTrip();

    expect(screen.getByText('Where are you starting from?')).toBeVisible();
    expect(phone.map.directions()).toEqual([]);
  });

  test('must be picked when there is no fix in 10 s', async () => {
    await openApp(newPhone({ position: null }));
    await planTrip();
    expect(screen.getByText('Finding your location…')).toBeVisible();

    await wait(7);

    expect(button('Choose a start point')).toBeVisible();
  });

  test('is still asked for while the app tries for a fix again', async () => {
    await openApp(newPhone({ position: null }));
    await planTrip();

    await wait(40);

    expect(button('Choose a start point')).toBeVisible();
  });

  test('reads "Starting from: Home" once Home is picked', async () => {
    await openApp(newPhone({ location: 'denied' }, { places: [HOME] }));
    await planTrip();

    await tap('Choose a start point');
    await tap('Home');

    expect(button('Starting from: Home')).toBeVisible();
    expect(button('Start countdown')).toBeEnabled();
  });

  test('can be changed, and changed back to the phone’s location', async () => {
    await openApp(newPhone({}, { places: [HOME] }));
    await planTrip();
    await tap('Starting from: Current location');
    await tap('Home');

    await tap('Starting from: Home');
    await tap('Current location');

    expect(map().props.start).toEqual(DRIVER_POSITION);
  });

  test('leads to Settings when the driver picks a location that they denied', async () => {
    const phone = await openApp(newPhone({ location: 'denied' }));
    await planTrip();

    await tap('Choose a start point');
    await tap('Current location');

    expect(phone.systemCalls).toEqual(['Open Settings']);
  });

  test('stays as chosen when the driver picks a location that they denied', async () => {
    await openApp(newPhone({ location: 'denied' }, { places: [HOME] }));
    await planTrip();
    await tap('Choose a start point');
    await tap('Home');

    await tap('Starting from: Home');
    await tap('Current location');

    expect(button('Starting from: Home')).toBeVisible();
  });

  test('follows a driver who walks on', async () => {
    const phone = await openApp();
    await planTrip();

    phone.conditions.position = metresNorth(DRIVER_POSITION, 300);
    await wait(30);

    expect(phone.requestsOf('forecast').at(-1).origin).toEqual(phone.conditions.position);
  });

  test('is not trusted after a return until there is a new fix', async () => {
    const phone = await openApp();
    await planTrip();

    await whileAway(phone, () => (phone.conditions.position = null));

    expect(button('Start countdown')).toBeDisabled();
  });

  test('is asked for when no new fix comes, with the last figures still on screen', async () => {
    const phone = await openApp();
    await planTrip();

    await whileAway(phone, () => (phone.conditions.position = null));
    await wait(10);

    expect(button('Choose a start point')).toBeVisible();
    expect(screen.getByText('08:20')).toBeVisible();
  });

  test('within 50 m of the destination means that the driver is already there', async () => {
    const phone = await openApp(newPhone({ position: metresNorth(STATION, 45) }));

    await planTrip();

    expect(screen.getByText('You are already there')).toBeVisible();
    expect(phone.map.directions()).toEqual([]);
  });
});
