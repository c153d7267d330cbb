import { DRIVER_POSITION } from '@dev/standIns/places';
import { at, passSeconds } from '@test/support/clock';
import { metresNorth, PIER, STATION } from '@test/support/examples';
import { runningTrip, wakeTo } from '@test/support/headless';

describe('a start point taken from the phone’s location', () => {
  async function originAfterMoving(phone, metres) {
    phone.conditions.position = metresNorth(DRIVER_POSITION, metres);
    await wakeTo(phone, 1800);
    return phone.requestsOf('forecast').at(-1).origin;
  }

  test('follows a driver who has moved over 200 m', async () => {
    const { phone } = await runningTrip();

    expect(await originAfterMoving(phone, 210)).toEqual(metresNorth(DRIVER_POSITION, 210));
  });

  test('stays put for less', async () => {
    const { phone } = await runningTrip();

    expect(await originAfterMoving(phone, 190)).toEqual(DRIVER_POSITION);
  });

  test('stays put in the background', async () => {
    const { phone } = await runningTrip();
    phone.lock();

    expect(await originAfterMoving(phone, 5000)).toEqual(DRIVER_POSITION);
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
  const slowFix = new Promise((resolve) => setTimeout(resolve, 5000, PIER));
  jest.spyOn(phone.services.locator, 'position').mockReturnValue(slowFix);

  await wakeTo(phone, 1800);
  await passSeconds(5);

  expect(phone.stored('trip').originLat).toBe(PIER.lat);
});

test('a driver who has moved closer is still warned of a jam', async () => {
  const { phone } = await runningTrip();
  phone.conditions.position = metresNorth(STATION, 3000);
  await wakeTo(phone, 600);
  phone.lock();

  await wakeTo(phone, 1900);

  expect(phone.alerts.delivered()).toMatchObject([
    { body: 'Union Station · Leave at 08:18 instead of 08:40.' },
  ]);
});

test('a driver at the destination is not routed from there to there', async () => {
  const { phone } = await runningTrip();
  phone.conditions.position = STATION;

  await wakeTo(phone, 1800);

  expect(phone.requestsOf('forecast').at(-1).origin).toEqual(DRIVER_POSITION);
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
