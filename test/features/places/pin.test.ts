import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { HOME, metresNorth, PIER, STATION } from '@test/support/examples';
import { newPhone } from '@test/support/phone';
import { button, dropPin, map, openApp, tap, wait } from '@test/support/screens';

async function openPinMap(phone = newPhone()) {
  await openApp(phone);
  await tap('Search for a place');
  await tap('Drop a pin');
  return phone;
}

test.each([
  ['granted', 'the driver', -118.3551],
  ['denied', 'the phone’s region', -74],
])('with location %s, the map is centred on %s', async (location, _centre, lon) => {
  await openPinMap(newPhone({ location }));

  expect(map().props.frame).toMatchObject([{ lon }, { lon }]);
});

test('the pin drops at once, and its label follows', async () => {
  await openPinMap(newPhone({ mapDelayMs: 3000 }));

  await dropPin(PIER);
  expect(map().props.destination).toEqual({ lat: PIER.lat, lon: PIER.lon });
  expect(screen.getByText('Finding the address…')).toBeVisible();

  await wait(3);
  expect(screen.getByText('Near Santa Monica Pier')).toBeVisible();
});

test('Confirm plans a trip to exactly where the pin is', async () => {
  const pin = metresNorth(PIER, 400);
  await openPinMap();
  await dropPin(pin);

  await tap('Confirm');

  expect(button('Start countdown')).toBeEnabled();
  expect(map().props.destination).toMatchObject({ lat: pin.lat, lon: pin.lon });
});

test('a late label for an earlier pin is dropped', async () => {
  const phone = await openPinMap(newPhone({ mapDelayMs: 5000 }));
  await dropPin(PIER);

  phone.conditions.mapDelayMs = 300;
  await dropPin(STATION);
  await wait(10);

  expect(screen.getByText('Near Union Station')).toBeVisible();
});

test('a pin that cannot be labelled still works', async () => {
  const phone = await openPinMap(newPhone({ mapFailure: 'unreachable' }));
  await dropPin(PIER);
  phone.conditions.mapFailure = null;

  await tap('Confirm');

  expect(button('Dropped pin')).toBeVisible();
  expect(button('Start countdown')).toBeEnabled();
});

test('a button drops the pin for a driver who cannot long-press', async () => {
  await openPinMap();
  fireEvent(map(), 'centreChange', PIER);

  await tap('Drop a pin at the centre');

  expect(screen.getByText('Near Santa Monica Pier')).toBeVisible();
});

test.each([
  ['Replace', PIER.lat],
  ['Cancel', HOME.lat],
])('saving a second Home asks first, and honours %s', async (answer, lat) => {
  const phone = await openPinMap(newPhone({}, { places: [HOME] }));
  await dropPin(PIER);

  await tap('Save as Home');
  await tap(answer);

  expect(phone.stored('places')).toMatchObject([{ kind: 'home', lat }]);
});

test('a link to the pin map does not carry on an abandoned "Set Home"', async () => {
  await openApp();
  await tap('Set Home');
  await tap('Close');

  await act(async () => router.navigate('/pin'));
  await wait(1);

  expect(screen.getByText('Where do you need to be?')).toBeVisible();
});

test('a link that sets Home asks before it replaces one', async () => {
  await openApp(newPhone({}, { places: [HOME] }), '/pin?target=home');
  await dropPin(PIER);

  await tap('Confirm');

  expect(screen.getByText('Replace your Home?')).toBeVisible();
});
