import { DRIVER_POSITION } from '@dev/standIns/places';
import { at, passSeconds, passUntil } from '@test/support/clock';
import { metresNorth, PIER, STATION } from '@test/support/examples';
import { moveTo, openAt, runningTrip, tripBy, wakeTo } from '@test/support/headless';

const NEAR_STATION = metresNorth(STATION, 110);

const stateOf = (phone) => phone.stored('trip').state;

test.each([
  [190, '08:20'],
  [210, '08:00'],
])('a driver %i m from the start, with 50 min to go, leaves at %s', async (metres, departure) => {
  const { phone } = await runningTrip();

  moveTo(phone, metresNorth(DRIVER_POSITION, metres), 50);
  await openAt(phone, at('07:10'));

  expect(phone.pendingDepartures()).toEqual([at(departure)]);
});

test('calling near the destination at noon does not make the alert later', async () => {
  const { phone } = await runningTrip(tripBy(at('17:00')));

  moveTo(phone, NEAR_STATION, 1);
  await openAt(phone, at('12:00'));

  expect(phone.pendingDepartures()).toEqual([at('16:20')]);
});

describe('a driver who opens the app 50 min from the destination', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await runningTrip());
    moveTo(phone, PIER, 50);
    await openAt(phone, at('07:10'));
  });

  test('is told that they are farther away', () => {
    expect(phone.announcements).toEqual([
      'You are farther away · Union Station · Leave at 08:00 instead of 08:20.',
    ]);
  });

  test('is taken to be there still by a wake, which has no location', async () => {
    phone.lock();

    await wakeTo(phone, 1800);

    expect(phone.pendingDepartures()).toEqual([at('08:00')]);
  });

  test('is warned of traffic if the drive from there grows', async () => {
    moveTo(phone, PIER, 60);

    await openAt(phone, at('07:20'));

    expect(phone.announcements.at(-1)).toMatch(/^Traffic got worse/);
  });

  test('gets the later departure back at home, in silence', async () => {
    phone.conditions.position = DRIVER_POSITION;

    await openAt(phone, at('07:40'));

    expect(phone.pendingDepartures()).toEqual([at('08:20')]);
    expect(phone.announcements).toHaveLength(1);
  });
});

test('a re-check does not wait for a fix that is not coming', async () => {
  const { phone } = await runningTrip();
  phone.conditions.position = null;

  await wakeTo(phone, 2700);
  await passSeconds(1);

  expect(phone.pendingDepartures()).toEqual([at('08:05')]);
});

test('a slow fix from somewhere else gets a re-check of its own', async () => {
  const { phone } = await runningTrip();
  moveTo(phone, PIER, 50);
  const slowFix = new Promise((resolve) => setTimeout(resolve, 5000, phone.conditions.position));
  jest.spyOn(phone.services.locator, 'position').mockReturnValue(slowFix);

  await wakeTo(phone, 1800);
  await passSeconds(5);

  expect(phone.pendingDepartures()).toEqual([at('08:00')]);
});

test('slow fixes and failing re-checks do not keep setting each other off', async () => {
  const { phone } = await runningTrip();
  const slowFix = () => new Promise((resolve) => setTimeout(resolve, 3000, PIER));
  const locate = jest.spyOn(phone.services.locator, 'position').mockImplementation(slowFix);
  phone.conditions.mapFailure = 'unreachable';

  await wakeTo(phone, 1800);
  await passSeconds(50);

  expect(locate).toHaveBeenCalledTimes(1);
});

test.each([
  ['08:05', 290, 'departed'],
  ['08:05', 310, 'active'],
  ['07:45', 0, 'active'],
])('at %s, %i m from the destination, the trip is %s', async (time, metres, state) => {
  const { phone } = await runningTrip();

  moveTo(phone, metresNorth(STATION, metres), 1);
  await openAt(phone, at(time));

  expect(stateOf(phone)).toBe(state);
});

test('a driver still at a start point 200 m from the destination has not left', async () => {
  const { lat, lon } = metresNorth(DRIVER_POSITION, 200);
  const { phone } = await runningTrip({ ...tripBy(), destLat: lat, destLon: lon });

  await openAt(phone, at('08:05'));

  expect(stateOf(phone)).toBe('active');
});

test.each([
  [490, 'due'],
  [510, 'departed'],
])('a driver who moves %i m after zero leaves the trip %s', async (metres, state) => {
  const { phone } = await runningTrip();
  await passUntil(at('08:21'));

  moveTo(phone, metresNorth(DRIVER_POSITION, metres), 30);
  await passSeconds(120);

  expect(stateOf(phone)).toBe(state);
});

test.each([
  ['08:21', 'due'],
  ['08:30', 'departed'],
])('a driver first found elsewhere at %s leaves the trip %s', async (time, state) => {
  const { phone } = await runningTrip();

  moveTo(phone, PIER, 30);
  await openAt(phone, at(time));

  expect(stateOf(phone)).toBe(state);
});

test('a driver last seen away, and found at the start after zero, has not left', async () => {
  const { phone } = await runningTrip();
  moveTo(phone, PIER, 20);
  await openAt(phone, at('07:10'));

  phone.conditions.position = DRIVER_POSITION;
  await openAt(phone, at('08:30'));

  expect(stateOf(phone)).toBe('due');
});

test('"Leave now" waits for a slow fix, which may show that the driver is back', async () => {
  const { phone } = await runningTrip();
  moveTo(phone, PIER, 38);
  await openAt(phone, at('07:10'));
  moveTo(phone, PIER, 45);
  const slowFix = () => new Promise((resolve) => setTimeout(resolve, 2000, DRIVER_POSITION));
  jest.spyOn(phone.services.locator, 'position').mockImplementation(slowFix);

  await openAt(phone, at('08:06'));

  expect(phone.pendingDepartures()).toEqual([at('08:20')]);
});

test('a jam is called traffic for a driver who is away but has not moved', async () => {
  const { phone } = await runningTrip();
  moveTo(phone, PIER, 28);
  await openAt(phone, at('07:10'));

  moveTo(phone, PIER, 45);
  await openAt(phone, at('07:20'));

  expect(phone.announcements).toEqual([expect.stringMatching(/^Traffic got worse/)]);
});
