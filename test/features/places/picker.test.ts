import { screen } from '@testing-library/react-native';

import { GYM, HOME, STATION, WORK } from '@test/support/examples';
import { newPhone } from '@test/support/phone';
import {
  button,
  openApp,
  pickBySearch,
  searchFor,
  startTrip,
  tap,
  type,
  wait,
} from '@test/support/screens';

async function openPicker(places = []) {
  const phone = await openApp(newPhone({}, { places }));
  await tap('Search for a place');
  return phone;
}

const searchesOf = (phone) => phone.requestsOf('search').map(({ query }) => query);

test('the picker lists the pin, Home, Work, favourites and then recents', async () => {
  await openApp(newPhone({}, { places: [GYM, WORK, HOME] }));
  await startTrip('Union Station');
  await tap('Left now');

  await tap('Search for a place');

  const rows = screen.getAllByText(/^(Drop a pin|Home|Work|Favourites|Gym|Recent|Union Station)$/);
  expect(rows.map((row) => row.props.children)).toEqual([
    'Drop a pin',
    'Home',
    'Work',
    'Favourites',
    'Gym',
    'Recent',
    'Union Station',
  ]);
});

test('a blank search sends nothing', async () => {
  const phone = await openPicker();

  await searchFor('   ');

  expect(searchesOf(phone)).toEqual([]);
});

test.each([
  ['東京', '東京駅'],
  ['  UNION   station ', 'Union Station'],
])('a search for "%s" finds %s', async (typed, name) => {
  await openPicker();

  await searchFor(typed);

  expect(screen.getByText(name)).toBeVisible();
});

test('a word typed at normal speed is one search', async () => {
  const phone = await openPicker();

  for (const typed of ['g', 'ge', 'get', 'gett', 'getty']) {
    type('Search for a place', typed);
    await wait(0.3);
  }
  await wait(1);

  expect(searchesOf(phone)).toEqual(['getty']);
});

test('a search with no match says so', async () => {
  await openPicker();

  await searchFor('Atlantis');

  expect(screen.getByText('No places found')).toBeVisible();
});

test('a search that failed says that instead, and can be tried again', async () => {
  const phone = await openPicker();
  phone.conditions.mapFailure = 'unreachable';
  await searchFor('Getty');
  expect(screen.getByText('The search did not work')).toBeVisible();

  phone.conditions.mapFailure = null;
  await tap('Try again');

  expect(screen.getByText('Getty Center')).toBeVisible();
});

test('a search over 200 characters is refused without being sent', async () => {
  const phone = await openPicker();

  await searchFor('a'.repeat(201));

  expect(screen.getByText('Use 200 characters or fewer.')).toBeVisible();
  expect(searchesOf(phone)).toEqual([]);
});

test('a result with a long name is usable, shortened', async () => {
  await openPicker();

  await pickBySearch('Hartsfield');

  expect(screen.getByText('Hartsfield-Jackson Atlanta Internationa…')).toBeVisible();
  expect(button('Start countdown')).toBeEnabled();
});

test('a result at Work shows as Work', async () => {
  await openPicker([{ ...WORK, lat: STATION.lat, lon: STATION.lon }]);

  await searchFor('Union');

  expect(button('Work')).toBeVisible();
  expect(screen.queryByText('Union Station')).toBeNull();
});

test('an unset Home in the picker is set, and becomes the destination', async () => {
  const phone = await openPicker();

  await tap('Set Home');
  await pickBySearch('Getty Center');

  expect(phone.stored('draft').destination).toMatchObject({ kind: 'home', name: 'Getty Center' });
});

test('an unset Work circle sets Work, and plans a trip there', async () => {
  await openApp();

  await tap('Set Work');
  await pickBySearch('Getty Center');

  expect(button('Work')).toBeVisible();
  expect(button('Start countdown')).toBeEnabled();
});

test.each([
  ['home', 'Home'],
  ['tia ines', 'Tía Inés'],
])('"%s" finds the saved %s at once, with no network', async (typed, name) => {
  const phone = await openPicker([HOME, { ...GYM, name: 'Tía Inés' }]);
  phone.conditions.mapFailure = 'unreachable';

  type('Search for a place', typed);
  await wait(0);

  expect(screen.getAllByText(/^(Home|Tía Inés)$/).map((row) => row.props.children)).toEqual([name]);
});

test('a recent that the map also finds is listed once', async () => {
  await openPicker([{ ...GYM, ...STATION, id: 'recent', kind: 'recent' }]);

  await searchFor('union');

  expect(screen.getAllByText('Union Station')).toHaveLength(1);
});

test('a slow search shows that it is searching, and no row of the last one', async () => {
  const phone = await openPicker();
  await searchFor('union');
  phone.conditions.mapDelayMs = 10_000;

  await searchFor('airport');

  expect(screen.getByText('Searching…')).toBeVisible();
  expect(screen.queryByText('Union Station')).toBeNull();
});

test('a refused search does not blame the connection', async () => {
  const phone = await openPicker();
  phone.conditions.mapFailure = 'rateLimited';

  await searchFor('union');

  expect(screen.getByText('Apple Maps is busy')).toBeVisible();
});

test('pasted coordinates plan a trip to that point, with no search', async () => {
  const phone = await openPicker();

  await pickBySearch('34.1184, -118.3004');

  expect(phone.stored('draft').destination).toMatchObject({
    lat: 34.1184,
    lon: -118.3004,
    address: '2800 E Observatory Rd',
  });
  expect(searchesOf(phone)).toEqual([]);
});

test.each([
  [`https://maps.apple.com/?address=800+N+Alameda&_ext=${'x'.repeat(300)}`, 'Union Station'],
  ['https://maps.app.goo.gl/AbC123', /paste the address instead/],
])('pasted link %# is read on the phone', async (link, shown) => {
  await openPicker();

  await searchFor(link);

  expect(screen.getByText(shown)).toBeVisible();
});

test('Home can be set to the current location, which plans no trip', async () => {
  const phone = await openApp();
  await tap('Set Home');

  await tap('Current location');

  expect(phone.stored('places')).toMatchObject([{ kind: 'home', lat: 34.0622, lon: -118.3551 }]);
  expect(screen.getByText('Where do you need to be?')).toBeVisible();
});

test('a current location that does not come says so', async () => {
  await openApp(newPhone({ position: null }));
  await tap('Set Home');

  await tap('Current location');
  await wait(10);

  expect(screen.getByText('Your location is not available.')).toBeVisible();
});
