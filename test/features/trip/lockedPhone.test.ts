import { DRIVER_POSITION } from '@dev/standIns/places';
import { at, passSeconds, passUntil } from '@test/support/clock';
import { metresNorth, PIER, STATION } from '@test/support/examples';
import { lockedTrip, moveTo, openAt, relaunch, tripBy } from '@test/support/headless';

const titlesDelivered = (phone) => phone.alerts.delivered().map(({ title }) => title);
const timesOf = (requests) => [...new Set(requests.map(({ at }) => at.toTimeString().slice(0, 5)))];

function expectMovedTo0805(phone) {
  expect(titlesDelivered(phone)).toEqual(['Traffic got worse']);
  expect(phone.pendingDepartures()).toEqual([at('08:05')]);
  expect(phone.cards()[0].content.text.departure).toBe('08:05');
}

describe('with "Keep checking while locked" off', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await lockedTrip({ checksWhileLocked: false }));
  });

  test('a timer waits until the phone is unlocked', async () => {
    const onTimer = jest.fn();
    setTimeout(onTimer, 1000);
    await passSeconds(60);
    expect(onTimer).not.toHaveBeenCalled();

    phone.unlock();

    expect(onTimer).toHaveBeenCalledTimes(1);
  });

  test('no wake means no request, and the heads-up and the alert still fire', async () => {
    const atLock = phone.map.requests.length;

    await passUntil(at('08:20'));

    expect(phone.map.requests).toHaveLength(atLock);
    expect(titlesDelivered(phone)).toEqual(['Leave in 20 min', 'Leave now']);
  });

  test('a refresh is asked for from 45 minutes before departure', () => {
    expect(phone.backgroundTask.refreshFrom).toEqual(at('07:35'));
  });

  test('the refresh moves with the departure', async () => {
    phone.conditions.driveSec = 2700;

    await openAt(phone, at('07:05'));

    expect(phone.backgroundTask.refreshFrom).toEqual(at('07:20'));
  });

  test('a refresh that failed asks for another', async () => {
    phone.conditions.mapFailure = 'unreachable';
    await passUntil(at('07:40'));

    phone.grantRefresh();
    await passSeconds(30);

    expect(phone.backgroundTask.refreshFrom).toEqual(at('07:35'));
  });

  test('one wake after eviction moves everything within 5 s', async () => {
    phone.kill();
    await passUntil(at('07:56'));
    phone.conditions.driveSec = 2700;

    phone.grantRefresh();
    await passSeconds(5);

    expectMovedTo0805(phone);
  });

  test('a bar over 30 minutes old is dimmed', async () => {
    phone.conditions.mapFailure = 'unreachable';
    await passUntil(at('07:36'));

    phone.grantRefresh();
    await passSeconds(5);

    expect(phone.cards()[0].content.isBarDimmed).toBe(true);
  });
});

describe('with "Keep checking while locked" on', () => {
  let phone, app, trips;

  beforeEach(async () => {
    ({ phone, app, trips } = await lockedTrip({ checksWhileLocked: true }));
  });

  test('checks come every 10 minutes, and every 2 in the last 30', async () => {
    await passUntil(at('07:55'));

    expect(timesOf(phone.requestsOf('forecast')).join(' ')).toBe(
      '07:10 07:20 07:30 07:40 07:50 07:52 07:54',
    );
  });

  test('the bar is refreshed in the last hour, at most every 10 minutes', async () => {
    await passUntil(at('08:05'));

    expect(timesOf(phone.requestsOf('current')).join(' ')).toBe('07:20 07:30 07:40 07:52 08:02');
    expect(phone.cards()[0].content.bar[12].color).toBe('#FF6B5E');
  });

  test('a jam at 07:55 moves everything within 2 minutes', async () => {
    await passUntil(at('07:55'));

    phone.conditions.driveSec = 2700;
    await passSeconds(120);

    expectMovedTo0805(phone);
  });

  test('a driver who goes farther away is followed', async () => {
    moveTo(phone, PIER, 50);

    await passUntil(at('07:11'));

    expect(titlesDelivered(phone)).toEqual(['You are farther away']);
  });

  test.each([
    ['drives off at zero', '08:20', metresNorth(DRIVER_POSITION, 510)],
    ['arrives early', '08:05', STATION],
  ])('a driver who %s ends the Live Activity and the updates', async (_how, time, position) => {
    await passUntil(at(time));

    moveTo(phone, position, 30);
    await passSeconds(15);

    expect([phone.cards(), phone.locationUpdates.isRegistered]).toEqual([[], false]);
  });

  test.each([
    ['Cancel', () => trips.end('cancelled')],
    ['a trip that runs out', () => passUntil(at('08:50'))],
    ['switching it off', () => app.settings.getState().setChecksWhileLocked(false)],
    ['a launch that finds no trip', () => phone.disk.delete('trip') && relaunch(phone)],
  ])('%s stops the updates', async (_what, happen) => {
    expect(phone.locationUpdates.isRegistered).toBe(true);

    await happen();
    await passSeconds(0);

    expect(phone.locationUpdates.isRegistered).toBe(false);
  });
});

test.each([
  ['13:15', false],
  ['13:25', true],
])('for a departure at 16:20, an opening at %s starts updates: %s', async (time, isRunning) => {
  const { phone } = await lockedTrip({ checksWhileLocked: true }, tripBy(at('17:00')));

  await openAt(phone, at(time));

  expect(phone.locationUpdates.isRunning).toBe(isRunning);
});

test('an app that is open 3 hours before departure starts the updates then', async () => {
  const { phone } = await lockedTrip({ checksWhileLocked: true }, tripBy(at('17:00')));
  await openAt(phone, at('13:19:30'));

  await passUntil(at('13:20'));

  expect(phone.locationUpdates.isRunning).toBe(true);
});

test('checks that fail for want of a network are not taken for a stop', async () => {
  const { phone, app } = await lockedTrip({ checksWhileLocked: true });
  phone.conditions.mapFailure = 'unreachable';

  await passUntil(at('07:30'));

  expect(app.trip.getState().haveLockedChecksStopped).toBe(false);
});
