import { at, jumpTo, passSeconds, passUntil } from '@test/support/clock';
import { launch, relaunch, runningTrip, tripBy, wakeTo } from '@test/support/headless';
import { never, newPhone } from '@test/support/phone';

const idsOf = (alerts) => alerts.map(({ id }) => id);

test('a re-check that puts the departure in the past alerts once, now', async () => {
  const { phone } = await runningTrip();
  phone.lock();
  jumpTo(at('08:15'));

  await wakeTo(phone, 2200);
  jumpTo(at('08:30'));

  expect(phone.deliveredDepartures()).toEqual([at('08:15:00.300')]);
  expect(idsOf(phone.alerts.delivered())).not.toContain('warning');
});

test('with no background time and no network, the heads-up and the departure alert fire', async () => {
  const { phone } = await runningTrip();

  phone.kill();
  jumpTo(at('08:20'));

  expect(phone.alerts.delivered()).toMatchObject([
    { title: 'Leave in 20 min', at: at('08:00') },
    { title: 'Leave now', at: at('08:20') },
  ]);
});

test('the heads-up is left out when the estimate will be under 10 minutes old', async () => {
  const { phone } = await runningTrip();

  await passUntil(at('07:53'));

  expect(idsOf(phone.alerts.pending())).toEqual(['departure']);
});

test('an app left open through zero alerts once', async () => {
  const { phone } = await runningTrip();

  await passUntil(at('08:40'));

  expect(phone.deliveredDepartures()).toEqual([at('08:20')]);
});

test('reopening a due trip does not alert again', async () => {
  const { phone } = await runningTrip();
  jumpTo(at('08:25'));

  await relaunch(phone);

  expect(phone.deliveredDepartures()).toEqual([at('08:20')]);
});

test('killed between saving the trip and scheduling, the next launch schedules it', async () => {
  const { phone, trips } = await launch(newPhone());
  Object.assign(phone.conditions, { notifications: 'granted', mapFailure: 'unreachable' });
  const schedule = jest.spyOn(phone.services.notifier, 'schedule').mockImplementation(never);
  void trips.start(tripBy());
  await passSeconds(0);

  schedule.mockRestore();
  await relaunch(phone);

  expect(phone.pendingDepartures()).toEqual([at('08:20')]);
});

test('reopened at noon, the trip has departed, with no Live Activity and no late alert', async () => {
  const { phone } = await runningTrip();
  jumpTo(at('12:00'));

  await relaunch(phone);

  expect(phone.stored('trip').state).toBe('departed');
  expect(phone.cards()).toEqual([]);
  expect(phone.deliveredDepartures()).toEqual([at('08:20')]);
});

test('a warning outside the app is a notification beside the departure alert', async () => {
  const { phone } = await runningTrip();
  phone.lock();

  await wakeTo(phone, 2200);

  expect(phone.alerts.delivered()).toMatchObject([
    { title: 'Traffic got worse', body: 'Union Station · Leave at 08:13 instead of 08:20.' },
  ]);
  expect(phone.pendingDepartures()).toEqual([at('08:13')]);
});

test('a warning is not repeated while the drive stays as it is', async () => {
  const { phone } = await runningTrip();
  phone.lock();

  await wakeTo(phone, 2200);
  await wakeTo(phone, 2200);

  expect(idsOf(phone.alerts.delivered())).toEqual(['warning']);
});

test('a warning inside the app is spoken, and sends no notification', async () => {
  const { phone } = await runningTrip();

  phone.conditions.driveSec = 2200;
  await passSeconds(121);

  expect(phone.announcements).toEqual([
    'Traffic got worse · Union Station · Leave at 08:13 instead of 08:20.',
  ]);
  expect(phone.alerts.delivered()).toEqual([]);
});

test.each(['departed', 'cancelled'])(
  'a trip that ends as %s leaves nothing behind',
  async (ending) => {
    const { phone, trips } = await runningTrip();
    jumpTo(at('08:05'));

    await trips.end(ending);

    expect([...phone.alerts.pending(), ...phone.alerts.showing(), ...phone.cards()]).toEqual([]);
  },
);

test('replacing a due trip clears its "Leave now"', async () => {
  const { phone, trips } = await runningTrip();
  await passUntil(at('08:25'));

  await trips.start(tripBy(at('11:00')));

  expect(phone.alerts.showing()).toEqual([]);
  expect(phone.pendingDepartures()).toEqual([at('10:20')]);
});

test('a stored trip that cannot be read keeps its alert', async () => {
  const { phone } = await runningTrip();
  jest.spyOn(phone.services.storage, 'getItem').mockRejectedValue(new Error('locked'));

  await relaunch(phone);

  expect(phone.pendingDepartures()).toEqual([at('08:20')]);
});

test('a Live Activity that hangs does not keep the alert from moving', async () => {
  const { phone } = await runningTrip();
  jest.spyOn(phone.services.liveActivity, 'update').mockImplementation(never);
  await wakeTo(phone, 1900);

  await wakeTo(phone, 2700);
  await passSeconds(5);

  expect(phone.pendingDepartures()).toEqual([at('08:05')]);
});

test('an alert that could not be moved, and so fired as it was, is not repeated', async () => {
  const { phone } = await runningTrip();
  phone.lock();
  const schedule = jest
    .spyOn(phone.services.notifier, 'schedule')
    .mockRejectedValue(new Error('refused'));
  await wakeTo(phone, 1900);
  schedule.mockRestore();

  jumpTo(at('08:21'));
  phone.unlock();
  await passSeconds(1);

  expect(phone.deliveredDepartures()).toEqual([at('08:20')]);
});

describe('notifications denied at Start and allowed at 08:22', () => {
  let phone;

  beforeEach(async () => {
    const driver = await launch(newPhone({ notifications: 'denied', driveSec: 1800 }));
    phone = driver.phone;
    await driver.trips.start(tripBy());
    phone.lock();
    await passSeconds(0);
    jumpTo(at('08:22'));
    phone.conditions.notifications = 'granted';
  });

  test('send the missed "Leave now" in a resumed app', async () => {
    phone.unlock();
    await passSeconds(1);

    expect(phone.deliveredDepartures()).toEqual([at('08:22')]);
  });

  test('send the missed "Leave now" in a relaunched app', async () => {
    await relaunch(phone);

    expect(phone.deliveredDepartures()).toEqual([at('08:22')]);
  });
});
